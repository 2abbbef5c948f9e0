import type { Slot } from '@core/contract/catalogue';
import type { PromisedTime } from '@core/rules/slots';
import { dayAt, toWallTime } from '@core/rules/wall-clock';
import { useTranslation } from 'react-i18next';
import { useFormat } from './use-format';
import { useOwnDirection } from './use-own-direction';

interface StoreClock {
  time(moment: string): string;
  /** "Today", "Tomorrow" or "Sat 9 Jan". */
  day(moment: string): string;
  /** For what has happened: the time alone for today, and otherwise as `dateTime`. */
  past(moment: string): string;
  dateTime(moment: string): string;
  /** "10:00–11:00" */
  hours(slot: Slot): string;
  /** "Tomorrow, 10:00–11:00", or "Today, 10:25" without a slot. */
  promised(promise: PromisedTime): string;
}

/** Writes times as the store's clocks show them, wherever the phone is. Until the store is known, it uses the phone's. */
export function useStoreClock(storeZone: string | undefined): StoreClock {
  const { t } = useTranslation();
  const format = useFormat();
  const ownDirection = useOwnDirection();
  const timeZone = storeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const onWall = (moment: string): string => new Date(toWallTime(Date.parse(moment), timeZone)).toISOString();
  const daysAway = (moment: string): number => dayAt(Date.parse(moment), timeZone) - dayAt(Date.now(), timeZone);
  // The formatters work in the phone's zone. Date and time go apart, so that neither falls in an hour that it skips.
  const time = (moment: string): string => format.time(`2001-01-01T${onWall(moment).slice(11, 16)}`);
  const noon = (moment: string): string => `${onWall(moment).slice(0, 10)}T12:00`;
  const hours = ({ start, end }: Slot): string =>
    ownDirection(t('common.time.range', { start: time(start), end: time(end) }));
  const dateTime = (moment: string): string =>
    t('common.time.dayAndTime', { day: format.date(noon(moment)), time: time(moment) });

  function day(moment: string): string {
    if (daysAway(moment) === 0) return t('common.time.today');
    return daysAway(moment) === 1 ? t('common.time.tomorrow') : format.weekdayAndDate(noon(moment));
  }

  return {
    time,
    day,
    hours,
    dateTime,
    past: (moment) => (daysAway(moment) === 0 ? time(moment) : dateTime(moment)),
    promised: ({ estimatedAt, slot }) =>
      t('common.time.dayAndTime', { day: day(estimatedAt), time: slot ? hours(slot) : time(estimatedAt) }),
  };
}
