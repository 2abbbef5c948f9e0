// The lines of an order that is being picked, and the taps and scans that tick them.
import { groupBy } from '../../../../../core/rules/group-by';
import type { OrderLine } from '../../../../../core/contract/orders';
import type { PickList, ShelfPlace, StaffOrder, TickedLine } from '../../../../../core/contract/staff-orders';
import { isAllShort } from '../../../../../core/rules/picking';
import { lookUpProducts } from '../../../../modules/catalogue/product-lists';
import { Refusal } from '../../../../refusal';
import { type Html, type HtmlPart, html } from '../../../../text/html';
import { askFirst, button, cameraButton, form } from '../../forms';
import type { Outcome, Visit } from '../../page';
import type { Typed } from '../../typed';
import { lineChanges, orderParams, orderUrl } from './order-parts';

export const readPickList = (visit: Visit): Promise<PickList> =>
  visit.call('GET /staff/orders/:id/pick-list', { params: orderParams(visit) });

const lineUrl = (orderId: string, productId: string): string => orderUrl(orderId, `/lines/${productId}`);

/** What tells a product from others of nearly the same name. */
export function productDetails({ brand, unit, sku }: Pick<ShelfPlace, 'brand' | 'sku'> & { unit: string }): Html {
  return html`<bdi class="hint">${[brand, unit, sku].filter(Boolean).join(' · ')}</bdi>`;
}

/** A plain tick would skip a weight, or wipe out a short, so such a line opens its own page. */
const needsDetails = ({ packGrams, pickedQty, qty }: OrderLine): boolean =>
  packGrams !== null || (pickedQty ?? qty) < qty;

function lineRow(visit: Visit, orderId: string, line: PickList['lines'][number]): Html {
  const { t } = visit;
  const { productId, name, qty, pickedQty } = line;
  const isTicked = pickedQty !== null;
  const url = lineUrl(orderId, productId);
  const content = html`<strong class="${qty > 1 && 'several'}">${qty} ×</strong>
    <span
      ><bdi>${name}</bdi> ${productDetails(line)} ${lineChanges(visit, line)}
      ${!isTicked && line.packGrams && html`<span class="change">${t('desk:picking.toWeigh')}</span>`}</span
    >`;
  const target = needsDetails(line)
    ? html`<a class="pick" href="${url}">${content}</a>`
    : html`<button class="pick" name="line" value="${productId}:${!isTicked && qty}" aria-pressed="${String(isTicked)}">
        ${content}
      </button>`;
  return html`<li id="line-${productId}" class="${isTicked && (pickedQty < qty ? 'short' : 'ticked')}">
    ${target}
    <a class="link no-print" href="${url}" aria-label="${t('desk:picking.shortOf', { name })}"
      >${t('desk:picking.short')}</a
    >
  </li>`;
}

export function pickLines(visit: Visit, { id, version, lines }: PickList): Html {
  return form(visit, { name: 'tick', hidden: { version: String(version) }, class: 'card in-place' }, () =>
    [...groupBy(lines, ({ category }) => category)].map(
      ([category, group]) =>
        html`<h2>${category}</h2>
          <ul class="pick-lines">
            ${group.map((line) => lineRow(visit, id, line))}
          </ul>`,
    ),
  );
}

export function scanForm(visit: Visit): Html {
  const { t } = visit;
  return form(visit, { name: 'scan', class: 'card in-place one-line no-print' }, ({ input }) => [
    input('code', t('desk:picking.scan'), { attributes: html`data-scanner data-may-leave autocapitalize="none"` }),
    cameraButton(visit),
    button(t('desk:picking.tick'), { look: 'quiet' }),
  ]);
}

/** Ends the pick. It asks first only if some lines have no tick. */
export function readyForm(visit: Visit, { mode, version, lines }: StaffOrder): HtmlPart {
  const { t } = visit;
  if (isAllShort(lines)) return html`<p class="notice">${t('desk:picking.allShort')}</p>`;
  const unticked = lines.filter(({ pickedQty }) => pickedQty === null).length;
  const label = t(`desk:picking.finish.${mode}`);
  const hidden = { status: mode === 'pickup' ? 'ReadyForPickup' : 'OutForDelivery', version: String(version) };
  return form(visit, { name: 'move', hidden }, () => [
    html`<p class="hint">${t('desk:picking.progress', { done: lines.length - unticked, all: lines.length })}</p>`,
    unticked === 0
      ? button(label)
      : askFirst(label, t('desk:picking.unticked', { count: unticked }), button(t('desk:picking.confirm')), {
          isNext: true,
        }),
  ]);
}

export async function saveTick(visit: Visit, version: number, line: TickedLine): Promise<Outcome> {
  const { id } = await visit.call('POST /staff/orders/:id/ticks', {
    params: orderParams(visit),
    body: { version, lines: [line] },
  });
  // A script that posts the form is not told the fragment, so the query names the line too.
  return { goTo: orderUrl(id, `?at=line-${line.productId}#line-${line.productId}`) };
}

export function tickByTap(visit: Visit, typed: Typed): Promise<Outcome> {
  const [productId = '', qty] = typed.text('line').split(':');
  return saveTick(visit, typed.number('version'), { productId, qty: qty ? Number(qty) : null });
}

/** One scan ticks the whole line, however many units it has. */
export async function tickByScan(visit: Visit, typed: Typed): Promise<Outcome> {
  const code = typed.text('code').trim();
  const { id, storeId, version, lines } = await readPickList(visit);
  const bySku = lines.find(({ sku }) => sku.toLowerCase() === code.toLowerCase());
  const products = bySku ? [] : await lookUpProducts(visit.ctx.db, code, storeId);
  const byBarcode = lines.filter(({ productId }) => products.some((product) => product.id === productId));
  const line = bySku ?? byBarcode.find(({ pickedQty }) => pickedQty === null) ?? byBarcode[0];
  if (!line) throw new Refusal('code_unknown', 'No line of the order has this code', { reason: 'not_ordered' });
  if (needsDetails(line)) return { goTo: `${lineUrl(id, line.productId)}?${new URLSearchParams({ label: code })}` };
  return saveTick(visit, version, { productId: line.productId, qty: line.qty });
}
