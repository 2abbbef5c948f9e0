// What each shop platform means by its rows. These make every row that is for sale complete, and skip the others.
import { readNumber } from '../tables/read-number';
import type { Reason, ReasonKey } from '../tables/reasons';
import { isBlank, quote, textOf } from '../tables/table';
import type { Listing } from './gather-cells';
import type { Field } from './headings';
import type { HtmlReader } from './html-text';
import type { Platform, PlatformName, Role } from './platforms';
import type { RowNotes } from './screen-rows';
import { yesOrNo } from './yes-or-no';

const INHERITED: Field[] = ['name', 'category', 'brand', 'description', 'active', 'labels'];

interface Export {
  platform: Platform;
  /** The date in the store's time zone, such as 2030-12-31. */
  today: string;
  at(listing: Listing, role: Role): string;
  note(kind: keyof RowNotes, listing: Listing, key: ReasonKey, values?: Reason['values']): void;
}

/** Completes one row in place, or gives the reason why it is no product. */
type RowRule = (listing: Listing) => ReasonKey | undefined;

const RULES: Record<PlatformName, (file: Export, listings: Listing[]) => RowRule> = {
  Shopify: shopifyRule,
  WooCommerce: wooCommerceRule,
  Square: squareRule,
  'Open Food Network': openFoodNetworkRule,
  'Open Food Facts': openFoodFactsRule,
};

export function applyPlatform(
  listings: Listing[],
  platform: Platform,
  today: string,
  html: HtmlReader,
  notes: RowNotes,
): Listing[] {
  const dropped = new Set<Listing>();
  const file: Export = {
    platform,
    today,
    at: ({ row }, role) => textOf(row.cells[platform.roles[role]?.[0] ?? -1]),
    note(kind, listing, key, values) {
      notes[kind].push({ row: listing.row.number, column: null, reason: { key, values } });
      if (kind !== 'warnings') dropped.add(listing);
    },
  };
  for (const { cells } of listings) {
    // WooCommerce writes a line break as "\n".
    const description = textOf(cells.description).replaceAll('\\n', '\n');
    cells.description = /<[a-z]/i.test(description) ? html.toText(description) : description;
    cells.category &&= narrowestCategory(textOf(cells.category), platform.name);
  }
  const rule = RULES[platform.name](file, listings);
  for (const listing of listings) {
    const whySkipped = rule(listing);
    if (whySkipped) file.note('skipped', listing, whySkipped);
  }
  return listings.filter((listing) => !dropped.has(listing));
}

/** The first row of a handle describes the product, and each row with a price or an option is a variant of it. */
function shopifyRule({ at, platform }: Export): RowRule {
  const firstRows = new Map<string, Listing>();
  return (listing) => {
    const { cells } = listing;
    const handle = at(listing, 'handle').normalize('NFKC').toLowerCase().replace(/\.$/, '');
    const first = firstRows.get(handle);
    if (!first && handle) firstRows.set(handle, listing);
    cells.variant = textOf(cells.variant).replace(/^Default Title$/i, '');
    if (first && [cells.variant, cells.sku, cells.barcode, cells.costPrice].every(isBlank)) return 'pictureOnly';
    if (yesOrNo(at(first ?? listing, 'giftCard'))) return 'notGoods';
    if (first) inherit(listing, first);
    if (platform.roles.tracker?.length && !at(listing, 'tracker')) leaveUncounted(listing);
    return undefined;
  };
}

function wooCommerceRule(file: Export, listings: Listing[]): RowRule {
  const { at, note } = file;
  const isParent = (listing: Listing): boolean => /^(variable|grouped)\b/i.test(at(listing, 'type'));
  const sharesStock = ({ cells }: Listing): boolean => /^parent$/i.test(textOf(cells.stock));
  const parents = new Map<string, Listing>();
  const sharers = new Map<string, Listing[]>();
  for (const listing of listings) {
    if (/^hidden$/i.test(at(listing, 'visibility'))) listing.cells.active = 'no';
    if (isParent(listing)) parents.set(`id:${at(listing, 'id')}`, listing).set(textOf(listing.cells.sku), listing);
    if (!sharesStock(listing)) continue;
    if (!sharers.has(at(listing, 'parent'))) sharers.set(at(listing, 'parent'), []);
    sharers.get(at(listing, 'parent'))!.push(listing);
  }
  parents.delete('');

  // Each variation becomes a product of its own, so giving each the whole count would sell the same goods twice.
  for (const [name, variations] of sharers) {
    const parent = parents.get(name);
    const count = Math.floor(Number(readNumber(parent?.cells.stock ?? '', '.')));
    if (parent && count > 0) note('warnings', parent, 'sharedStock');
    for (const [index, { cells }] of variations.entries()) {
      cells.stock = Number.isNaN(count) ? '' : Math.max(0, Math.ceil((count - index) / variations.length));
    }
  }

  return (listing) => {
    if (isParent(listing)) return 'parent';
    if (/^external\b/i.test(at(listing, 'type'))) return 'notGoods';
    const parent = parents.get(at(listing, 'parent'));
    if (parent) inherit(listing, parent);
    // The attributes of a simple product only describe it.
    const isVariation = parent !== undefined || /^variation\b/i.test(at(listing, 'type'));
    listing.cells.variant = isVariation ? textOf(listing.cells.variant).replaceAll('\\,', ',') : '';
    if (!isBlank(listing.cells.salePrice)) keepSaleToItsDates(listing, file);
    return undefined;
  };
}

function keepSaleToItsDates(listing: Listing, { at, note, today }: Export): void {
  // A spreadsheet may save them as "31.01.2030". With dots the day comes first, but with slashes it may not.
  const dates = [at(listing, 'saleFrom'), at(listing, 'saleUntil')].map((date) =>
    date.replace(/^(\d\d)\.(\d\d)\.(\d{4})/, '$3-$2-$1'),
  );
  const unreadable = dates.find((date) => date && !/^\d{4}-\d\d-\d\d/.test(date));
  const [from, until] = dates.map((date) => date.slice(0, today.length));
  if (unreadable) note('refused', listing, 'notDate', { value: quote(unreadable) });
  else if ((from && today < from) || (until && today > until)) listing.cells.salePrice = '';
  else if (until) note('warnings', listing, 'saleEnds', { date: until });
}

function squareRule({ at, platform }: Export): RowRule {
  return (listing) => {
    const { cells, row } = listing;
    if (at(listing, 'localPrice')) cells.costPrice = at(listing, 'localPrice');
    if (/^variable$/i.test(textOf(cells.costPrice))) return 'pricedAtTill';
    // An item without variations has a single one of this name.
    if (/^regular$/i.test(textOf(cells.variant))) cells.variant = '';
    // Square may follow a category's name with its token.
    cells.category &&= textOf(cells.category).replace(/ \([A-Z\d]{24}\)$/, '');
    // "Unit and Precision" follows the unit with the decimals that the till weighs to.
    cells.unit &&= textOf(cells.unit).replace(/^(\p{L}+)[\s,(]+[\d.]+\)?$/u, '$1');
    const taxes = platform.taxes.filter(({ column }) => yesOrNo(row.cells[column]));
    if (taxes.length > 0) cells.vatRate = taxes.reduce((sum, { rate }) => sum + rate, 0);
    return undefined;
  };
}

function openFoodNetworkRule({ at }: Export): RowRule {
  return (listing) => {
    if (yesOrNo(at(listing, 'onDemand'))) leaveUncounted(listing);
    return undefined;
  };
}

/** Categories are listed from the widest to the narrowest, some behind their language, as in "fr:Biscuits". */
function openFoodFactsRule(): RowRule {
  return ({ cells }) => {
    cells.category &&= textOf(cells.category)
      .split(',')
      .at(-1)!
      .replace(/^ ?[a-z]{2}:/, '');
    cells.brand &&= textOf(cells.brand).split(',')[0]!;
    return undefined;
  };
}

function inherit({ cells }: Listing, parent: Listing): void {
  for (const field of INHERITED) if (isBlank(cells[field])) cells[field] = parent.cells[field];
  // A variant is on sale only if its product is.
  if (!isBlank(parent.cells.active) && !yesOrNo(parent.cells.active)) cells.active = parent.cells.active;
}

/** A platform writes 0 for goods that it sells without counting them, which does not mean sold out. */
function leaveUncounted({ cells }: Listing): void {
  if (!/^[1-9]/.test(textOf(cells.stock))) cells.stock = '';
}

/** "Food > Dairy" is "Dairy". WooCommerce and Square list several paths with commas, and a name's own comma is "\,". */
function narrowestCategory(paths: string, platform: PlatformName): string {
  const isList = platform === 'WooCommerce' || platform === 'Square';
  const path = isList ? paths.split(/(?<!\\),/)[0]!.replaceAll('\\,', ',') : paths;
  return path.split(/>|&gt;/).at(-1)!;
}
