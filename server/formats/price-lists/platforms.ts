// The headings of shop platforms' exports, where they differ from the usual ones.
import { columnError, quote, type Table } from '../tables/table';
import { type Columns, type Field, fold, keysOf } from './headings';

/** Columns that fill no field, but say how a platform's rows are to be read. */
export type Role =
  | 'id'
  | 'type'
  | 'parent'
  | 'visibility'
  | 'saleFrom'
  | 'saleUntil'
  | 'handle'
  | 'tracker'
  | 'giftCard'
  | 'localPrice'
  | 'onDemand';

interface PlatformHeadings {
  /** An export has a heading from each of these lists. */
  signature: string[];
  /** These replace the field's usual headings, and every column that they name is read. */
  fields: Partial<Record<Field, string>>;
  roles: Partial<Record<Role, string>>;
}

// A platform's "Weight" is for shipping and includes the packaging, so it is never the pack size.
const PLATFORMS = {
  Shopify: {
    signature: ['handle, url handle'],
    fields: {
      variant: 'option1 value, option2 value, option3 value',
      category: 'category, type, product type, product category',
      unit: 'unit, pack size, unit price total measure, unit price total measure unit',
      active: 'active, status, published, published on online store',
    },
    roles: {
      handle: 'handle, url handle',
      tracker: 'variant inventory tracker, inventory tracker',
      giftCard: 'gift card',
    },
  },
  // WooCommerce writes its headings in the site's language. These are English, German, French and Spanish.
  WooCommerce: {
    signature: [
      'regular price, Regulärer Preis, Tarif régulier, Precio normal',
      'type, Typ, tipo, categories, published, in stock, sale price',
    ],
    fields: {
      variant: [1, 2, 3, 4, 5, 6]
        .map(
          (n) =>
            `attribute ${n} value(s), Attribut ${n} Wert(e), Valeur(s) de l'attribut ${n}, Valor(es) del atributo ${n}`,
        )
        .join(),
      category: 'category, categories, Kategorien, categorías',
      unit: 'unit, pack size',
      salePrice: 'sale price, Angebotspreis, Tarif promo, Precio rebajado',
    },
    roles: {
      id: 'id',
      type: 'type, Typ, tipo',
      parent: 'parent, Übergeordnetes Produkt, Superior',
      visibility:
        'visibility in catalog, visibility in catalogue, Sichtbarkeit im Katalog, Visibilité dans le catalogue, Visibilidad en el catálogo',
      saleFrom:
        'date sale price starts, Datum an dem Angebotspreis beginnt, Date de début de promo, Día en que empieza el precio rebajado',
      saleUntil:
        'date sale price ends, Datum an dem Angebotspreis endet, Date de fin de promo, Día en que termina el precio rebajado',
    },
  },
  Square: {
    signature: ['item name', 'token, variation name'],
    fields: {
      category: 'category, categories, reporting category',
      unit: 'unit, pack size, unit and precision',
      stock: 'stock, new quantity {location}, current quantity {location}, quantity',
      active: 'active, sellable, enabled {location}',
    },
    roles: { localPrice: 'price {location}' },
  },
  'Open Food Network': {
    signature: ['units', 'unit_type, variant_unit_name'],
    fields: { variant: 'display_name', unit: 'units, unit_type, variant_unit_name' },
    roles: { onDemand: 'on_demand' },
  },
} satisfies Record<string, PlatformHeadings>;

export type PlatformName = keyof typeof PLATFORMS;

/** A platform's headings, as found in one file. */
export interface Platform {
  name: PlatformName;
  fields: Columns;
  roles: Partial<Record<Role, number[]>>;
  /** Square has a yes-or-no column for each tax, headed like "Tax - VAT (20%)". */
  taxes: { column: number; rate: number }[];
}

const SQUARE_STOCK = fold('current quantity');
const SQUARE_TAX = /^tax\b.*\((\d+(?:\.\d+)?) ?%\)$/i;

export function recognisePlatform(table: Table, mapped: Columns): Platform | null {
  const keys = table.headings.map(fold);
  const name = (Object.keys(PLATFORMS) as PlatformName[]).find((candidate) =>
    PLATFORMS[candidate].signature.every((list) => keysOf(list).some((key) => keys.includes(key))),
  );
  if (!name) return null;

  const location = name === 'Square' ? squareLocation(table, keys, mapped) : '';
  const columnsOf = (list: string): number[] =>
    keysOf(list.replaceAll('{location}', location))
      .map((key) => keys.indexOf(key))
      .filter((column) => column !== -1);
  const locate = (lists: Record<string, string>): Record<string, number[]> =>
    Object.fromEntries(Object.entries(lists).map(([use, list]) => [use, columnsOf(list)]));
  const taxes = table.headings.flatMap((heading, column) => {
    const rate = mapped.vatRate ? undefined : SQUARE_TAX.exec(heading)?.[1];
    return name === 'Square' && rate ? { column, rate: Number(rate) } : [];
  });
  return { name, fields: locate(PLATFORMS[name].fields), roles: locate(PLATFORMS[name].roles), taxes };
}

/** Square repeats some columns for each of a seller's locations. The chosen stock column says which one is meant. */
function squareLocation(table: Table, keys: string[], { stock }: Columns): string {
  const counts = [...keys.keys()].filter((column) => keys[column]!.startsWith(SQUARE_STOCK));
  if (counts.length > 1 && !stock) {
    throw columnError(table, 'severalLocations', { column: quote(table.headings[counts[0]!]!) });
  }
  const chosen = counts.length === 1 ? counts[0] : counts.find((column) => stock?.includes(column));
  return chosen === undefined ? '' : keys[chosen]!.slice(SQUARE_STOCK.length);
}
