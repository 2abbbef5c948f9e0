import { getCountries } from 'libphonenumber-js';
import type { Sent } from '../../../../core/contract';
import type { Store } from '../../../../core/contract/catalogue';
import { type Language, LANGUAGE_NAMES } from '../../../../core/rules/languages';
import { WEEKDAYS } from '../../../../core/rules/opening-hours';
import { locateStore } from '../../../flows/catalogue/locate-store';
import { type Html, type HtmlPart, html } from '../../../text/html';
import { button, form } from '../forms';
import { hoursFields, hoursValues, readHours } from '../hours';
import type { Visit } from '../page';
import { card, mapLink } from '../parts';
import type { FieldValue, Typed } from '../typed';

type StoreInput = Sent<'POST /staff/stores', 'body'>;

const NEW_STORE = {
  pickupEnabled: true,
  deliveryRadiusKm: 0,
  baseFee: '0.00',
  perKmFee: '0.00',
  prepMinutes: 25,
  minutesPerKm: 4,
  unpaidLimit: '500.00',
  orderLimit: '2500.00',
};

/** The field "lat" holds the whole position, as a map link or as two numbers. */
function valuesOf({ openHours, lat, lng, ...store }: Store): Record<string, FieldValue> {
  const plain = Object.entries(store).filter(([, value]) => value === null || typeof value !== 'object');
  return { ...Object.fromEntries(plain), ...hoursValues('openHours', openHours), lat: `${lat}, ${lng}` };
}

function countries(language: string): [string, string][] {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  const { compare } = new Intl.Collator(language);
  return getCountries()
    .map((code): [string, string] => [code, names.of(code) ?? code])
    .sort((one, other) => compare(one[1], other[1]));
}

export function storeForm(visit: Visit, store?: Store): Html {
  const { t, language } = visit;
  const label = (name: string): string => t(`desk:store.fields.${name}`);
  const zones = new Set(['', ...Intl.supportedValuesOf('timeZone'), store?.timeZone ?? '']);
  const columns = (...parts: HtmlPart[]): Html => html`<div class="columns">${parts}</div>`;

  return form(
    visit,
    { name: 'save', values: store ? valuesOf(store) : { ...NEW_STORE, mailLanguage: language } },
    (fields) => {
      const input = (name: string, options?: Parameters<typeof fields.input>[2]): Html =>
        fields.input(name, label(name), options);
      const inCurrency = { currency: visit.ctx.deployment.currency };
      return [
        card(t('desk:store.address'), [
          columns(
            input('name'),
            input('line1'),
            input('postcode'),
            input('city'),
            fields.select('country', label('country'), [['', ''], ...countries(language)], {
              whenInvalid: t('desk:problems.choose'),
            }),
            fields.select(
              'timeZone',
              label('timeZone'),
              [...zones].map((zone) => [zone, zone.replaceAll('_', ' ')]),
              { whenInvalid: t('desk:problems.choose') },
            ),
          ),
          input('lat', { hint: t('desk:store.positionHint'), whenInvalid: t('desk:store.positionInvalid') }),
          html`<div class="actions">
              ${button(t('desk:store.locate'), { look: 'quiet', attributes: html`type="button" id="locate" hidden` })}
              ${store && mapLink(store, t('desk:store.checkOnMap'))}
            </div>
            <p id="locate-failed" class="error" role="alert" hidden>${t('desk:store.locateFailed')}</p>`,
        ]),
        card(t('desk:store.contact'), [
          html`<p class="hint">${t('desk:store.contactHint')}</p>`,
          columns(
            input('phone', { kind: 'phone' }),
            input('email', { kind: 'email', hint: t('desk:store.emailHint') }),
            fields.select('mailLanguage', label('mailLanguage'), Object.entries(LANGUAGE_NAMES)),
          ),
        ]),
        card(label('openHours'), [
          html`<p class="hint">${t('desk:store.hoursHint')}</p>`,
          hoursFields(visit, fields, 'openHours'),
        ]),
        card(t('desk:store.handover'), [
          html`<p class="hint">${t('desk:store.feeHint', inCurrency)}</p>`,
          fields.checkbox('pickupEnabled', label('pickupEnabled')),
          columns(
            input('deliveryRadiusKm', { kind: 'number', hint: t('desk:store.radiusHint') }),
            input('baseFee', { kind: 'amount' }),
            input('perKmFee', { kind: 'amount' }),
            input('prepMinutes', { kind: 'number' }),
            input('minutesPerKm', { kind: 'number' }),
          ),
        ]),
        card(
          t('desk:store.limits'),
          columns(
            input('unpaidLimit', { kind: 'amount', hint: t('desk:store.unpaidLimitHint') }),
            input('orderLimit', { kind: 'amount' }),
            input('feeVatRate', { kind: 'number', hint: t('desk:store.vatHint') }),
            input('depositVatRate', { kind: 'number', hint: t('desk:store.vatHint') }),
          ),
        ),
        html`<div class="pinned">${button(t(store ? 'desk:frame.save' : 'desk:store.create'))}</div>`,
      ];
    },
  );
}

export async function readStoreForm({ ctx }: Visit, typed: Typed): Promise<StoreInput> {
  const rate = (name: string): number | null => (typed.optional(name) ? typed.number(name) : null);
  const place = { city: typed.text('city'), postcode: typed.text('postcode'), country: typed.text('country') };
  return {
    name: typed.text('name'),
    line1: typed.optional('line1'),
    ...place,
    ...((await locateStore(ctx.db, typed.text('lat'), place)) ?? { lat: NaN, lng: NaN }),
    timeZone: typed.text('timeZone'),
    phone: typed.optional('phone'),
    email: typed.optional('email'),
    mailLanguage: (typed.optional('mailLanguage') ?? undefined) as Language | undefined,
    openHours: readHours(typed, 'openHours'),
    pickupEnabled: typed.checked('pickupEnabled'),
    deliveryRadiusKm: typed.number('deliveryRadiusKm'),
    baseFee: typed.amount('baseFee'),
    perKmFee: typed.amount('perKmFee'),
    prepMinutes: typed.number('prepMinutes'),
    minutesPerKm: typed.number('minutesPerKm'),
    unpaidLimit: typed.amount('unpaidLimit'),
    orderLimit: typed.amount('orderLimit'),
    feeVatRate: rate('feeVatRate'),
    depositVatRate: rate('depositVatRate'),
  };
}

/** The values that come from fields of another name. */
const FIELDS_OF: Record<string, string[]> = { lng: ['lat'], openHours: WEEKDAYS.map((day) => `openHours.${day}`) };

export function changesIn(store: StoreInput, typed: Typed): Partial<StoreInput> {
  return Object.fromEntries(Object.entries(store).filter(([name]) => (FIELDS_OF[name] ?? [name]).some(typed.changed)));
}
