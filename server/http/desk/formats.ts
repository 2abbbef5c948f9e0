import { LruMap } from 'toad-cache';
import type { Guest, Visit } from './page';

const TIME_STYLES = {
  dateAndTime: { dateStyle: 'medium', timeStyle: 'short' },
  date: { dateStyle: 'medium' },
  time: { timeStyle: 'short' },
} as const;

// Making a formatter costs far more than using it, and a busy board shows the same hundreds of times at every change.
const made = new LruMap<unknown>(5000);

function kept<Value>(key: string, make: () => Value): Value {
  let value = made.get(key);
  if (!value) made.set(key, (value = make()));
  return value as Value;
}

/** "en" as "en-GB" if the browser asks for that, since the region decides between a 12-hour and a 24-hour clock. */
function withRegion({ language, request }: Guest): string {
  const regional = request.headers['accept-language']?.match(/\b[a-z]{2}-[A-Z]{2}\b/g);
  return regional?.find((tag) => tag.startsWith(`${language}-`)) ?? language;
}

export function formatsFor(guest: Guest, storeZone: string): Pick<Visit, 'money' | 'time'> {
  const { language, deployment } = guest;
  const { currency } = deployment;
  const locale = withRegion(guest);
  const moneyFormat = kept(language + currency, () => new Intl.NumberFormat(language, { style: 'currency', currency }));
  return {
    money: (amount) => moneyFormat.format(amount as `${number}`),
    time(instant, style = 'dateAndTime', timeZone = storeZone) {
      const make = (): Intl.DateTimeFormat =>
        new Intl.DateTimeFormat(locale, { ...TIME_STYLES[style], calendar: 'gregory', timeZone });
      const key = locale + style + timeZone;
      return kept(key + instant, () => kept(key, make).format(new Date(instant)));
    },
  };
}
