import { z } from 'zod';
import type { OfferedSlot, Store } from '../../../../core/contract/catalogue';
import type { StaffStoreInput } from '../../../../core/contract/staff-catalogue';
import { CLOSED_DATES_MAX } from '../../../../core/rules/opening-hours';
import type { OrderMode } from '../../../../core/rules/order-status';
import { SLOT_DAYS, SLOT_MINUTES, type SlotPlan } from '../../../../core/rules/slots';
import { DAY_MS, dayAt } from '../../../../core/rules/wall-clock';
import { listSlots } from '../../../flows/orders/schedule-order';
import { invalid } from '../../../refusal';
import { type Html, type HtmlPart, html } from '../../../text/html';
import { askFirst, button, form } from '../forms';
import { hoursFields, hoursValues, readHours } from '../hours';
import type { DeskPage, Outcome, Visit } from '../page';
import { card, facts, tag } from '../parts';
import type { Typed } from '../typed';

const SUGGESTED_PLAN: SlotPlan = { minutes: 60, capacity: 5 };
const SLOTS_PREVIEWED = 4;

const dateOf = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);
const dayOf = (date: string): number => Date.parse(date) / DAY_MS;

async function change(visit: Visit, body: Partial<StaffStoreInput>): Promise<Outcome> {
  await visit.call('PATCH /staff/stores/:id', { params: { id: visit.param('storeId') }, body });
  return { notice: 'desk:frame.saved' };
}

function pauseCard(visit: Visit, { paused }: Store): Html {
  const { t } = visit;
  return card(t('desk:times.orders'), [
    html`<p>${paused ? tag(t('desk:times.paused'), 'caution') : tag(t('desk:times.taking'), 'good')}</p>
      <p class="hint">${t('desk:times.pauseHint')}</p>`,
    form(visit, { name: paused ? 'resume' : 'pause' }, () =>
      paused ? button(t('desk:times.resume')) : button(t('desk:times.pause'), { look: 'quiet' }),
    ),
  ]);
}

function closedDatesToCome({ ctx }: Visit, { closedDates, timeZone }: Store): string[] {
  const today = dayAt(ctx.clock.now().getTime(), timeZone);
  return closedDates.filter((date) => dayOf(date) >= today);
}

type Period = Record<'firstDay' | 'lastDay', string>;

/** Joins dates that follow each other. */
function asPeriods(dates: string[]): Period[] {
  const periods: Period[] = [];
  for (const date of dates) {
    const last = periods.at(-1);
    if (last && dayOf(date) === dayOf(last.lastDay) + 1) last.lastDay = date;
    else periods.push({ firstDay: date, lastDay: date });
  }
  return periods;
}

function readPeriod(typed: Typed): string[] {
  function readDay(name: string): number {
    if (!z.iso.date().safeParse(typed.text(name)).success) throw invalid({ [name]: 'invalid' });
    return dayOf(typed.text(name));
  }
  const first = readDay('firstDay');
  const length = typed.optional('lastDay') ? readDay('lastDay') - first + 1 : 1;
  if (length < 1 || length > CLOSED_DATES_MAX) throw invalid({ lastDay: 'invalid' });
  return Array.from({ length }, (_, index) => dateOf(first + index));
}

function closedDatesCard(visit: Visit, store: Store): Html {
  const { t, language } = visit;
  const dates = new Intl.DateTimeFormat(language, { dateStyle: 'full', timeZone: 'UTC' });
  const periods = asPeriods(closedDatesToCome(visit, store)).map((period): [HtmlPart, HtmlPart] => [
    dates.formatRange(Date.parse(period.firstDay), Date.parse(period.lastDay)),
    form(visit, { name: 'reopen', hidden: period }, () => button(t('desk:times.reopen'), { look: 'quiet' })),
  ]);
  return card(t('desk:times.closedDates'), [
    html`<p class="hint">${t('desk:times.closedHint')}</p>`,
    periods.length > 0 && facts(periods),
    form(visit, { name: 'close' }, ({ input }) => [
      html`<div class="columns">
        ${input('firstDay', t('desk:times.firstDay'), { kind: 'date', whenInvalid: t('desk:times.firstDayInvalid') })}
        ${input('lastDay', t('desk:times.lastDay'), { kind: 'date', whenInvalid: t('desk:times.lastDayInvalid') })}
      </div>`,
      button(t('desk:times.close'), { look: 'quiet' }),
    ]),
  ]);
}

function nextSlots({ t, time }: Visit, slots: OfferedSlot[]): HtmlPart {
  if (slots.length === 0) return html`<p class="error">${t('desk:times.noSlots', { days: SLOT_DAYS })}</p>`;
  const rows = slots
    .slice(0, SLOTS_PREVIEWED)
    .map(({ start, end, left }): [string, string] => [
      `${time(start)} – ${time(end, 'time')}`,
      t('desk:times.left', { left }),
    ]);
  return facts(rows);
}

async function slotCards(visit: Visit, store: Store, mode: OrderMode): Promise<Html[]> {
  const { t } = visit;
  const name = `slots.${mode}`;
  const plan = store.slots[mode];
  const { minutes, capacity, hours } = plan ?? SUGGESTED_PLAN;
  const values = {
    [`${name}.minutes`]: minutes,
    [`${name}.capacity`]: capacity,
    ...hoursValues(`${name}.hours`, hours),
  };
  const settings = card(t(`desk:times.slots.${mode}`), [
    html`<p>${t(plan ? 'desk:times.withSlots' : 'desk:times.withoutSlots')}</p>`,
    form(visit, { name: mode, values }, (fields) => [
      html`<div class="columns">
          ${fields.input(`${name}.minutes`, t('desk:times.minutes'), { kind: 'number', whenInvalid: t('desk:times.minutesInvalid', SLOT_MINUTES) })}
          ${fields.input(`${name}.capacity`, t('desk:times.capacity'), { kind: 'number' })}
        </div>
        <p class="hint">${t('desk:times.hoursHint')}</p>`,
      hoursFields(visit, fields, `${name}.hours`),
      button(t(plan ? 'desk:frame.save' : 'desk:times.offer'), { look: 'quiet' }),
    ]),
  ]);
  if (!plan) return [settings];
  const stop = form(visit, { name: 'stop', hidden: { mode } }, () =>
    askFirst(t('desk:times.stop'), t('desk:times.stopQuestion'), button(t('desk:times.stop'), { look: 'danger' })),
  );
  return [
    settings,
    card(t(`desk:times.next.${mode}`), [nextSlots(visit, await listSlots(visit.ctx, store.id, mode)), stop]),
  ];
}

async function saveSlots(visit: Visit, typed: Typed, mode: OrderMode): Promise<Outcome> {
  const name = `slots.${mode}`;
  const plan = {
    minutes: typed.number(`${name}.minutes`),
    capacity: typed.number(`${name}.capacity`),
    hours: readHours(typed, `${name}.hours`),
  };
  return change(visit, { slots: { ...visit.store!.slots, [mode]: plan } });
}

export const timesPage: DeskPage = {
  path: '/desk/stores/:storeId/times',
  needs: 'PATCH /staff/stores/:id',
  tab: 'desk:times.tab',
  async show(visit) {
    const store = visit.store!;
    const slots = await Promise.all([slotCards(visit, store, 'pickup'), slotCards(visit, store, 'delivery')]);
    return {
      title: visit.t('desk:times.title'),
      body: [pauseCard(visit, store), closedDatesCard(visit, store), slots],
    };
  },
  forms: {
    pause: (visit) => change(visit, { paused: true }),
    resume: (visit) => change(visit, { paused: false }),
    async close(visit, typed) {
      const store = visit.store!;
      const added = closedDatesToCome(visit, { ...store, closedDates: readPeriod(typed) });
      if (added.length === 0) throw invalid({ firstDay: 'invalid' });
      const closedDates = [...new Set([...closedDatesToCome(visit, store), ...added])];
      if (closedDates.length > CLOSED_DATES_MAX) throw invalid({ lastDay: 'invalid' });
      return change(visit, { closedDates });
    },
    async reopen(visit, typed) {
      const reopened = readPeriod(typed);
      return change(visit, { closedDates: visit.store!.closedDates.filter((date) => !reopened.includes(date)) });
    },
    pickup: (visit, typed) => saveSlots(visit, typed, 'pickup'),
    delivery: (visit, typed) => saveSlots(visit, typed, 'delivery'),
    stop: (visit, typed) => change(visit, { slots: { ...visit.store!.slots, [typed.text('mode')]: undefined } }),
  },
};
