import type { Store } from '@core/contract/catalogue';
import { openingAt } from '@core/rules/opening-hours';
import { DAY_MS, toWallTime } from '@core/rules/wall-clock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/domains/formats/use-format';

const TICK_MS = 60_000;

/** "Open until 21:00", by the store's own clock. Worked out from its hours, so it stays true offline. */
export function useOpening(store: Store | undefined): { open: boolean; text: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  if (!store) return { open: false, text: '' };
  if (store.paused) return { open: false, text: t('shop.opening.paused') };
  const { openNow: open, closesAt, opensAt } = openingAt(store, now);
  const change = closesAt ?? opensAt;
  if (!change) return { open, text: t(open ? 'shop.opening.always' : 'shop.opening.closed') };

  const wallTime = toWallTime(change.getTime(), store.timeZone);
  const daysAway = Math.floor(wallTime / DAY_MS) - Math.floor(toWallTime(now.getTime(), store.timeZone) / DAY_MS);
  // Dropping the "Z" stops the formatter from converting the store's time to the device's time zone.
  const moment = new Date(wallTime).toISOString().slice(0, 16);
  const when = { time: format.time(moment), date: format.dayMonth(moment) };
  if (open) {
    const soon = change.getTime() - now.getTime() < DAY_MS;
    return { open, text: soon ? t('shop.opening.until', when) : t('shop.opening.open') };
  }
  const day = daysAway === 0 ? 'today' : daysAway === 1 ? 'tomorrow' : 'later';
  return { open, text: t(`shop.opening.${day}`, when) };
}
