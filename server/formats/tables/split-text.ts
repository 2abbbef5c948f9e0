import Papa from 'papaparse';

/** Where several fit a file equally well, the first wins. The comma is last, as names and prices hold commas too. */
export const DELIMITERS = ['\t', ';', '|', '~', ','];

/** Splits delimited text into rows of cells. Empty lines are kept, so that a row's place is its number. */
export function splitText(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(mendQuotes(text, delimiter), { delimiter, newline: '\n' }).data;
}

/**
 * A cell that starts with a quote but is not a quoted cell, such as `"Bio" milk`, would swallow the rows below it.
 * This quotes such cells properly, and drops the padding round those that are quoted.
 */
function mendQuotes(text: string, delimiter: string): string {
  if (!text.includes('"')) return text;
  const edge = `${delimiter}\\n`;
  // The bound keeps the pattern within its stack.
  const quoted = `("[^"]*(?:""[^"]*){0,100000}") *(?![^${edge}])`;
  const stray = `("[^${edge}]*)`;
  return text.replace(
    new RegExp(`(?<![^${edge}]) *(?:${quoted}|${stray})`, 'g'),
    (_, proper: string | undefined, literal: string) => proper ?? `"${literal.replaceAll('"', '""')}"`,
  );
}
