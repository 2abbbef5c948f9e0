// One product: adding it, changing it, its pictures, and taking it off sale.
import type { StaffProduct } from '../../../../core/contract/staff-catalogue';
import { readGtin } from '../../../../core/rules/barcode';
import { PICTURE_MAX_MEGABYTES, PRODUCT_MAX_PICTURES } from '../../../../core/rules/limits';
import { skuFromName } from '../../../formats/price-lists/name-key';
import { shortestForm } from '../../../formats/price-lists/read-codes';
import { isHundredfold } from '../../../formats/price-lists/report';
import { listCategories } from '../../../modules/catalogue/categories';
import { thumbnailOf } from '../../../modules/catalogue/picture-url';
import { invalid } from '../../../refusal';
import { type Html, html } from '../../../text/html';
import { askFirst, button, form } from '../forms';
import type { DeskPage, Outcome, Visit } from '../page';
import { card, facts, tag } from '../parts';
import { productForm, readProductForm } from './product-form';
import {
  countForm,
  MANAGE_PRODUCTS,
  PRODUCT_ASSETS,
  PRODUCTS_PATH,
  productsUrl,
  saveCount,
  saveProduct,
} from './products';

function readProduct({ call, param }: Visit): Promise<StaffProduct> {
  return call('GET /staff/stores/:id/products/:productId', {
    params: { id: param('storeId'), productId: param('id') },
  });
}

async function categoryNames({ ctx, store }: Visit): Promise<string[]> {
  return (await listCategories(ctx.db, store!.id)).map(({ name }) => name);
}

export const newProductPage: DeskPage = {
  path: `${PRODUCTS_PATH}/new`,
  needs: MANAGE_PRODUCTS,
  show: async (visit) => ({
    title: visit.t('desk:products.add'),
    body: productForm(visit, await categoryNames(visit)),
    assets: PRODUCT_ASSETS,
  }),
  forms: {
    async save(visit, typed) {
      const fields = readProductForm(typed, { isNew: true });
      const { barcode } = fields;
      // The SKU that a price list without SKUs would give it, so that such a list later updates this product.
      const sku =
        typed.optional('sku') ??
        (barcode && 'gtins' in readGtin(barcode) ? shortestForm(barcode) : skuFromName(fields));
      const stock = typed.optional('stock') === null ? 0 : typed.number('stock');
      const { id } = await saveProduct(visit, { ...fields, sku, stock }, true);
      return { goTo: productsUrl(visit, `/${id}`), notice: 'desk:products.added' };
    },
  },
};

function picturesCard(visit: Visit, { imageUrls }: StaffProduct): Html {
  const { t } = visit;
  const pictures = imageUrls.map((url, index) =>
    form(visit, { name: 'removePicture', hidden: { url } }, () => [
      html`<img
        src="${thumbnailOf(url)}"
        alt="${t('desk:products.pictureNumber', { number: index + 1 })}"
        width="120"
        height="120"
      />`,
      askFirst(
        t('desk:products.remove'),
        t('desk:products.removeQuestion'),
        button(t('desk:products.removeYes'), { look: 'danger' }),
      ),
    ]),
  );
  const adding = form(visit, { name: 'addPicture', hasFile: true }, ({ file }) => [
    file(t('desk:products.newPicture'), {
      whenInvalid: t('desk:products.badPicture', { limit: PICTURE_MAX_MEGABYTES }),
      attributes: html`accept="image/jpeg,image/png,image/webp,image/avif,image/gif"`,
    }),
    button(t('desk:products.addPicture'), { look: 'quiet' }),
  ]);
  return card(t('desk:products.pictures'), [
    pictures.length > 0 && html`<div class="pictures">${pictures}</div>`,
    imageUrls.length < PRODUCT_MAX_PICTURES && adding,
  ]);
}

function saleForm(visit: Visit, { active }: StaffProduct): Html {
  const { t } = visit;
  return active
    ? form(visit, { name: 'withdraw' }, () =>
        askFirst(
          t('desk:products.withdraw'),
          t('desk:products.withdrawQuestion'),
          button(t('desk:products.withdrawYes'), { look: 'danger' }),
        ),
      )
    : form(visit, { name: 'putOnSale' }, () => button(t('desk:products.putOnSale'), { look: 'quiet' }));
}

async function setOnSale(visit: Visit, active: boolean): Promise<Outcome> {
  await saveProduct(visit, { sku: (await readProduct(visit)).sku, active });
  return { notice: active ? 'desk:products.nowOnSale' : 'desk:products.nowWithdrawn' };
}

export const productPage: DeskPage = {
  path: `${PRODUCTS_PATH}/:id`,
  needs: 'GET /staff/stores/:id/products/:productId',
  uploadMegabytes: PICTURE_MAX_MEGABYTES,
  async show(visit) {
    const { t } = visit;
    const product = await readProduct(visit);
    const summary = facts([
      [t('desk:products.price'), visit.money(product.costPrice)],
      [t('desk:products.fields.unit'), product.unit && html`<bdi>${product.unit}</bdi>`],
      [t('desk:products.fields.sku'), html`<bdi>${product.sku}</bdi>`],
    ]);
    const body = [
      !product.active && tag(t('desk:products.fields.withdrawn'), 'caution'),
      html`<div class="card">${summary}</div>`,
      visit.may(MANAGE_PRODUCTS)
        ? [
            productForm(visit, await categoryNames(visit), product),
            picturesCard(visit, product),
            saleForm(visit, product),
          ]
        : countForm(visit, product),
    ];
    return { title: product.name, body, assets: PRODUCT_ASSETS };
  },
  forms: {
    count: saveCount,
    async save(visit, typed) {
      const { sku, costPrice: from } = await readProduct(visit);
      const fields = readProductForm(typed);
      if (fields.costPrice && isHundredfold({ from, to: fields.costPrice }) && !typed.checked('yes'))
        throw invalid({ yes: 'invalid' });
      await saveProduct(visit, { ...fields, sku });
      return { notice: 'desk:frame.saved' };
    },
    async addPicture(visit, typed) {
      const { url } = await visit.call('POST /staff/pictures', { body: { base64: typed.text('base64') } });
      const { sku, imageUrls } = await readProduct(visit);
      await saveProduct(visit, { sku, imageUrls: [...new Set([...imageUrls, url])] });
      return { notice: 'desk:products.pictureAdded' };
    },
    async removePicture(visit, typed) {
      const { sku, imageUrls } = await readProduct(visit);
      await saveProduct(visit, { sku, imageUrls: imageUrls.filter((url) => url !== typed.text('url')) });
      return { notice: 'desk:frame.saved' };
    },
    withdraw: (visit) => setOnSale(visit, false),
    putOnSale: (visit) => setOnSale(visit, true),
  },
};
