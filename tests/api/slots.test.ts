import { expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import { basketOf, byCard, cancel, QR, reload, stockOf, testCard } from '../support/money';
import { useServer } from '../support/server';
import { ok } from '../support/shop';
import { everyDay, slotsOf } from '../support/slots';

const server = useServer();

async function openStore(changes) {
  const store = await server.openStore([{}], { timeZone: 'UTC', ...changes });
  const change = (body) => server.staff(`PATCH /staff/stores/${store.id}`, { body });
  return { store, change, apples: store.products[0] };
}
const hourly = (capacity) => ({ slots: { pickup: { minutes: 60, capacity } } });
const quote = (shopper, product, changes = {}) =>
  shopper.call('POST /orders/quote', { body: basketOf(product, changes) });

/** Moves the clock to a time of tomorrow. Gives a function that writes other times of that day, or of later ones. */
async function tomorrowAt(time) {
  const now = server.ctx.clock.now().getTime();
  const at = (clock, days = 0) =>
    `${new Date(now + (days + 1) * 86_400_000).toISOString().slice(0, 10)}T${clock}:00.000Z`;
  await server.advanceClock(Math.ceil((Date.parse(at(time)) - now) / 1000));
  return at;
}

test('unpaid orders fill a slot, the third is refused before paying, and one that names no slot gets the next', async () => {
  const at = await tomorrowAt('09:00');
  const { store, apples } = await openStore(hourly(2));
  const [ann, bo] = await Promise.all([server.signUp(), server.signUp({ balance: '10.00' })]);
  const slotStart = at('10:00');
  const order = await ok(ann.order(apples, { slotStart, payment: QR }));
  await ok(ann.order(apples, { slotStart: at('11:00').replace('.000Z', '+01:00'), payment: QR }));
  expect(order).toMatchObject({ slot: { start: slotStart, end: at('11:00') }, estimatedAt: slotStart });
  expect((await slotsOf(server, store)).slice(0, 2)).toMatchObject([{ start: slotStart, left: 0 }, { left: 2 }]);
  expect(await slotsOf(server, store, 'delivery')).toEqual([]);

  expect(outcome(await quote(bo, apples, { slotStart }))).toBe('409 slot_full');
  expect(outcome(await bo.order(apples, { slotStart }))).toBe('409 slot_full');
  expect(outcome(await bo.order(apples, { expectedAt: slotStart }))).toBe('409 quote_changed');
  expect([await bo.balance(), await stockOf(server, apples)]).toEqual(['10.00', 48]);
  expect((await ok(bo.order(apples))).slot.start).toBe(at('11:00'));
});

test('cancelling and closing give a place back, and completing or a failed payment does not', async () => {
  await tomorrowAt('09:00');
  const { store, apples } = await openStore(hourly(4));
  const ann = await server.signUp({ balance: '20.00' });
  const [cancelled, closed, completed] = await Promise.all([1, 2, 3].map(() => ok(ann.order(apples))));
  await ok(ann.order(apples, { payment: byCard(await testCard(ann, 'declines')) }));
  expect((await slotsOf(server, store))[0].left).toBe(0);

  await ok(cancel(ann, cancelled));
  await ok(server.moveOrder(closed, 'Confirmed'));
  const body = { reason: 'cannot_supply', refund: true, restock: true };
  await ok(server.staff(`POST /staff/orders/${closed.id}/close`, { body }));
  for (const status of ['Confirmed', 'ReadyForPickup', 'Completed']) await ok(server.moveOrder(completed, status));
  expect((await slotsOf(server, store))[0].left).toBe(2);
});

test("a minute after a slot's cut-off nothing is charged, but a repeat of an earlier order still gets its reply", async () => {
  const at = await tomorrowAt('16:58');
  const { apples } = await openStore({ ...hourly(5), prepMinutes: 60 });
  const ann = await server.signUp({ balance: '10.00' });
  const inTime = { slotStart: at('18:00'), key: crypto.randomUUID() };
  const order = await ok(ann.order(apples, inTime));
  await server.advanceClock(180);

  expect(outcome(await ann.order(apples, { slotStart: at('18:00') }))).toBe('409 slot_full');
  expect((await ok(ann.order(apples, inTime))).id).toBe(order.id);
  expect(await ann.balance()).toBe('6.00');
});

test('only a slot that is offered can be named', async () => {
  const at = await tomorrowAt('09:00');
  const { apples, change } = await openStore({ ...hourly(5), closedDates: [at('00:00', 1).slice(0, 10)] });
  const ann = await server.signUp();
  const outcomeAt = async (slotStart) => outcome(await ann.order(apples, { slotStart, payment: QR }));
  for (const start of [at('10:30'), at('10:00', 1), at('10:00', 15)])
    expect(await outcomeAt(start)).toBe('409 slot_full');
  expect(await outcomeAt('ten')).toBe('400 invalid');
  await ok(change({ slots: null }));
  expect(await outcomeAt(at('10:00'))).toBe('409 slot_full');
});

test('new hours and capacity move no order, and old orders still count', async () => {
  const at = await tomorrowAt('09:00');
  const { store, apples, change } = await openStore(hourly(2));
  const ann = await server.signUp({ balance: '10.00' });
  await ok(ann.order(apples, { slotStart: at('10:00') }));
  const order = await ok(ann.order(apples, { slotStart: at('11:00') }));
  await ok(change({ slots: { pickup: { minutes: 120, capacity: 1, hours: everyDay(['10:00', '14:00']) } } }));

  expect((await reload(server, order)).slot).toEqual(order.slot);
  expect((await slotsOf(server, store)).slice(0, 2)).toEqual([
    { start: at('10:00'), end: at('12:00'), left: 0 },
    { start: at('12:00'), end: at('14:00'), left: 1 },
  ]);
  expect((await ok(change({ name: 'Co-op' }))).slots.pickup.minutes).toBe(120);
});

test.each([
  { slots: { pickup: { minutes: 0, capacity: 1 } } },
  { slots: { pickUp: { minutes: 60, capacity: 1 } } },
  { closedDates: ['2027-02-30'] },
])('%j is refused', async (body) => {
  expect(outcome(await (await openStore({})).change(body))).toBe('400 invalid');
});

test('without slots, an order ten minutes before closing is promised for the next opening, and asked about', async () => {
  const at = await tomorrowAt('16:50');
  const { apples } = await openStore({ openHours: everyDay(['09:00', '17:00']) });
  const ann = await server.signUp({ balance: '10.00' });
  const estimatedAt = at('09:25', 1);
  expect(await ok(quote(ann, apples))).toMatchObject({ opensAt: at('09:00', 1), estimatedAt, slot: null });
  expect(outcome(await ann.order(apples, { expectedAt: at('16:55') }))).toBe('409 quote_changed');
  expect(await ok(ann.order(apples, { expectedAt: estimatedAt }))).toMatchObject({ estimatedAt, slot: null });
});

test('a paused store can be browsed, and takes no orders until it resumes', async () => {
  const { store, apples, change } = await openStore({ paused: true });
  const ann = await server.signUp({ balance: '10.00' });
  expect((await ok(server.call(`GET /stores/${store.id}`))).paused).toBe(true);
  expect((await ok(server.call(`GET /stores/${store.id}/products`))).items).toHaveLength(1);
  expect(outcome(await quote(ann, apples))).toBe('409 store_paused');
  expect(outcome(await ann.order(apples))).toBe('409 store_paused');
  await ok(change({ paused: false }));
  expect(outcome(await ann.order(apples))).toBe('201');
});
