// Uploading a price list, checking its preview, and applying it.
import {
  PRICE_LIST_MAX_MEGABYTES,
  type PriceListReport,
  type PriceListUpload,
} from '../../../../core/contract/staff-price-lists';
import { found } from '../../../refusal';
import { type HtmlPart, html } from '../../../text/html';
import { button, form } from '../forms';
import type { DeskPage, Visit } from '../page';
import { link } from '../parts';
import { choicesForm, readChoices } from './price-list-choices';
import { countsCard, reasonText, reportView } from './price-list-report';
import { PRODUCT_ASSETS, PRODUCTS_PATH, productsUrl } from './products';

export const uploadPage: DeskPage = {
  path: `${PRODUCTS_PATH}/upload`,
  needs: 'POST /staff/stores/:id/price-lists',
  uploadMegabytes: PRICE_LIST_MAX_MEGABYTES,
  show(visit) {
    const { t } = visit;
    const body = form(visit, { name: 'upload', hasFile: true, class: 'card' }, ({ file }) => [
      html`<p>${t('desk:priceLists.intro')}</p>`,
      file(t('desk:priceLists.file'), {
        hint: t('desk:priceLists.fileHint'),
        whenInvalid: t('desk:priceLists.badFile', { limit: PRICE_LIST_MAX_MEGABYTES }),
      }),
      button(t('desk:priceLists.showPreview')),
    ]);
    return { title: t('desk:priceLists.title'), body, assets: PRODUCT_ASSETS };
  },
  forms: {
    async upload(visit, { text }) {
      const { id } = await visit.call('POST /staff/stores/:id/price-lists', {
        params: { id: visit.param('storeId') },
        body: { fileName: text('fileName'), base64: text('base64') },
      });
      return { goTo: productsUrl(visit, `/upload/${id}`) };
    },
  },
};

function applyForm(
  visit: Visit,
  previewId: string,
  { added, changed, unchanged, refused, hundredfold, otherCurrency }: PriceListReport,
): HtmlPart {
  const { t } = visit;
  if (added + changed + unchanged === 0) return html`<p class="notice error">${t('desk:priceLists.noProducts')}</p>`;
  const whenInvalid = t('desk:priceLists.tickFirst');
  const doubts = [
    otherCurrency && t('desk:priceLists.otherCurrency'),
    hundredfold > 0 && t('desk:priceLists.hundredfold', { count: hundredfold }),
  ].filter(Boolean);
  const asksFirst = refused.count + doubts.length > 0;
  return form(visit, { name: 'apply', hidden: { previewId }, class: asksFirst ? 'card' : 'pinned' }, ({ group }) => [
    refused.count > 0 &&
      group(
        'checkbox',
        'skipBadRows',
        t('desk:priceLists.badRows', { count: refused.count }),
        [['on', t('desk:priceLists.skipBadRows')]],
        { whenInvalid },
      ),
    doubts.length > 0 &&
      group('checkbox', 'yes', doubts.join(' '), [['on', t('desk:priceLists.pricesAreRight')]], { whenInvalid }),
    button(t('desk:priceLists.apply')),
  ]);
}

function previewView(visit: Visit, upload: PriceListUpload): HtmlPart {
  const { problem, report } = upload.preview;
  return [
    html`<p>
      ${visit.t('desk:priceLists.nothingYet')}
      ${link(productsUrl(visit, '/upload'), visit.t('desk:priceLists.otherFile'))}
    </p>`,
    problem && html`<p class="notice error" role="alert">${reasonText(visit, problem)}</p>`,
    report && reportView(visit, report),
    choicesForm(visit, upload),
    report && applyForm(visit, upload.previewId, report),
  ];
}

function progressView(visit: Visit, upload: PriceListUpload): HtmlPart {
  const { t } = visit;
  const { state, saved, total, preview } = upload;
  if (state === 'failed') {
    return [
      html`<p class="notice error" role="alert">${t('desk:priceLists.failed', { saved, total })}</p>`,
      choicesForm(visit, upload),
    ];
  }
  if (state === 'applying') {
    return html`<div class="card" data-reloads>
      <label for="progress">${t('desk:priceLists.progress', { saved, total })}</label>
      <progress id="progress" value="${saved}" max="${total}"></progress>
      <p class="muted">${t('desk:priceLists.mayLeave')}</p>
    </div>`;
  }
  return [
    html`<p class="notice good" role="status">${t('desk:priceLists.applied')}</p>`,
    countsCard(visit, preview.report!),
    html`<a class="button" href="${productsUrl(visit)}">${t('desk:priceLists.toProducts')}</a>`,
  ];
}

export const priceListPage: DeskPage = {
  path: `${PRODUCTS_PATH}/upload/:id`,
  needs: 'GET /staff/price-lists/:id',
  async show(visit) {
    const upload = await visit.call('GET /staff/price-lists/:id', { params: { id: visit.param('id') } });
    // The page is headed by the store in its path, which must be the one that the list would change.
    found(upload.storeId === visit.store?.id || null, 'price list');
    const body = upload.state === 'preview' ? previewView(visit, upload) : progressView(visit, upload);
    return { title: upload.fileName, body, assets: PRODUCT_ASSETS };
  },
  forms: {
    async preview({ call, param }, typed) {
      await call('POST /staff/price-lists/:id/preview', { params: { id: param('id') }, body: readChoices(typed) });
      return {};
    },
    async apply({ call, param }, { text, checked }) {
      const body = { previewId: text('previewId'), skipBadRows: checked('skipBadRows'), yes: checked('yes') };
      await call('POST /staff/price-lists/:id/apply', { params: { id: param('id') }, body });
      return {};
    },
  },
};
