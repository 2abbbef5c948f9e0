// Judges raw rows by the rules as the documents state them. It shares no code with the server.

const NEXT = {
  Processing: ['Confirmed', 'Cancelled', 'PaymentFailed'],
  Confirmed: ['OutForDelivery', 'ReadyForPickup'],
  OutForDelivery: ['Completed', 'PaymentFailed'],
  ReadyForPickup: ['Completed', 'PaymentFailed'],
};

const sum = (rows, amountOf = (row) => row.amount_cents) => rows.reduce((total, row) => total + amountOf(row), 0);

function lookUpBy(rows, column) {
  const groups = new Map();
  for (const row of rows.toSorted((one, other) => one.position - other.position)) {
    if (!groups.has(row[column])) groups.set(row[column], []);
    groups.get(row[column]).push(row);
  }
  return (value) => groups.get(value) ?? [];
}

function* checkWallets(tables, world) {
  const entriesOf = lookUpBy(tables.wallet_entries, 'user_id');
  for (const { id, deleted_at } of tables.profiles) {
    let balance = 0;
    for (const entry of entriesOf(id)) {
      balance += entry.amount_cents;
      if (balance < 0 || balance !== entry.balance_cents)
        yield `entry ${entry.id} is not the sum so far, or is negative`;
    }
    if (deleted_at && balance !== 0) yield `deleted shopper ${id} has a balance`;
  }
  const unclaimed = new Set(tables.wallet_entries.filter(({ type }) => type === 'topup'));
  for (const [key, { userId, cents }] of world.creditedByKey) {
    const entry = entriesOf(userId).find((each) => each.amount_cents === cents && unclaimed.has(each));
    if (!unclaimed.delete(entry)) yield `acknowledged top-up ${key} is missing`;
  }
}

function* checkCredits(tables, world) {
  const cents = ({ amount }) => Math.round(amount * 100);
  const given = (source) => tables.wallet_credits.filter((credit) => credit.source === source && !credit.undoes);
  if (sum(given('till')) !== sum(world.tillCredits, cents))
    yield 'the till credits are not those that were acknowledged';

  const imported = world.transfers.filter((transfer) => transfer.imported);
  const counted = tables.bank_entries.filter(({ state }) => state !== 'set_aside');
  if (sum(counted) !== sum(imported, cents)) yield 'a transfer was lost, or counted twice';
  const [sentBy, creditsOf] = [lookUpBy(imported, 'userId'), lookUpBy(given('bank'), 'user_id')];
  for (const { id, deleted_at } of tables.profiles) {
    const missing =
      sum(
        sentBy(id).filter(({ text }) => text.includes('RF')),
        cents,
      ) - sum(creditsOf(id));
    if (deleted_at ? missing < 0 : missing !== 0) yield `shopper ${id} lacks ${missing} cents of their transfers`;
  }
}

const wasPacked = (events) => events.some(({ status }) => NEXT.Confirmed.includes(status));

function* checkStock(tables, world) {
  const [linesOf, eventsOf] = [tables.order_lines, tables.order_events].map((rows) => lookUpBy(rows, 'order_id'));
  const [held, gone] = [[], []];
  for (const { id, current, status } of tables.orders) {
    const packed = wasPacked(eventsOf(id));
    if (!current && status !== 'Completed' && !(packed && world.notRestocked.has(id))) continue;
    for (const { product_id: productId, qty, picked_qty, substitute } of linesOf(id)) {
      (packed ? gone : held).push(
        { productId, qty: packed ? (picked_qty ?? qty) : qty },
        ...(substitute ? [substitute] : []),
      );
    }
  }
  const [heldOf, goneOf] = [held, gone].map((rows) => lookUpBy(rows, 'productId'));
  const units = (rows) => sum(rows, (row) => row.qty);
  for (const { id, stock, held } of tables.products) {
    if (stock + units(goneOf(id)) !== world.openingStock.get(id)) yield `stock of ${id} is not conserved`;
    if (held > stock || held !== units(heldOf(id))) yield `${id} has ${held} held, of ${stock}`;
  }
}

/** Every pack is 1 kg. */
function finalCents({ qty, picked_qty, grams, substitute, unit_price_cents: price }) {
  const picked = picked_qty ?? qty;
  const own = grams ? Math.floor((price * grams + 500) / 1000) : price * picked;
  const other = substitute ? Math.min(substitute.unitPriceCents * substitute.qty, price * (qty - picked)) : 0;
  return Math.min(own + other, price * qty);
}

function isLegalPath(statuses, mode) {
  if (statuses[0] !== 'Processing' || statuses.includes(mode === 'pickup' ? 'OutForDelivery' : 'ReadyForPickup'))
    return false;
  return statuses.slice(1).every((to, index) => {
    const from = statuses[index];
    return from === 'PaymentFailed' ? to === statuses[index - 1] : NEXT[from]?.includes(to);
  });
}

function* checkOrders(tables, world) {
  const eventsOf = lookUpBy(tables.order_events, 'order_id');
  const entriesOf = lookUpBy(tables.wallet_entries, 'order_id');
  const paymentsOf = lookUpBy(
    tables.payments.filter(({ status }) => status === 'succeeded'),
    'order_id',
  );
  const refundsOf = lookUpBy(tables.refunds, 'payment_id');
  const salesOf = lookUpBy(tables.sales_entries, 'order_id');
  const linesOf = lookUpBy(tables.order_lines, 'order_id');
  const deleted = new Set(tables.profiles.filter((profile) => profile.deleted_at).map(({ id }) => id));

  for (const order of tables.orders) {
    const { id, status, total_cents: total } = order;
    const linesCents = sum(linesOf(id), (line) => line.unit_price_cents * line.qty);
    // Every address is 2.345 km away, so the fee is 2.00 + 1.1725, rounded.
    if (total !== linesCents + (order.mode === 'delivery' ? 317 : 0)) yield `order ${id} does not add up`;

    const statuses = eventsOf(id).map((event) => event.status);
    if (!isLegalPath(statuses, order.mode) || statuses.at(-1) !== status)
      yield `order ${id} went ${statuses} and is ${status}`;
    if (order.current && (status === 'PaymentFailed' || deleted.has(order.user_id))) yield `order ${id} is still open`;

    const [paid, ...again] = paymentsOf(id);
    const refunds = paid ? refundsOf(paid.id) : [];
    const byStaff = refunds.filter(({ cause }) => cause === 'staff');
    const kept = (paid?.amount_cents ?? 0) - sum(refunds);
    const gotNothing = linesOf(id).every((line) => line.picked_qty === 0 && !line.substitute);
    const finalTotal = gotNothing ? 0 : sum(linesOf(id), finalCents) + total - linesCents;
    const isSettled = !order.current || wasPacked(eventsOf(id));
    const keepsMoney = status === 'Completed' || (paid && (order.current || world.notRefunded.has(id)));
    const rightful = !keepsMoney ? 0 : isSettled ? finalTotal - sum(byStaff) : paid.amount_cents;
    if (again.length > 0 || paid?.amount_cents > total) yield `order ${id} was paid twice, or too much`;
    if (kept < 0 || kept !== rightful) yield `order ${id} keeps ${kept} cents, and should keep ${rightful}`;
    const atTill = deleted.has(order.user_id) ? sum(refunds.filter(({ method }) => method === 'till')) : 0;
    if (sum(entriesOf(id)) + (paid?.method === 'wallet' ? kept + atTill : 0) !== 0)
      yield `order ${id} and its wallet disagree`;
    if (byStaff.length !== (world.refundsByOrder.get(id) ?? 0))
      yield `order ${id} has other refunds than were acknowledged`;
    if (!order.current && sum(salesOf(id), (entry) => entry.gross_cents) !== kept) yield `order ${id} is misreported`;
  }

  const stored = new Set(tables.orders.map(({ id }) => id));
  for (const [key, ids] of world.ordersByKey)
    if (new Set(ids).size !== 1 || !stored.has(ids[0])) yield `key ${key} gave orders ${ids}`;
  if (stored.size !== world.ordersByKey.size)
    yield `${stored.size} orders are stored and ${world.ordersByKey.size} were acknowledged`;
}

function* checkProcessor(tables) {
  const moved = tables.test_processor_movements.filter(({ status }) => status === 'succeeded');
  const list = (rows, key) => String(rows.map((row) => `${row[key]} ${row.amount_cents}`).sort());
  const [charged, refunded] = ['charge', 'refund'].map((kind) => moved.filter((movement) => movement.kind === kind));
  const succeeded = tables.payments.filter(({ method, status }) => method === 'card' && status.startsWith('succeeded'));
  const toCards = tables.refunds.filter((refund) => succeeded.some(({ id }) => id === refund.payment_id));
  if (list(charged, 'key') !== list(succeeded, 'id')) yield "the processor's charges are not those in the books";
  if (
    list(refunded, 'key') !==
    list(
      toCards.filter((refund) => refund.paid_at),
      'id',
    )
  )
    yield "the processor's refunds are not those in the books";

  const owed = toCards.filter((refund) => !refund.paid_at);
  const triesOf = lookUpBy(tables.test_processor_movements, 'key');
  for (const { id } of owed)
    if (triesOf(id)[0]?.behaviour !== 'refundNeverArrives') yield `refund ${id} was never paid`;
  for (const { id, status: state } of tables.payments)
    if (['sending', 'unknown', 'needs_action'].includes(state)) yield `charge ${id} was never settled`;

  const givenBack = new Set(toCards.map((refund) => refund.payment_id));
  const refundsOf = lookUpBy(tables.refunds, 'payment_id');
  const sold =
    sum(
      tables.payments.filter(({ order_id, method, status }) => order_id && method !== 'till' && status === 'succeeded'),
      (payment) => payment.amount_cents - sum(refundsOf(payment.id).filter(({ method }) => method !== 'till')),
    ) +
    sum(succeeded.filter(({ id, purpose }) => purpose === 'store_request' && !givenBack.has(id))) -
    sum(tables.wallet_entries.filter((entry) => entry.type === 'payment' && !entry.order_id));
  for (const late of succeeded.filter(({ status }) => status === 'succeeded_late'))
    if (sum(refundsOf(late.id)) !== late.amount_cents) yield `late charge ${late.id} was not refunded`;

  const taken = sum(charged) - sum(refunded) + sum(tables.wallet_credits);
  const booked = sum(tables.wallet_entries) + sold + sum(owed) + sum(tables.manual_payouts);
  if (taken !== booked)
    yield `the processor, the bank and the tills hold ${taken} cents, and wallets, sales and refunds come to ${booked}`;
}

/** Every broken rule, once all that was pending has had time to settle. */
export function findViolations(tables, world) {
  return [checkWallets, checkCredits, checkStock, checkOrders, checkProcessor].flatMap((check) => [
    ...check(tables, world),
  ]);
}
