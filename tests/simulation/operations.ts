import { randomUUID } from 'node:crypto';
import { byCard, QR, WALLET } from '../support/money';
import { CARD_NUMBERS } from './world';
import { BANK_OPERATIONS } from './bank-operations';

// Few enough of each that operations collide.
const SHOPPERS = 8;
const STORES = 2;
const RECENT_ORDERS = 2;
const MOVES = ['Confirmed', 'ReadyForPickup', 'OutForDelivery', 'Completed', 'Completed', 'Cancelled', 'PaymentFailed'];

const money = (cents) => (cents / 100).toFixed(2);
const keepNewest = (list, item, size) => list.push(item) > size && list.shift();
const funds = ({ random, shopper }) =>
  shopper.cards.length === 0 || random.chance(0.5) ? WALLET : byCard(random.pick(shopper.cards));
const payment = (turn) => (turn.random.chance(0.25) ? QR : funds(turn));

/** Like the app, refreshes an expired token and tries once more. */
async function send(shopper, route, options = {}) {
  const reply = await shopper.call(route, options);
  if (reply.status !== 401) return reply;
  await (shopper.refreshing ??= shopper
    .refresh()
    .catch(() => {})
    .finally(() => (shopper.refreshing = undefined)));
  return shopper.call(route, options);
}

/** Sometimes twice at once, as after a double tap or a lost reply. */
async function sendKeyed({ random, shopper }, route, body) {
  const key = randomUUID();
  const replies = await Promise.all(
    Array.from({ length: random.chance(0.2) ? 2 : 1 }, () => send(shopper, route, { key, body })),
  );
  return { key, replies };
}

export async function signUp({ world }) {
  // A jump of the clock can expire the code or the first token.
  const shopper = await world.shop.signUp().catch(() => undefined);
  if (!shopper) return;
  const secret = await send(shopper, 'POST /account/device-secrets', {
    body: { password: shopper.password, kind: 'biometric' },
  });
  const address = await shopper.addAddress(2.345).catch(() => undefined);
  const { reference } = (await send(shopper, 'GET /wallet/funding')).body;
  const proof = { deviceSecret: secret.body.deviceSecret };
  keepNewest(world.shoppers, Object.assign(shopper, { proof, address, reference, cards: [], orders: [] }), SHOPPERS);
}

export async function openStore({ world, random }) {
  const items = Array.from({ length: 5 }, () => ({
    costPrice: money(random.between(1, 900)),
    stock: random.between(1, 60),
    soldByWeight: random.chance(0.4),
    vatRate: random.pick([null, 0, 5.5, 21]),
  }));
  // The last product is every line's substitute, and never runs out.
  const store = await world.shop.openStore([...items, { costPrice: '3.00', stock: 1_000_000 }], { feeVatRate: 21 });
  for (const { id, stock } of store.products) world.openingStock.set(id, stock);
  keepNewest(world.stores, store, STORES);
}

async function addCard({ random, shopper }) {
  const body = { number: random.pick(CARD_NUMBERS), expMonth: 12, expYear: 2099, cvc: '737', save: random.chance(0.8) };
  const reply = await send(shopper, 'POST /cards', { body });
  if (reply.status === 201) keepNewest(shopper.cards, reply.body, 3);
}

async function removeCard({ shopper }) {
  if (shopper.cards.length > 0) await send(shopper, `DELETE /cards/${shopper.cards.shift().id}`);
}

async function topUp(turn) {
  const { world, random, shopper } = turn;
  if (shopper.cards.length === 0) return addCard(turn);
  const cents = random.between(100, 4000);
  const { key, replies } = await sendKeyed(turn, 'POST /wallet/topup', {
    amount: money(cents),
    cardId: random.pick(shopper.cards).id,
  });
  if (replies.some(({ status }) => status === 201)) world.creditedByKey.set(key, { userId: shopper.id, cents });
}

async function placeOrder(turn) {
  const { world, random, shopper, store } = turn;
  const lines = Array.from({ length: random.between(1, 3) }, () => random.pick(store.products)).map(
    ({ id, costPrice }) => ({
      productId: id,
      qty: random.between(1, 3),
      priceSnapshot: costPrice,
    }),
  );
  const basket = {
    storeId: store.id,
    mode: random.pick(['pickup', 'delivery']),
    addressId: shopper.address?.id,
    substitutes: random.chance(0.8),
    lines,
  };
  const quote = await send(shopper, 'POST /orders/quote', { body: basket });
  if (quote.status !== 200) return;
  const { key, replies } = await sendKeyed(turn, 'POST /orders', {
    ...basket,
    expectedTotal: quote.body.total,
    payment: payment(turn),
  });
  const placed = replies.filter(({ status }) => status === 201).map(({ body }) => body);
  if (placed.length === 0) return;
  world.ordersByKey.set(
    key,
    placed.map(({ id }) => id),
  );
  shopper.orders.push(placed[0]);
}

async function changePrice({ random, store }) {
  const index = random.between(0, store.products.length - 1);
  [store.products[index]] = await store.stock([{ sku: `SKU-${index}`, costPrice: money(random.between(1, 900)) }]);
}

async function payRequest(turn) {
  const { world, random, shopper, store, order } = turn;
  const body = order ? { orderId: order } : { storeId: store.id, amount: money(random.between(1, 900)) };
  const request = await world.shop.staff('POST /staff/payment-requests', { body });
  if (request.status !== 201) return;
  const pay = (payer) =>
    sendKeyed(payer, `POST /payment-requests/${request.body.reference}/pay`, {
      payment: funds(payer),
      proof: payer.shopper.proof,
    });
  await Promise.all([shopper, random.pick(world.shoppers)].map((each) => pay({ ...turn, shopper: each })));
}

async function showPayCode(turn) {
  const { world, shopper, order } = turn;
  const code = await send(shopper, `POST /orders/${order}/pay-code`, {
    body: { payment: funds(turn), proof: shopper.proof },
  });
  if (code.status === 201) await world.shop.staff('POST /staff/pay-codes/redeem', { body: { code: code.body.qr } });
}

async function pickOrder({ world, random, order }) {
  const { version, lines, storeId, mode } = (await world.shop.staff(`GET /staff/orders/${order}`)).body;
  const standIn = world.stores.find(({ id }) => id === storeId)?.products.at(-1);
  const picks = lines.map(({ productId, qty: ordered, packGrams }) => {
    const qty = random.between(0, ordered);
    const grams = packGrams && qty ? random.between(1, qty * 1200) : null;
    const substitute =
      standIn && qty < ordered && random.chance(0.4) ? { productId: standIn.id, qty: random.between(1, 2) } : null;
    return { productId, qty, grams, substitute };
  });
  await world.shop.staff(`POST /staff/orders/${order}/${random.pick(['pick', 'ticks'])}`, {
    body: { version, lines: picks },
  });
  if (random.chance(0.6))
    await world.shop.moveOrder({ id: order }, mode === 'pickup' ? 'ReadyForPickup' : 'OutForDelivery');
}

async function refundOrder({ world, random, shopper, order }) {
  const { productId } = random.pick(shopper.orders.find(({ id }) => id === order).lines);
  const what = random.chance(0.5) ? { amount: money(random.between(1, 400)) } : { lines: [{ productId, qty: 1 }] };
  const options = { key: randomUUID(), body: { reason: 'Bruised', ...what } };
  const sendOnce = () => world.shop.staff(`POST /staff/orders/${order}/refunds`, options);
  const replies = await Promise.all(Array.from({ length: random.between(1, 2) }, sendOnce));
  if (replies.some(({ status }) => status === 201))
    world.refundsByOrder.set(order, (world.refundsByOrder.get(order) ?? 0) + 1);
}

async function closeOrder({ world, random, order }) {
  const body = {
    reason: random.pick(['not_collected', 'undeliverable', 'cannot_supply']),
    refund: random.chance(0.5),
    restock: random.chance(0.5),
  };
  if ((await world.shop.staff(`POST /staff/orders/${order}/close`, { body })).status !== 200) return;
  if (!body.refund && body.reason !== 'cannot_supply') world.notRefunded.add(order);
  if (!body.restock) world.notRestocked.add(order);
}

async function deleteAccount(turn) {
  const { world, shopper } = turn;
  const tryToDelete = () => send(shopper, 'DELETE /account', { body: shopper.proof });
  let reply = await tryToDelete();
  if (reply.body?.error.code === 'active_orders') {
    for (const order of reply.body.error.orders) {
      for (const status of ['Cancelled', 'ReadyForPickup', 'OutForDelivery', 'Completed', 'PaymentFailed'])
        await world.shop.moveOrder(order, status);
    }
    reply = await tryToDelete();
  }
  if (reply.status !== 204) return;
  await signUp(turn);
  if (world.shoppers.length > 1) world.shoppers = world.shoppers.filter((each) => each !== shopper);
}

const mayHaveFailed = (order) => order.paymentState !== 'paid';
const isQr = (order) => order.paymentMethod === 'qr';

/** Aims an operation at one of the shopper's newest orders that suited it when they were placed. */
function withOrder(operation, suits = (_order) => true) {
  return (turn) => {
    const order = turn.random.pick(turn.shopper.orders.filter(suits).slice(-RECENT_ORDERS));
    return order ? operation({ ...turn, order: order.id }) : placeOrder(turn);
  };
}

const WEIGHTED = [
  ...BANK_OPERATIONS,
  [1, signUp],
  [2, deleteAccount],
  [2, openStore],
  [3, changePrice],
  [12, addCard],
  [2, removeCard],
  [24, topUp],
  [50, placeOrder],
  [6, payRequest],
  [20, withOrder(pickOrder)],
  [24, withOrder(refundOrder)],
  [8, withOrder(closeOrder)],
  [8, withOrder(payRequest, isQr)],
  [12, withOrder(showPayCode, isQr)],
  [12, withOrder(({ shopper, order }) => send(shopper, `POST /orders/${order}/cancel`))],
  [
    20,
    withOrder((turn) => sendKeyed(turn, `POST /orders/${turn.order}/pay`, { payment: payment(turn) }), mayHaveFailed),
  ],
  [36, withOrder(({ world, random, order }) => world.shop.moveOrder({ id: order }, random.pick(MOVES)))],
  [6, withOrder(({ world, order }) => world.shop.staff(`POST /staff/orders/${order}/till-payment`), isQr)],
  [6, ({ world, random }) => world.shop.advanceClock(random.pick([5, 5, 40, 40, 300, 1000]))],
].flatMap(([weight, operation]) => Array(weight).fill(operation));

export function playOne(world, random) {
  const shopper = random.pick(world.shoppers);
  return random.pick(WEIGHTED)({ world, random, shopper, store: random.pick(world.stores) });
}
