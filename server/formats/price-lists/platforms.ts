// The headings of shop platforms' exports, where they differ from the usual ones.
import { columnError, quote, type Table } from '../tables/table';
import { type Columns, type Field, fold, keysOf, OFFER_HEADINGS } from './headings';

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
  // WooCommerce writes its headings in the site's language: here English, German, French, Spanish, Italian, Dutch and
  // Portuguese. The last calls its regular price just "Preço", so its visibility column gives it away.
  WooCommerce: {
    signature: [
      'regular price, Regulärer Preis, Tarif régulier, Precio normal, Prezzo di listino, Reguliere prijs, Visibilidade no catálogo',
      'type, Typ, tipo, categories, published, parent, date sale price starts, date sale price ends',
    ],
    fields: {
      variant: [1, 2, 3, 4, 5, 6]
        .map(
          (n) =>
            `attribute ${n} value(s), Attribut ${n} Wert(e), Valeur(s) de l'attribut ${n}, Valor(es) del atributo ${n}, ` +
            `Attributo ${n} valuta(e), Valore dell'attributo ${n}, Waarde eigenschap ${n}, Attribuut ${n} waarde(n), ` +
            `Valores do atributo ${n}`,
        )
        .join(),
      category: 'category, categories, Kategorien, categorías, Categorie, Categorieën',
      unit: 'unit, pack size',
      salePrice: `sale price, ${OFFER_HEADINGS}`,
    },
    roles: {
      id: 'id',
      type: 'type, Typ, tipo',
      parent: 'parent, Übergeordnetes Produkt, Superior, Genitore, Hoofd, Ascendente, Produto ascendente',
      visibility:
        'visibility in catalog, visibility in catalogue, Sichtbarkeit im Katalog, Visibilité dans le catalogue, ' +
        'Visibilidad en el catálogo, Visibilità nel catalogo, Zichtbaarheid in catalogus, Visibilidade no catálogo',
      saleFrom:
        'date sale price starts, Datum an dem Angebotspreis beginnt, Date de début de promo, ' +
        'Día en que empieza el precio rebajado, Data di partenza del prezzo in saldo, Startdatum actieprijs, ' +
        'Data de preço promocional começa em',
      saleUntil:
        'date sale price ends, Datum an dem Angebotspreis endet, Date de fin de promo, ' +
        "Día en que termina el precio rebajado, Termine data del prezzo di vendita, Data in cui termina l'offerta, " +
        'Einddatum actieprijs, Data de preço promocional termina em',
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
  'Open Food Facts': {
    signature: ['code', 'brands', 'categories', 'quantity'],
    fields: { barcode: 'code' },
    roles: {},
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
