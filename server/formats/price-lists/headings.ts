import { isCurrency } from '../tables/read-number';

export const COST_HEADINGS =
  'cost price, cost, cost per item, unit cost, default unit cost, supplier cost, supplier price, cost of goods, ' +
  "purchase price, buying price, wholesale price, trade price, Einkaufspreis, EK, prix d'achat, " +
  'coste, costo, precio de coste, precio de costo, precio de compra, prezzo di acquisto, inkoopprijs, preço de custo, custo, cena zakupu';
/** These do not say whether they are a cost or a selling price. */
export const PRICE_HEADINGS =
  'price, unit price, price each, Preis, prix, precio, prezzo, prijs, preço, cena, Einzelpreis, prix unitaire, precio unitario, prezzo unitario';
export const SELLING_HEADINGS =
  'variant price, regular price, retail price, selling price, sale price, Verkaufspreis, VK, prix de vente, ' +
  'precio de venta, PVP, prezzo di vendita, verkoopprijs, preço de venda, cena sprzedaży, ' +
  'Regulärer Preis, Tarif régulier, Precio normal, Prezzo di listino, Reguliere prijs';

/** These may be the stock or the pack size, so the column's values decide. */
export const QUANTITY_HEADINGS =
  'quantity, qty, units, amount, Menge, quantité, cantidad, quantità, quantidade, aantal, ilość';
export const DRAINED_HEADINGS =
  'drained weight, net drained weight, drained, Abtropfgewicht, poids égoutté, poids net égoutté, peso escurrido, uitlekgewicht';
/** These may be a count or a yes and no, so the column's values decide. */
const IN_STOCK_HEADINGS =
  'in stock, available, availability, stock status, Vorrätig, verfügbar, lieferbar, en stock, disponible, en inventario, ' +
  'existencias, disponibile, op voorraad, em estoque, em stock, disponível';
export const OFFER_HEADINGS =
  'online sale price, offer price, special price, promo price, Angebotspreis, Aktionspreis, Tarif promo, prix promo, ' +
  'Precio rebajado, precio de oferta, Prezzo in offerta, Actieprijs, Preço promocional, cena promocyjna';

/** The fields that a column can fill, each with its usual headings. Of several filled columns, the first named wins. */
export const USUAL_HEADINGS = {
  sku:
    'sku, variant sku, product sku, item number, item no, item code, article number, article no, product code, code, ' +
    'Artikelnummer, Art Nr, Artikelnr, UGS, référence, réf, referencia, código, codice, COD, kod',
  name:
    'name, product name, item name, title, product title, product, item, Bezeichnung, Artikelbezeichnung, Artikelname, ' +
    "Produktname, Produkt, Artikel, nom, nom du produit, nom de l'article, désignation, libellé, produit, nombre, " +
    'nombre del producto, nombre del artículo, producto, nome, prodotto, produto, naam, productnaam, nazwa',
  variant:
    'variant, variant name, variation, variation name, Variante, Variantenname, nom de la variante, nombre de la variante',
  category:
    'category, categories, category name, department, product type, type, product category, Kategorie, Kategorien, ' +
    'Warengruppe, catégorie, rayon, famille, categoría, categorías, familia, reparto, kategoria',
  unit:
    'unit, pack size, package size, unit size, size, net quantity, net weight, net content, net contents, contents, ' +
    'volume, weight, unit of measure, uom, measure, unit type, Inhalt, Füllmenge, Gewicht, Einheit, poids, poids net, ' +
    'contenance, unité, unidad, formato, peso neto, peso netto, unità, inhoud, eenheid, unidade, jednostka',
  costPrice: `${COST_HEADINGS}, ${PRICE_HEADINGS}, ${SELLING_HEADINGS}`,
  salePrice: OFFER_HEADINGS,
  vatRate:
    'vat rate, tax rate, gst rate, vat percent, MwSt Satz, USt Satz, Mehrwertsteuersatz, Steuersatz, taux de TVA, taux TVA, ' +
    'tipo de IVA, tipo IVA, aliquota IVA, taxa de IVA, taxa IVA, btw tarief, btw percentage, stawka VAT, ' +
    'vat, tax, sales tax, gst, MwSt, USt, Mehrwertsteuer, Steuer, TVA, IVA, btw',
  deposit: 'deposit, bottle deposit, container deposit, plus deposit, Pfand, zzgl Pfand, consigne, statiegeld',
  stock:
    'stock, variant inventory qty, inventory quantity, stock quantity, stock level, quantity in stock, on hand, ' +
    'qty in stock, stock qty, qty on hand, quantity on hand, stock on hand, current stock, inventory, Bestand, ' +
    'Lagerbestand, Lager, inventario, giacenza, Magazzino, voorraad, estoque, stan magazynowy, stan',
  stockAtExport: 'stock at export',
  inStock: IN_STOCK_HEADINGS,
  barcode:
    'barcode, barcodes, variant barcode, gtin, ean, ean 13, ean code, upc, upc code, gtin upc ean or isbn, ' +
    'gtin upc ean oder isbn, gtin upc ean ou isbn, gtin upc ean o isbn, code barres, código de barras, codice a barre, kod kreskowy',
  brand: 'brand, brands, vendor, manufacturer, Marke, Marken, Hersteller, marque, marques, marca, marcas, merk',
  supplier: 'supplier, producer, default vendor name, Lieferant, fournisseur, proveedor',
  active:
    'active, status, published, enabled, sellable, aktiv, Veröffentlicht, actif, publié, activo, publicado, attivo, Pubblicato, actief, Gepubliceerd, ativo',
  withdrawn: 'withdrawn, archived, discontinued, archiviert, archivé, archivado',
  soldByWeight: 'sold by weight, by weight, weighed, Wiegeartikel',
  labels: 'labels tags, labels, dietary labels, dietary, diet, tags, Schlagwörter, étiquettes, etiquetas, Etichette',
  description:
    'description, body html, product description, item description, Beschreibung, descripción, descrizione, ' +
    'Beschrijving, omschrijving, descrição, short description, Kurzbeschreibung, description courte, descripción corta',
  ingredients: 'ingredients, ingredients text, Zutaten, ingredientes',
  allergens: 'allergens tags, allergens, contains, Allergene, allergènes, alérgenos',
  mayContain: 'may contain, traces tags, traces',
  origin: 'origin, origins, country of origin, Herkunft',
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

/** Column positions by field. */
export type Columns = Partial<Record<Field, number[]>>;

/** A word without its case, accents, spaces and punctuation, for comparing. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** The folded entries of a list that is written with commas. */
export function keysOf(list: string): string[] {
  return list.split(',').map(fold).filter(Boolean);
}

/** A heading as it is compared. "Cost (EUR)" is "Cost", but "Price (per kg)" is not "Price". */
export function headingKey(heading: string): string {
  const [, words = '', last = ''] = /^(.{1,60})[ _([]([a-z]{3})[)\]]?$/i.exec(heading) ?? [];
  return fold(isCurrency(last) ? words : heading);
}

/** Parts a heading such as "Net weight (g)" or "volume_ml" from the unit of its figures. */
export function splitMeasure(heading: string): { words: string; measure: string } {
  const [, words = heading, measure = ''] =
    /^(.+?)(?: in)?[ _,([]+(k?g|grams|[mc]?l|litres|oz|lbs?)[)\]]?$/i.exec(heading.normalize('NFKC').toLowerCase()) ??
    [];
  return { words, measure };
}

/** A pack size's heading as it is compared. */
export function sizeKey(heading: string): string {
  return fold(splitMeasure(heading).words);
}
