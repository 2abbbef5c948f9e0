import { safe, UNSAFE } from '../text/safe-text';

export { safe };

/** As `safe`, keeping line breaks. */
export function safeLines(text: string): string {
  return text
    .replaceAll('\r\n', '\n')
    .replace(UNSAFE, (character) => (character === '\n' ? character : safe(character)));
}

export function safeJson(value: unknown): string {
  return JSON.stringify(value ?? null, null, 2).replace(UNSAFE, (character) =>
    character === '\n' ? character : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

type Cell = string | number | boolean | null | undefined;

/** Rows in aligned columns, headed by the first row's keys. */
export function table(rows: Record<string, Cell>[], whenEmpty = 'None.'): string {
  if (!rows[0]) return whenEmpty;
  const headings = Object.keys(rows[0]);
  const lines = [headings, ...rows.map((row) => headings.map((heading) => safe(String(row[heading] ?? ''))))];
  const widths = headings.map((_, column) => lines.reduce((widest, line) => Math.max(widest, line[column]!.length), 0));
  return lines
    .map((line) =>
      line
        .map((cell, column) => cell.padEnd(widths[column]!))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
