import type { ProductDetail } from '@core/contract/catalogue';
import { toCents } from '@core/rules/money';
import { DAY_MS } from '@core/rules/wall-clock';

const DAYS_SHOWN = 90;

export interface PriceSteps {
  lowCents: number;
  highCents: number;
  /** Each price's start and end as a share of the 90 days, and its level from 0 (low) to 1 (high). */
  steps: { from: number; to: number; level: number }[];
}

export function priceSteps(history: ProductDetail['priceHistory'], loadedAt: number): PriceSteps {
  const cents = history.map(({ costPrice }) => toCents(costPrice));
  const [lowCents, highCents] = [Math.min(...cents), Math.max(...cents)];
  const times = history.map(({ at }) => Date.parse(at));
  // A phone's clock may trail the server's.
  const end = Math.max(loadedAt, ...times);
  const starts = times.map((time) => Math.max(0, 1 - (end - time) / (DAYS_SHOWN * DAY_MS)));
  const steps = cents.map((price, index) => ({
    from: starts[index] ?? 0,
    to: starts[index + 1] ?? 1,
    level: highCents === lowCents ? 0.5 : (price - lowCents) / (highCents - lowCents),
  }));
  return { lowCents, highCents, steps };
}
