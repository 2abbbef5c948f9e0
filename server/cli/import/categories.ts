import type { Entry } from './read-rows';

/** "Dairy", "DAIRY" and "Dairy." are one shelf. */
export function categoryKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\.$/, '');
}

/** Gives each category the spelling that most of its rows use. */
export function unifyCategories(entries: Entry[]): void {
  const uses = new Map<string, number>();
  for (const { values } of entries) {
    if (values.category) uses.set(values.category, (uses.get(values.category) ?? 0) + 1);
  }
  const commonestFirst = [...uses].sort((one, other) => other[1] - one[1]).map(([name]) => name);
  const spellings = new Map(commonestFirst.reverse().map((name) => [categoryKey(name), name]));
  for (const { values } of entries) {
    if (values.category) values.category = spellings.get(categoryKey(values.category));
  }
}
