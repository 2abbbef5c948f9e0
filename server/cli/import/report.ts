import type { StaffProductInput } from '../../../core/contract/staff-catalogue';
import { OperatorError } from '../../config/operator-error';
import type { Change, Plan } from '../../formats/price-lists/plan';
import type { PriceList } from '../../formats/price-lists/read-price-list';
import { describeProblem, quote, type RowProblem } from '../../formats/tables/table';

const EXAMPLES_SHOWN = 20;
const REFUSALS_SHOWN = 1000;

interface Report {
  written: boolean;
  columns: PriceList['columns'];
  added: number;
  changed: number;
  unchanged: number;
  repeats: number;
  /** New products for which the file gave no stock. */
  withoutStock: number;
  refused: RowProblem[];
  warnings: RowProblem[];
  /** Only in a dry run. */
  preview?: Pick<Plan, 'added' | 'changed'>;
}

export function buildReport(list: PriceList, plan: Plan, run: { written: boolean; dryRun: boolean }): Report {
  const { added, changed, unchanged, refused } = plan;
  return {
    written: run.written,
    columns: list.columns,
    added: added.length,
    changed: changed.length,
    unchanged,
    repeats: list.repeats,
    withoutStock: added.filter(({ stock }) => stock === undefined).length,
    refused,
    warnings: list.warnings,
    ...(run.dryRun && { preview: { added, changed } }),
  };
}

export function describeReport(report: Report): string {
  const { written, added, changed, unchanged, repeats, withoutStock, refused, warnings, preview } = report;
  const columns = Object.entries(report.columns).map(([field, heading]) => `${field}=${quote(heading)}`);
  const counts = written ? `Added ${added}, changed ${changed}` : `Would add ${added}, change ${changed}`;
  return [
    `Columns: ${columns.join(' ')}`,
    ...section('To add', preview?.added ?? [], EXAMPLES_SHOWN, describeAddition),
    ...section('To change', preview?.changed ?? [], EXAMPLES_SHOWN, describeChange),
    ...section('Warnings', warnings, EXAMPLES_SHOWN, describeProblem),
    ...describeRefusals(refused),
    '',
    `${counts}. Unchanged: ${unchanged}. Repeated rows: ${repeats}. Refused rows: ${refused.length}.`,
    ...(withoutStock > 0
      ? [`New products with no stock figure: ${withoutStock}. They are sold out; see --stock.`]
      : []),
  ].join('\n');
}

export function describeRefusals(refused: RowProblem[]): string[] {
  return section('Refused', refused, REFUSALS_SHOWN, describeProblem);
}

export function stopAtBadRows(): never {
  throw new OperatorError('Nothing was written. Mend the refused rows, or pass --skip-bad-rows.');
}

function section<Item>(title: string, items: Item[], limit: number, describe: (item: Item) => string): string[] {
  if (items.length === 0) return [];
  const lines = items.slice(0, limit).map(describe);
  if (items.length > limit) lines.push(`…and ${items.length - limit} more. --json lists them all.`);
  return ['', `${title}:`, ...lines.map((line) => `  ${line}`)];
}

function describeAddition({ sku, name, unit, costPrice, stock = 0 }: StaffProductInput): string {
  return `${sku}: ${[name, unit, costPrice, `stock ${stock}`].filter(Boolean).join(', ')}`;
}

function describeChange({ to, from }: Change): string {
  const show = (value: unknown): string => quote(typeof value === 'string' ? value : JSON.stringify(value));
  const changes = Object.entries(from).map(
    ([field, before]) => `${field} ${show(before)} → ${show(to[field as keyof StaffProductInput])}`,
  );
  return `${to.sku}: ${changes.join(', ')}`;
}
