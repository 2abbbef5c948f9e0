// A week's hours as seven text fields, named "<name>.mon" and so on.
import { normaliseDigits } from '../../../core/rules/digits';
import { type OpenHours, WEEKDAYS } from '../../../core/rules/opening-hours';
import { type Html, html } from '../../text/html';
import type { Fields } from './forms';
import type { Guest } from './page';
import type { Typed } from './typed';

const SPAN = /^(\d{1,2})(?:[:.h](\d\d)|h)?[\p{Pd}~](\d{1,2})(?:[:.h](\d\d)|h)?$/u;
/** The contract refuses it, on the day's field. */
const UNREADABLE: [string, string] = ['', ''];

function readSpan(text: string): [string, string] {
  const [, fromHour, fromMinute = '00', toHour, toMinute] = SPAN.exec(text) ?? [];
  if (!fromHour || !toHour) return UNREADABLE;
  const opens = `${fromHour.padStart(2, '0')}:${fromMinute}`;
  const closes = `${toHour.padStart(2, '0')}:${toMinute ?? '00'}`;
  // "9-5" hardly means until five the next morning, so a span past midnight must end as in "18:00-02:00".
  return closes > opens || (toHour.length === 2 && toMinute) ? [opens, closes] : UNREADABLE;
}

/** Null when every day is blank. */
export function readHours(typed: Typed, name: string): OpenHours | null {
  const days = WEEKDAYS.flatMap((day) => {
    const spans = normaliseDigits(typed.text(`${name}.${day}`))
      .split(/[,;،]/)
      .filter(Boolean);
    return spans.length > 0 ? [[day, spans.map(readSpan)] as const] : [];
  });
  return days.length > 0 ? Object.fromEntries(days) : null;
}

export function hoursValues(name: string, hours: OpenHours | null | undefined): Record<string, string> {
  return Object.fromEntries(
    WEEKDAYS.map((day) => [`${name}.${day}`, (hours?.[day] ?? []).map((span) => span.join('-')).join(', ')]),
  );
}

export function hoursFields({ t, language }: Guest, { input }: Fields, name: string): Html {
  const weekday = new Intl.DateTimeFormat(language, { weekday: 'long', timeZone: 'UTC' });
  // 1 January 2024 was a Monday.
  const days = WEEKDAYS.map((day, index) =>
    input(`${name}.${day}`, weekday.format(Date.UTC(2024, 0, 1 + index)), { whenInvalid: t('desk:problems.hours') }),
  );
  return html`<div class="columns">${days}</div>`;
}
