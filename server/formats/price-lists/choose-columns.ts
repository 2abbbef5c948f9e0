// Decides which columns fill which field, by their headings and, where a heading can mean two things, their values.
import { parsePackSize } from '../../../core/rules/pack-size';
import { isFigure } from '../tables/read-number';
import { columnError } from '../tables/table';
import {
  type Columns,
  DRAINED_HEADINGS,
  type Field,
  FIELDS,
  headingKey,
  keysOf,
  QUANTITY_HEADINGS,
  sizeKey,
  splitMeasure,
  USUAL_HEADINGS,
} from './headings';
import { refuseTwins } from './mapping';
import type { Platform } from './platforms';
import { offerColumn, priceColumns, priceKey } from './pricing';
import { LABEL_BY_NAME } from './read-food-facts';
import { SAMPLE_LENGTH, type Survey } from './survey';
import { yesOrNo } from './yes-or-no';

const USUAL_KEYS = new Set([...Object.values(USUAL_HEADINGS), QUANTITY_HEADINGS].flatMap(keysOf));
/** These are read from all their columns, since rows differ in which they fill. Other fields have one column. */
const READ_FROM_ALL: Field[] = ['barcode', 'unit', 'active', 'labels', 'description'];

const areSizes = (values: string[]): boolean =>
  values.filter((value) => parsePackSize(value)).length * 2 > values.length;

export function isUsualHeading(heading: string): boolean {
  return [headingKey, priceKey, sizeKey].some((keyOf) => USUAL_KEYS.has(keyOf(heading)));
}

export function chooseColumns(survey: Survey, mapped: Columns, platform: Platform | null): Columns {
  const { table, valuesOf } = survey;
  const isFilled = (column: number): boolean => valuesOf(column).length > 0;
  const columns: Columns = {};
  for (const field of FIELDS) {
    const chosen = mapped[field] ?? platform?.fields[field]?.filter(isFilled) ?? usualColumns(survey, field);
    if (chosen.length > 0) columns[field] = chosen;
  }
  if (!platform?.fields.stock) placeQuantity(survey, columns, mapped);
  const drained = survey.headed(DRAINED_HEADINGS, sizeKey).find(isFilled);
  if (drained !== undefined && mapped.unit?.length !== 0) columns.unit = [...(columns.unit ?? []), drained];
  const offer = mapped.salePrice ? undefined : offerColumn(survey, columns.costPrice?.[0]);
  if (offer !== undefined) columns.salePrice ??= [offer];

  nameByDescription(survey, columns, mapped);

  // A column headed "Code" is the barcode too, if it holds nothing else.
  const [code] = survey.headed('code').filter(isFilled);
  if (code !== undefined && !mapped.barcode && valuesOf(code).every((value) => /^'?\d{8,14}([.,]0+)?$/.test(value))) {
    columns.barcode ??= [code];
  }
  if (!columns.sku && !columns.barcode && !columns.name) throw columnError(table, 'noKeyColumn');
  return columns;
}

function usualColumns(survey: Survey, field: Field): number[] {
  const found =
    field === 'costPrice'
      ? priceColumns(survey)
      : candidates(survey, field).filter((column) => survey.valuesOf(column).length > 0);
  if (READ_FROM_ALL.includes(field)) return found;
  const [first, second] = found.map((column) => survey.table.headings[column]!.toLowerCase());
  if (first !== undefined && first === second) refuseTwins(survey.table, field, found[0]!, found[1]!);
  return found.slice(0, 1);
}

function candidates({ table, headed, valuesOf }: Survey, field: Field): number[] {
  const isYesOrNo = (column: number): boolean => valuesOf(column).every((value) => yesOrNo(value) !== undefined);
  const isCount = (column: number): boolean =>
    valuesOf(column).some((value) => isFigure(value) && !/^[01]([.,]0+)?$/.test(value));
  const hasPercentSign = (column: number): number => Number(table.headings[column]!.includes('%'));
  const usual = headed(USUAL_HEADINGS[field], field === 'unit' ? sizeKey : headingKey);
  switch (field) {
    case 'unit':
      // A wholesaler's "Pack" may be the number in a case.
      return [...usual, ...headed('pack, Gebinde, conditionnement').filter((column) => areSizes(valuesOf(column)))];
    case 'stock':
      return [...usual, ...headed(USUAL_HEADINGS.inStock).filter(isCount)];
    case 'inStock':
      return usual.filter(
        (column) => !isCount(column) && valuesOf(column).some((value) => yesOrNo(value) !== undefined),
      );
    case 'active':
      // "Status" may be about something else altogether.
      return usual.filter(
        (column) =>
          !headed('status').includes(column) ||
          valuesOf(column).some((value) => !isFigure(value) && yesOrNo(value) !== undefined),
      );
    case 'vatRate':
      return usual.sort((one, other) => hasPercentSign(other) - hasPercentSign(one));
    case 'labels':
      return [...usual, ...headed([...LABEL_BY_NAME.keys()].join()).filter(isYesOrNo)];
    default:
      return usual;
  }
}

/** Wholesalers and tills head the name "Description". A list with no prices may be there only to add descriptions. */
function nameByDescription({ valuesOf }: Survey, columns: Columns, mapped: Columns): void {
  const [first, ...others] = columns.description ?? [];
  if (first === undefined || columns.name || !columns.costPrice || mapped.name || mapped.description) return;
  if (valuesOf(first).some((text) => text.length >= SAMPLE_LENGTH || /[<\n]/.test(text))) return;
  columns.name = [first];
  if (others.length > 0) columns.description = others;
  else delete columns.description;
}

/** "Quantity" is a pack size ("400 g"), the figure that goes with a column of units ("400", "g"), or the stock. */
function placeQuantity({ headed, valuesOf, table }: Survey, columns: Columns, mapped: Columns): void {
  const column = headed(QUANTITY_HEADINGS, sizeKey).find(
    (at) => valuesOf(at).length > 0 && !columns.unit?.includes(at),
  );
  if (column === undefined) return;
  const values = valuesOf(column);
  const units = (columns.unit ?? []).flatMap(valuesOf);
  // Nobody counts stock in grams or millilitres.
  const holdsSizes =
    splitMeasure(table.headings[column]!).measure !== '' ||
    areSizes(values) ||
    values.some((value) => /\d ?(gr?|[mc]l)$/i.test(value));
  const unitsLackFigures = units.length > 0 && !units.some((unit) => /\d/.test(unit));
  // Nothing is sold by the single gram or millilitre.
  const goesWithUnits = unitsLackFigures && (columns.stock || units.some((unit) => /^(gr?|[mc]l)$/i.test(unit)));

  if (goesWithUnits || (holdsSizes && !columns.unit)) {
    if (!mapped.unit) columns.unit = [column, ...(columns.unit ?? [])];
  } else if (!mapped.stock && !headed('units, amount').includes(column)) columns.stock ??= [column];
}
