import { type Cell, isBlank, textOf } from './table';

const ROWS_SEARCHED = 50;
// One known word, such as "Price", may just as well be a title.
const MIN_KNOWN_HEADINGS = 2;

export interface Header {
  index: number;
  headings: string[];
  /** How many headings are known, and how many there are. */
  known: number;
  width: number;
  /** False when this row is only the likeliest one, to show in a message. */
  found: boolean;
}

/** The header is the row with the most known headings, so titles and notes above it are passed over. */
export function findHeader(grid: Cell[][], isKnown: (heading: string) => boolean): Header {
  const candidates = grid.slice(0, ROWS_SEARCHED).map((cells, index) => {
    const headings = cells.map(textOf);
    const known = new Set(headings.filter((heading) => heading && isKnown(heading))).size;
    const width = headings.filter((heading) => !isBlank(heading)).length;
    return { index, headings, known, width, found: known >= MIN_KNOWN_HEADINGS };
  });
  const widest = Math.max(...candidates.map(({ width }) => width));
  const found = candidates.filter((row) => row.found).sort((one, other) => other.known - one.known)[0];
  const likeliest = candidates.find(({ width }) => width > widest / 2);
  return found ?? likeliest ?? { index: 0, headings: [], known: 0, width: 0, found: false };
}
