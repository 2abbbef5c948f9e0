// A store's products: the list and its search, counting, and the download.
import { Readable } from 'node:stream';
import {
  PRODUCTS_FOUND_MAX,
  type StaffProduct,
  type StaffProductInput,
} from '../../../../core/contract/staff-catalogue';
import { readGtin } from '../../../../core/rules/barcode';
import { SEARCH_MAX_LENGTH } from '../../../../core/rules/limits';
import { pagesOfListedProducts } from '../../../modules/catalogue/listed-products';
import { Refusal } from '../../../refusal';
import { type Html, type HtmlPart, html } from '../../../text/html';
import { button, type Fields, form, searchForm } from '../forms';
import type { DeskPage, Outcome, Visit } from '../page';
import { link, nextPage, table, tag } from '../parts';
import type { Typed } from '../typed';

export const PRODUCTS_PATH = '/desk/stores/:storeId/products';
export const PRODUCT_ASSETS = ['products.css', 'products.js'];
/** Saving products is open to pickers, for counts. Whoever may upload a price list may also change everything else. */
export const MANAGE_PRODUCTS = 'POST /staff/stores/:id/price-lists';

export const productsUrl = ({ param }: Visit, rest = ''): string =>
  PRODUCTS_PATH.replace(':storeId', param('storeId')) + rest;

/** The route takes a batch, so it names a problem "items.0.name". The form's field is "name". */
export async function saveProduct(
  { call, param }: Visit,
  item: StaffProductInput,
  onlyNew = false,
): Promise<StaffProduct> {
  try {
    const { items } = await call('POST /staff/stores/:id/products', {
      params: { id: param('storeId') },
      body: { items: [item], onlyNew },
    });
    return items[0]!;
  } catch (error) {
    if (!(error instanceof Refusal && error.details.fields)) throw error;
    const fields = Object.entries(error.details.fields).map(([path, problem]) => [
      path.replace('items.0.', ''),
      problem,
    ]);
    throw new Refusal(error.code, error.message, { fields: Object.fromEntries(fields) });
  }
}

export function stockField({ t }: Visit, { input }: Fields, held = 0): Html {
  return input('stock', t('desk:products.fields.stock'), {
    kind: 'number',
    hint: held > 0 && t('desk:products.heldHint', { count: held }),
    whenInvalid: t('desk:products.badCount'),
  });
}

/** A scan into the field would pass as a count if the barcode starts with zeros, so eight digits are never one. */
export const readCount = (typed: Typed): number => (/^\d{8}/.test(typed.text('stock')) ? NaN : typed.number('stock'));

export function countForm(visit: Visit, { sku, stock, held }: StaffProduct): Html {
  return form(visit, { name: 'count', values: { stock }, hidden: { sku }, class: 'card' }, (fields) => [
    stockField(visit, fields, held),
    button(visit.t('desk:products.saveCount')),
  ]);
}

export async function saveCount(visit: Visit, typed: Typed): Promise<Outcome> {
  await saveProduct(visit, { sku: typed.text('sku'), stock: readCount(typed) });
  return { notice: 'desk:products.counted' };
}

function productTable(visit: Visit, products: StaffProduct[], whenEmpty: string): Html {
  const { t, money } = visit;
  const describe = ({ id, name, brand, unit, active }: StaffProduct): HtmlPart =>
    html`${link(productsUrl(visit, `/${id}`), name)} ${!active && tag(t('desk:products.fields.withdrawn'), 'caution')}
      <div class="hint"><bdi>${[brand, unit].filter(Boolean).join(' · ')}</bdi></div>`;
  return table(
    products,
    [
      [t('desk:products.product'), describe],
      [t('desk:products.price'), ({ costPrice }) => money(costPrice)],
      [
        t('desk:products.fields.stock'),
        ({ stock, held }) => (held > 0 ? t('desk:products.stockAndHeld', { stock, held }) : String(stock)),
      ],
      [t('desk:products.fields.sku'), ({ sku }) => html`<bdi>${sku}</bdi>`],
    ],
    whenEmpty,
  );
}

export const productsPage: DeskPage = {
  path: PRODUCTS_PATH,
  needs: 'GET /staff/stores/:id/products',
  tab: 'desk:products.title',
  async show(visit) {
    const { t, query } = visit;
    const q = query.q?.trim().slice(0, SEARCH_MAX_LENGTH).toWellFormed() || undefined;
    const page = await visit.call('GET /staff/stores/:id/products', {
      params: { id: visit.param('storeId') },
      query: { q, cursor: query.cursor, limit: PRODUCTS_FOUND_MAX },
    });
    const { items } = page;
    const mayManage = visit.may(MANAGE_PRODUCTS);
    const isUnknownBarcode = q && items.length === 0 && 'gtins' in readGtin(q);
    const action = (path: string, label: string): Html =>
      html`<a class="button quiet" href="${productsUrl(visit, path)}">${label}</a>`;
    const body = [
      searchForm(visit, t('desk:products.find')),
      !q &&
        html`<p class="actions">
          ${mayManage && [action('/new', t('desk:products.add')), action('/upload', t('desk:priceLists.title'))]}
          ${items.length > 0 && action('/export', t('desk:products.download'))}
        </p>`,
      productTable(visit, items, t(q ? 'desk:products.noMatch' : 'desk:products.empty')),
      q && items.length === 1 && countForm(visit, items[0]!),
      q && items.length === PRODUCTS_FOUND_MAX && html`<p class="muted">${t('desk:products.narrow')}</p>`,
      isUnknownBarcode &&
        mayManage &&
        action(`/new?${new URLSearchParams({ barcode: q })}`, t('desk:products.addScanned')),
      nextPage(visit, page),
    ];
    return { title: t('desk:products.title'), body, assets: PRODUCT_ASSETS };
  },
  forms: { count: saveCount },
};

export const catalogueDownloadPage: DeskPage = {
  path: `${PRODUCTS_PATH}/export`,
  needs: 'GET /staff/stores/:id/products',
  async show({ ctx, store }) {
    const { writeCatalogue } = await import('../../../formats/price-lists/write-catalogue');
    return {
      fileName: `products-${ctx.clock.now().toISOString().slice(0, 10)}.csv`,
      type: 'text/csv; charset=utf-8',
      content: Readable.from(writeCatalogue(pagesOfListedProducts(ctx.db, store!.id))),
    };
  },
};
