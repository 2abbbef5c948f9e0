interface Categorised {
  category?: string;
}

/** "Dairy", "DAIRY" and "Dairy." are one shelf. */
export function categoryKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\.$/, '');
}

/** Gives each category the spelling that most of its products use. */
export function unifyCategories(products: Categorised[]): void {
  const uses = new Map<string, number>();
  for (const { category } of products) if (category) uses.set(category, (uses.get(category) ?? 0) + 1);
  const commonestFirst = [...uses].sort((one, other) => other[1] - one[1]).map(([name]) => name);
  respellCategories(products, commonestFirst);
}

/** Where a category is among `names`, it takes the first such spelling. */
export function respellCategories(products: Categorised[], names: string[]): void {
  const spellings = new Map(names.toReversed().map((name) => [categoryKey(name), name]));
  const right = new Set(spellings.values());
  for (const product of products) {
    const { category } = product;
    if (category && !right.has(category)) product.category = spellings.get(categoryKey(category)) ?? category;
  }
}
