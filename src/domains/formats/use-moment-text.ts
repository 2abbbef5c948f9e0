import dayjs from 'dayjs';
import { useFormat } from './use-format';

/** The time alone for today, and with its date for any other day. */
export function useMomentText(): (moment: string) => string {
  const format = useFormat();
  return (moment) => (dayjs().isSame(moment, 'day') ? format.time(moment) : format.dateTime(moment));
}
