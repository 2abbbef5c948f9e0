// Days are written "2027-01-31", and follow the clock of the visit's store.
import { DAY_MS, toWallTime } from '../../../core/rules/wall-clock';
import type { Visit } from './page';

const asDay = (wallTime: number): string => new Date(wallTime).toISOString().slice(0, 10);

export const dayOf = ({ store }: Visit, instant: string): string =>
  asDay(toWallTime(Date.parse(instant), store!.timeZone));
export const today = (visit: Visit): string => dayOf(visit, visit.ctx.clock.now().toISOString());
export const addDays = (day: string, days: number): string => asDay(Date.parse(day) + days * DAY_MS);
export const dayText = ({ time }: Visit, day: string): string => time(day, 'date', 'UTC');
