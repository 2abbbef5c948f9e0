import { type Money, toCents } from '../../../core/rules/money';
import type { Plan } from './plan';
import type { PriceList, Reading } from './read-price-list';
import type { RowNotes } from './screen-rows';

const PRICE_CHANGES_SHOWN = 10;
// A lost decimal mark makes a price a hundred times as large. Half of that still catches one that also changed.
const HUNDREDFOLD = 50;

export interface PriceChange {
  sku: string;
  name: string;
  from: Money;
  to: Money;
}

/** What an import would do, for the command to print and the desk to show. */
export interface Report extends Reading, RowNotes {
  added: number;
  changed: number;
  unchanged: number;
  withdrawn: number;
  /** Changed products that were withdrawn and go back on sale. */
  backOnSale: number;
  repeats: number;
  /** New products for which the file gave no stock. */
  withoutStock: number;
  /** By how many times the price grows or shrinks, largest first. */
  largestPriceChanges: PriceChange[];
  /** How many prices change about a hundredfold. These need a yes. */
  hundredfold: number;
  /** The prices are marked with another currency than the server's. That needs a yes too. */
  otherCurrency: boolean;
}

/** What the operator has agreed to, having seen a report. */
export interface Consent {
  skipBadRows?: boolean;
  /** To prices that change about a hundredfold, or are marked with another currency. */
  yes?: boolean;
}

export type Obstacle = 'noProducts' | 'badRows' | 'otherCurrency' | 'hundredfold';

/** Why an import may not be written, if it may not. */
export function obstacleTo(
  report: Pick<Report, 'added' | 'changed' | 'unchanged' | 'otherCurrency' | 'hundredfold'> & { refused: unknown[] },
  { skipBadRows, yes }: Consent,
): Obstacle | null {
  if (report.added + report.changed + report.unchanged === 0) return 'noProducts';
  if (report.refused.length > 0 && !skipBadRows) return 'badRows';
  if (report.otherCurrency && !yes) return 'otherCurrency';
  return report.hundredfold > 0 && !yes ? 'hundredfold' : null;
}

function factorOf({ from, to }: Pick<PriceChange, 'from' | 'to'>): number {
  const cents = [toCents(from), toCents(to)];
  return Math.max(...cents) / Math.max(1, Math.min(...cents));
}

export function isHundredfold(change: Pick<PriceChange, 'from' | 'to'>): boolean {
  return factorOf(change) >= HUNDREDFOLD;
}

export function buildReport(list: PriceList, plan: Plan): Report {
  const priceChanges = plan.changed
    .flatMap(({ name, from, to }) =>
      from.costPrice && to.costPrice ? { sku: to.sku, name, from: from.costPrice, to: to.costPrice } : [],
    )
    .map((change) => ({ change, factor: factorOf(change) }))
    .sort((one, other) => other.factor - one.factor)
    .map(({ change }) => change);
  return {
    ...list.reading,
    added: plan.added.length,
    changed: plan.changed.length,
    unchanged: plan.unchanged,
    withdrawn: plan.withdrawn.length,
    backOnSale: plan.changed.filter(({ to }) => to.active).length,
    repeats: list.repeats,
    withoutStock: plan.added.filter(({ stock, active }) => stock === undefined && active !== false).length,
    largestPriceChanges: priceChanges.slice(0, PRICE_CHANGES_SHOWN),
    hundredfold: priceChanges.filter(isHundredfold).length,
    otherCurrency: list.otherCurrency,
    refused: plan.refused,
    skipped: plan.skipped,
    warnings: list.warnings.toSorted((one, other) => one.row - other.row),
  };
}
