// One line of a pick: how many there were, what they weigh, and what replaces the rest.
import type { PickList } from '../../../../../core/contract/staff-orders';
import { SEARCH_MAX_LENGTH } from '../../../../../core/rules/limits';
import { formatCents, toCents } from '../../../../../core/rules/money';
import { allergenObjection } from '../../../../../core/rules/picking';
import { weightsOnLabels } from '../../../../../core/rules/scale-label';
import { readProducts } from '../../../../modules/catalogue/product-lists';
import { listSimilarTo } from '../../../../modules/catalogue/product-detail';
import { found } from '../../../../refusal';
import { type Html, type HtmlPart, html } from '../../../../text/html';
import { button, type Fields, form, searchForm } from '../../forms';
import type { DeskPage, Visit } from '../../page';
import { card } from '../../parts';
import { backToOrder, lineChanges, ORDER_PATH } from './order-parts';
import { productDetails, readPickList, saveTick } from './pick-list';

type Line = PickList['lines'][number];

const SUBSTITUTES_SHOWN = 8;
const QTY = 'lines.0.qty';
const GRAMS = 'lines.0.grams';
const SUBSTITUTE = 'lines.0.substitute.productId';
const SUBSTITUTE_QTY = 'lines.0.substitute.qty';

/** A label does not say whether its number is a weight or a price, so the picker taps the one that is printed on it. */
function labelCard(visit: Visit, version: number, line: Line): HtmlPart {
  const { t, money, query } = visit;
  const { packGrams, qty, pickedQty } = line;
  if (!query.label || !packGrams || (pickedQty ?? qty) < qty) return null;
  const readings = weightsOnLabels(query.label.split(','), { packGrams, qty, unitPriceCents: toCents(line.unitPrice) });
  if (readings.length === 0) return html`<p class="notice">${t('desk:picking.noWeightOnLabel')}</p>`;
  const choices = readings.map(({ grams, cents }) =>
    form(
      visit,
      { name: 'save', hidden: { version: String(version), [QTY]: String(qty), [GRAMS]: String(grams) } },
      () =>
        button(
          cents
            ? t('desk:picking.priceOnLabel', { price: money(formatCents(cents)), grams })
            : t('desk:picking.weightOnLabel', { grams }),
          { look: 'quiet' },
        ),
    ),
  );
  const nextLabel = html`<form>
    <input type="hidden" name="label" value="${query.label}" />
    <label for="label">${t('desk:picking.nextLabel')}</label>
    <input id="label" name="label" inputmode="numeric" autocomplete="off" data-scanner />
  </form>`;
  return card(t('desk:picking.whatLabelSays'), [
    html`<div class="actions field">${choices}</div>`,
    qty > 1 && nextLabel,
  ]);
}

interface Substitutes {
  choices: [id: string, label: string][];
  /** Names of products that the allergen rule forbids. */
  ruledOut: string[];
}

/** Those that were searched for, or else similar ones. One that is already chosen stays in the list. */
async function findSubstitutes({ ctx, call, money, query }: Visit, storeId: string, line: Line): Promise<Substitutes> {
  const q = query.q?.trim().slice(0, SEARCH_MAX_LENGTH);
  const ordered = found((await readProducts(ctx.db, [line.productId]))[0], 'product');
  const offered = q
    ? (await call('GET /staff/stores/:id/products', { params: { id: storeId }, query: { q } })).items
    : await listSimilarTo(ctx.db, line.productId);
  const chosen = line.substitute ? await readProducts(ctx.db, [line.substitute.productId]) : [];
  const others = offered.filter(({ id, active }) => active && id !== ordered.id && id !== chosen[0]?.id);
  const allowed = [...chosen, ...others.filter((product) => !allergenObjection(ordered, product))];
  const forbidden = q ? others.filter((product) => allergenObjection(ordered, product)) : [];
  return {
    choices: allowed
      .slice(0, SUBSTITUTES_SHOWN)
      .map(({ id, name, brand, unit, costPrice }) => [
        id,
        [name, brand, unit, money(costPrice)].filter(Boolean).join(' · '),
      ]),
    ruledOut: forbidden.slice(0, SUBSTITUTES_SHOWN).map(({ name }) => name),
  };
}

function substituteFields(
  { t, language, query }: Visit,
  { group, input }: Fields,
  { choices, ruledOut }: Substitutes,
): HtmlPart {
  const names = new Intl.ListFormat(language).format(ruledOut);
  return [
    names && html`<p class="notice">${t('desk:picking.ruledOut', { names })}</p>`,
    choices.length === 0
      ? query.q && !names && html`<p class="notice">${t('desk:picking.noSubstituteFound')}</p>`
      : [
          group('radio', SUBSTITUTE, t('desk:picking.substitute'), [['', t('desk:picking.noSubstitute')], ...choices]),
          input(SUBSTITUTE_QTY, t('desk:picking.substituteQty'), {
            kind: 'number',
            hint: t('desk:picking.substituteQtyHint'),
          }),
        ],
  ];
}

function lineForm(visit: Visit, version: number, line: Line, substitutes: Substitutes | false): Html {
  const { t, query } = visit;
  const { qty, packGrams } = line;
  const attributes = html`data-kept-by-search`;
  const values = {
    // Whoever opens a line that needs no weighing has found it short.
    [QTY]: query[QTY] ?? (line.pickedQty !== null && line.pickedQty < qty ? line.pickedQty : packGrams ? qty : 0),
    [GRAMS]: query[GRAMS] ?? line.grams,
    [SUBSTITUTE]: line.substitute?.productId ?? '',
    [SUBSTITUTE_QTY]: line.substitute?.qty,
    shelfEmpty: true,
  };
  return form(
    visit,
    { name: 'save', values, hidden: { version: String(version), ordered: String(qty) }, class: 'card' },
    (fields) => [
      fields.input(QTY, t('desk:picking.qty'), {
        kind: 'number',
        whenInvalid: t('desk:picking.qtyInvalid', { most: qty }),
        attributes,
      }),
      packGrams &&
        fields.input(GRAMS, t('desk:picking.grams'), {
          kind: 'number',
          hint: t('desk:picking.gramsHint', { grams: Math.round(packGrams * qty) }),
          whenInvalid: t('desk:picking.gramsInvalid'),
          attributes,
        }),
      html`<div class="field">${fields.checkbox('shelfEmpty', t('desk:picking.shelfEmpty'))}</div>`,
      substitutes && substituteFields(visit, fields, substitutes),
      button(t('desk:frame.save')),
    ],
  );
}

/** A form that comes back to be corrected keeps its version, and so what was typed, while a colleague ticks on. */
function versionSeen({ refused }: Visit, newest: number): number {
  return (refused?.refusal.code !== 'order_changed' && refused?.typed?.number('version')) || newest;
}

export const pickLinePage: DeskPage = {
  path: `${ORDER_PATH}/lines/:productId`,
  needs: 'POST /staff/orders/:id/ticks',
  async show(visit) {
    const { t, param } = visit;
    const { number, storeId, substitutes, lines, ...order } = await readPickList(visit);
    const version = versionSeen(visit, order.version);
    const line = found(
      lines.find(({ productId }) => productId === param('productId')),
      'line',
    );
    const untick = form(visit, { name: 'untick', hidden: { version: String(version) } }, () =>
      button(t('desk:picking.untick'), { look: 'quiet' }),
    );
    const body = [
      html`<p>${t('desk:orders.number', { number })} · ${productDetails(line)} ${lineChanges(visit, line)}</p>`,
      labelCard(visit, version, line),
      substitutes
        ? searchForm(visit, t('desk:picking.findSubstitute'))
        : html`<p class="muted">${t('desk:orders.noSubstitutes')}</p>`,
      lineForm(visit, version, line, substitutes && (await findSubstitutes(visit, storeId, line))),
      html`<div class="actions">${backToOrder(visit)} ${line.pickedQty !== null && untick}</div>`,
    ];
    return { title: `${line.qty} × ${line.name}`, body };
  },
  forms: {
    save(visit, { number, optional, checked }) {
      const qty = number(QTY);
      const missing = number('ordered') - qty;
      const productId = optional(SUBSTITUTE);
      return saveTick(visit, number('version'), {
        productId: visit.param('productId'),
        qty,
        grams: optional(GRAMS) && qty !== 0 ? number(GRAMS) : null,
        substitute: productId
          ? { productId, qty: optional(SUBSTITUTE_QTY) ? number(SUBSTITUTE_QTY) : Math.max(missing || 1, 1) }
          : null,
        shelfEmpty: missing > 0 && checked('shelfEmpty'),
      });
    },
    untick: (visit, typed) =>
      saveTick(visit, typed.number('version'), { productId: visit.param('productId'), qty: null }),
  },
};
