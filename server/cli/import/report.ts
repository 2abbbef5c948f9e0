import type { StaffProductInput } from '../../../core/contract/staff-catalogue';
import type { Change } from '../../formats/price-lists/compare-product';
import type { Plan } from '../../formats/price-lists/plan';
import type { Report } from '../../formats/price-lists/report';
import { explain } from '../../formats/tables/reasons';
import { describeProblem, inEnglish, quote, type RowProblem } from '../../formats/tables/table';

const EXAMPLES_SHOWN = 20;
const ROWS_SHOWN = 1000;

type RowLists = 'refused' | 'skipped' | 'warnings';

/** The report as `--json` prints it. */
interface PrintedReport extends Omit<Report, RowLists | 'notes' | 'columnLabels'>, Record<RowLists, RowProblem[]> {
  written: boolean;
  notes: string[];
  /** Only in a dry run. */
  preview?: Pick<Plan, 'added' | 'changed' | 'withdrawn'>;
}

export function printedReport(report: Report, plan: Plan, run: { written: boolean; dryRun: boolean }): PrintedReport {
  const { columnLabels: _forTheDesk, ...rest } = report;
  const { added, changed, withdrawn } = plan;
  return {
    written: run.written,
    ...rest,
    notes: report.notes.map(explain),
    refused: report.refused.map(inEnglish),
    skipped: report.skipped.map(inEnglish),
    warnings: report.warnings.map(inEnglish),
    ...(run.dryRun && { preview: { added, changed, withdrawn } }),
  };
}

export function describeReport(report: PrintedReport): string {
  const { written, added, changed, unchanged, withdrawn, repeats, withoutStock, refused, skipped, preview } = report;
  const columns = Object.entries(report.columns).map(([field, heading]) => `${field}=${quote(heading)}`);
  const counts = written ? `Added ${added}, changed ${changed}` : `Would add ${added}, change ${changed}`;
  return [
    `Columns: ${columns.join(' ')}`,
    `Columns not used: ${report.unusedColumns.map(quote).join(', ') || 'none'}`,
    ...(report.platform ? [`Read as an export of ${report.platform}.`] : []),
    ...report.notes,
    ...section('To add', preview?.added ?? [], EXAMPLES_SHOWN, describeAddition),
    ...section('To change', preview?.changed ?? [], EXAMPLES_SHOWN, describeChange),
    ...section('To withdraw', preview?.withdrawn ?? [], EXAMPLES_SHOWN, ({ sku, name }) => `${sku}: ${name}`),
    ...section(
      'Largest price changes',
      report.largestPriceChanges,
      EXAMPLES_SHOWN,
      ({ sku, name, from, to }) => `${sku}: ${name}, ${from} → ${to}`,
    ),
    ...section('Warnings', report.warnings, EXAMPLES_SHOWN, describeProblem),
    ...section('Skipped', skipped, EXAMPLES_SHOWN, describeProblem),
    ...describeRefusals(refused),
    '',
    `${counts}. Unchanged: ${unchanged}. Repeated rows: ${repeats}. Refused rows: ${refused.length}. Skipped rows: ${skipped.length}.`,
    ...(withdrawn > 0 ? [`${written ? 'Withdrew' : 'Would withdraw'} ${withdrawn} that the file does not list.`] : []),
    ...(report.backOnSale > 0 ? [`Withdrawn products that go back on sale: ${report.backOnSale}.`] : []),
    ...(withoutStock > 0
      ? [`New products with no stock figure: ${withoutStock}. They are sold out; see --stock.`]
      : []),
  ].join('\n');
}

export function describeRefusals(refused: RowProblem[]): string[] {
  return section('Refused', refused, ROWS_SHOWN, describeProblem);
}

function section<Item>(title: string, items: Item[], limit: number, describe: (item: Item) => string): string[] {
  if (items.length === 0) return [];
  const lines = items.slice(0, limit).map(describe);
  if (items.length > limit) lines.push(`…and ${items.length - limit} more. --json lists them all.`);
  return ['', `${title}:`, ...lines.map((line) => `  ${line}`)];
}

function describeAddition({ sku, name, unit, costPrice, stock = 0, active }: StaffProductInput): string {
  return `${sku}: ${[name, unit, costPrice, `stock ${stock}`, active === false && 'not on sale'].filter(Boolean).join(', ')}`;
}

function describeChange({ to, from }: Change): string {
  const show = (value: unknown): string => quote(typeof value === 'string' ? value : JSON.stringify(value));
  const changes = Object.entries(from).map(
    ([field, before]) => `${field} ${show(before)} → ${show(to[field as keyof StaffProductInput])}`,
  );
  return `${to.sku}: ${changes.join(', ')}`;
}
