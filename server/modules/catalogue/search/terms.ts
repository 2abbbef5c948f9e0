// The terms under which the index files a product, written alike in a tsvector and a tsquery.

export const storeTerm = (storeId: string): string => `'@${storeId}'`;
/** A word that may be the product's noun in some language. */
export const leadingTerm = (word: string): string => `'^${word}'`;
/** A word that ends no phrase. The "Milk" that opens "Milk chocolate" is filed both ways. */
export const otherTerm = (word: string): string => `'${word}'`;
/** Two typed letters start a great many words. Short names, which rank first, are filed under those letters too. */
export const initialsTerm = (word: string): string => `'<${[...word].slice(0, 2).join('')}'`;

export const anyOf = (terms: string[]): string => `(${terms.join('|')})`;

/** A very large store's products are cut into blocks that start at these positions. */
export const BLOCK_STARTS = [0, 16_000, 64_000, 256_000];

const bandsOf = (wordCount: number, lastPosition: number): string[] =>
  BLOCK_STARTS.filter((start) => start <= lastPosition).map((_, block) => `'#${wordCount}.${block}'`);

/** A band is the names of one length in one block. Candidates are taken band by band: by length, then by block. */
export const bandTerm = (wordCount: number, position: number): string => bandsOf(wordCount, position).at(-1)!;

/** The band of this product, and every band before it. */
export function bandsUpTo(wordCount: number, position: number): string {
  const shorter = Array.from({ length: wordCount }, (_, length) => bandsOf(length, Infinity));
  return anyOf([...shorter.flat(), ...bandsOf(wordCount, position)]);
}
