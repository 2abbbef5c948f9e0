import { isFigure } from './read-number';
import { type Cell, textOf } from './table';

export const ROWS_SEARCHED = 50;
export const MAX_COLUMNS = 2000;
const MAX_HEADING_LENGTH = 200;
// One known word, such as "Price", may just as well be a title.
const MIN_KNOWN_HEADINGS = 2;
// A title line such as "Week, 12" has fewer cells than this.
const MIN_CELLS_OF_DATA = 3;

export interface Header {
  /** -1 when the file starts with its data. */
  index: number;
  headings: string[];
  /** How many headings are known, and how many there are. */
  known: number;
  width: number;
  /** False when too few headings are known, so that this row only looks like a header. */
  found: boolean;
}

/**
 * The header is the row with the most known headings, so titles and notes above it are passed over.
 * Failing that, it is the first wide row without figures, unless data comes before it.
 */
export function findHeader(grid: Cell[][], isKnown: (heading: string) => boolean): Header {
  const rows = grid.slice(0, ROWS_SEARCHED).map((cells, index) => {
    const headings = cells.slice(0, MAX_COLUMNS + 1).map((cell) => textOf(cell).slice(0, MAX_HEADING_LENGTH));
    const filled = headings.filter(Boolean);
    const known = new Set(filled.filter(isKnown)).size;
    const hasFigure = filled.some(isFigure);
    // A row of data can hold known words by chance, as in "Salt, unit, 0.80".
    const found = known >= MIN_KNOWN_HEADINGS + Number(hasFigure);
    return { index, headings, known, width: filled.length, found, hasFigure };
  });
  const [best] = rows.filter(({ found }) => found).sort((one, other) => other.known - one.known);
  if (best) return best;

  const widest = Math.max(...rows.map(({ width }) => width));
  const first = rows.find(({ width, hasFigure }) => width > widest / 2 || (hasFigure && width >= MIN_CELLS_OF_DATA));
  if (first && !first.hasFigure) return first;
  return { index: -1, headings: first?.headings.map(() => '') ?? [], known: 0, width: 0, found: false };
}
