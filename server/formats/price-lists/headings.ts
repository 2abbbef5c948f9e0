/** The fields that a column can fill, each with its usual headings. Where a file has several, the first one wins. */
export const USUAL_HEADINGS = {
  sku: 'sku, variant sku, product sku, item number, item no, item code, article number, article no, product code, code',
  name: 'name, product name, item name, title, product title, product, item',
  category: 'category, categories, category name, department, product type, type, product category',
  unit: 'unit, pack size, package size, unit size, size, net quantity',
  costPrice:
    'cost price, cost, cost per item, unit cost, supplier cost, supplier price, cost of goods, purchase price, ' +
    'buying price, wholesale price, price, variant price, regular price, retail price, selling price',
  stock:
    'stock, variant inventory qty, inventory quantity, stock quantity, stock level, quantity in stock, on hand, ' +
    'inventory, quantity, qty',
  barcode: 'barcode, barcodes, variant barcode, gtin, ean, ean 13, ean code, upc, gtin upc ean or isbn',
  brand: 'brand, brands, vendor, manufacturer',
  supplier: 'supplier',
  active: 'active',
  description: 'description, body html, short description',
  ingredients: 'ingredients, ingredients text',
  allergens: 'allergens tags, allergens, contains',
  mayContain: 'may contain, traces tags, traces',
  origin: 'origin, origins, country of origin',
  storage: 'storage, storage instructions',
  nutritionPer: 'nutrition per',
  energyKcal: 'energy kcal, kcal',
  fat: 'fat',
  saturates: 'saturates, saturated fat',
  carbohydrate: 'carbohydrate, carbohydrates',
  sugars: 'sugars',
  fibre: 'fibre, fiber',
  protein: 'protein, proteins',
  salt: 'salt',
};

export type Field = keyof typeof USUAL_HEADINGS;
export const FIELDS = Object.keys(USUAL_HEADINGS) as Field[];

/** A word without its case, accents, spaces and punctuation, for comparing. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
