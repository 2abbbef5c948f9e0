import { withAsciiDigits } from '@core/rules/digits';
import type { Language } from '@core/rules/languages';
import dayjs from 'dayjs';
import 'dayjs/locale/en-gb';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);

type Moment = string | number | Date;

export interface Format {
  /** A decimal string from the server, such as "3.28". */
  money(amount: string): string;
  distance(km: number): string;
  number(value: number, maximumFractionDigits?: number): string;
  date(moment: Moment): string;
  dayMonth(moment: Moment): string;
  /** "Sat 9 Jan" */
  weekdayAndDate(moment: Moment): string;
  time(moment: Moment): string;
  dateTime(moment: Moment): string;
  /** "3 hours ago" */
  age(moment: Moment): string;
}

// Arabic keeps Western digits, so that they match one-time codes, bank cards and pack labels.
const INTL_LOCALES: Partial<Record<Language, string>> = { en: 'en-GB', ar: 'ar-u-nu-latn' };
const DAYJS_LOCALES: Partial<Record<Language, string>> = { en: 'en-gb', zh: 'zh-cn' };

// Dayjs would put an English AM or PM before a Hindi time.
const HINDI_CLOCK = { time: 'HH:mm', dateTime: 'll, HH:mm' };
const USUAL_CLOCK = { time: 'LT', dateTime: 'lll' };

const ARABIC_THOUSANDS_SIGN = /\u066c/g;

/** Hermes on iOS ignores the numbering system that a locale asks for. */
function westernise(text: string): string {
  return withAsciiDigits(text).replace(ARABIC_THOUSANDS_SIGN, ',');
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** Building a formatter costs far more than using one, and a grid shows dozens of prices. */
function formatNumber(locale: string, value: number, options: Intl.NumberFormatOptions): string {
  const key = locale + JSON.stringify(options);
  const formatter = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, formatter);
  return westernise(formatter.format(value));
}

export function createFormat(
  language: Language,
  currency: string | undefined,
  withKilometres: (distance: string) => string,
): Format {
  const locale = INTL_LOCALES[language] ?? language;
  const local = (moment: Moment): dayjs.Dayjs => dayjs(moment).locale(DAYJS_LOCALES[language] ?? language);
  const clock = language === 'hi' ? HINDI_CLOCK : USUAL_CLOCK;
  const number = (value: number, maximumFractionDigits = 2): string =>
    formatNumber(locale, value, { maximumFractionDigits });
  const dayMonth = (moment: Moment, weekday?: 'short'): string =>
    westernise(local(moment).toDate().toLocaleDateString(locale, { weekday, day: 'numeric', month: 'short' }));
  // Until the server has named its currency, an amount shows no sign rather than a guessed one.
  const moneyStyle: Intl.NumberFormatOptions = currency
    ? { style: 'currency', currency }
    : { minimumFractionDigits: 2 };
  return {
    number,
    money: (amount) => formatNumber(locale, Number(amount), moneyStyle),
    distance: (km) => withKilometres(number(km, km < 100 ? 1 : 0)),
    date: (moment) => local(moment).format('ll'),
    dayMonth: (moment) => dayMonth(moment),
    weekdayAndDate: (moment) => dayMonth(moment, 'short'),
    time: (moment) => local(moment).format(clock.time),
    dateTime: (moment) => local(moment).format(clock.dateTime),
    // A phone's clock may be behind the server's. Without this cap, a new record would read "in a few seconds".
    age: (moment) => local(Math.min(dayjs(moment).valueOf(), Date.now())).fromNow(),
  };
}
