// One working request for every staff route, and who may make it. staff-access.test.ts walks them all.
import { askForPayment, QR } from './money';
import { newEmail, ok, STORE_POSITION } from './shop';
import { addMember } from './staff';
import { accountSteps } from './accounts';
import { creditAtTill, importStatement, readStatement, referenceOf, waitingEntries } from './bank';
import { camt } from './statement-files';

export const ONE_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** A store with a paid order, an unpaid one and a ticket. Nothing of it may reach another store's staff. */
export async function setStaffScene(server) {
  const store = await server.openStore([{}], { name: 'Private Pantry' });
  const shopper = await server.signUp({ name: 'Private Person', balance: '50.00' });
  const [product] = store.products;
  const order = await ok(shopper.order(product));
  const unpaid = await ok(shopper.order(product, { payment: QR }));
  const body = { subject: 'Private question', message: 'Bruised', orderId: order.id };
  const ticket = await ok(shopper.call('POST /support/tickets', { body }));
  const ready = (which) => ok(server.moveOrder(which, 'ReadyForPickup'));
  return { server, store, shopper, product, order, unpaid, ticket, ready };
}

export const fillRoute = (route, { query = {}, ...params }) =>
  `${route.replace(/:(\w+)/g, (_, name) => params[name])}?${new URLSearchParams(query)}`;

export const priceListFile = (content = 'sku,name,cost,shelf\nSKU-0,Pears,2.10,A\nT,Tea,1.50,B\nJ,Jam,,C') => ({
  fileName: 'prices.csv',
  base64: Buffer.from(content).toString('base64'),
});
export const uploadedList = ({ server, store }, content = undefined) =>
  ok(server.staff(`POST /staff/stores/${store.id}/price-lists`, { body: priceListFile(content) }));

export const strayTransfer = () => camt([{ day: '2027-01-04', amount: '5.00', text: 'For groceries', id: newEmail() }]);
const statementRequest = async () => ({ body: await readStatement(strayTransfer()) });
const creditRequest = async ({ shopper, store }) => ({
  body: { reference: await referenceOf(shopper), amount: '5.00', storeId: store.id },
});
export const tillCredit = async (scene) =>
  ok(scene.server.staff('POST /staff/wallet-credits', await creditRequest(scene)));

export async function waitingEntry({ server }) {
  await ok(importStatement(server, strayTransfer()));
  return (await waitingEntries(server))[0];
}

export async function owedPayout({ server }) {
  const leaver = await server.signUp();
  await ok(creditAtTill(server, await referenceOf(leaver), '5.00'));
  await ok(accountSteps(server).deleteAccount(leaver));
  return (await ok(server.staff('GET /staff/payouts'))).items[0];
}

/**
 * Each is `[who, request]`. `who` is the least member who may: 'picker', 'manager', or 'head' for a manager of all
 * stores. `request(scene)` gives the path's params, `query` and `body`. Another store's member must get 404, unless
 * the request says `forAnyStore`: then they get a reply with nothing of this store in it.
 */
export const STAFF_SAMPLES = {
  'GET /staff/members': ['head'],
  'POST /staff/members': ['head', () => ({ body: { email: newEmail(), name: 'Bo', role: 'picker' } })],
  'PATCH /staff/members/:id': [
    'head',
    async ({ server }) => ({ id: (await addMember(server, 'picker')).id, body: { role: 'manager' } }),
  ],
  'DELETE /staff/members/:id': ['head', ({ server }) => addMember(server, 'picker')],
  'GET /staff/log': ['manager', () => ({ forAnyStore: true })],

  'GET /staff/stores': ['picker', () => ({ forAnyStore: true })],
  'POST /staff/stores': ['head', ({ store }) => ({ body: { ...store, products: undefined } })],
  'PATCH /staff/stores/:id': ['manager', ({ store }) => ({ id: store.id, body: { baseFee: '1.00' } })],
  'GET /staff/stores/:id/products': ['picker', ({ store }) => store],
  'POST /staff/stores/:id/products': [
    'picker',
    ({ store }) => ({ id: store.id, body: { items: [{ sku: 'SKU-0', stock: 9 }] } }),
  ],
  'GET /staff/stores/:id/products/:productId': [
    'picker',
    ({ store, product }) => ({ id: store.id, productId: product.id }),
  ],
  'GET /staff/stores/:id/price-list': ['picker', ({ store }) => store],
  'POST /staff/stores/:id/price-lists': ['manager', ({ store }) => ({ id: store.id, body: priceListFile() })],
  'GET /staff/price-lists/:id': ['manager', uploadedList],
  'POST /staff/price-lists/:id/preview': ['manager', async (scene) => ({ ...(await uploadedList(scene)), body: {} })],
  'POST /staff/price-lists/:id/apply': [
    'manager',
    (scene) => uploadedList(scene).then(({ id, previewId }) => ({ id, body: { previewId, skipBadRows: true } })),
  ],
  'POST /staff/pictures': ['manager', () => ({ forAnyStore: true, body: { base64: ONE_PIXEL } })],
  'POST /staff/postcodes': [
    'head',
    () => ({ body: { items: [{ country: 'NL', postcode: '1012', name: 'Amsterdam', ...STORE_POSITION }] } }),
  ],

  'GET /staff/orders': ['picker', () => ({ forAnyStore: true })],
  'GET /staff/open-orders': ['picker', () => ({ forAnyStore: true })],
  'GET /staff/orders/:id': ['picker', ({ order }) => order],
  'POST /staff/orders/:id/status': ['picker', ({ order }) => ({ id: order.id, body: { status: 'Confirmed' } })],
  'POST /staff/orders/:id/till-payment': ['picker', ({ unpaid, ready }) => ready(unpaid)],
  'GET /staff/stores/:id/board': ['picker', ({ store }) => store],
  'GET /staff/stores/:id/pick-totals': ['picker', ({ store }) => ({ id: store.id, query: { day: '2027-01-04' } })],
  'GET /staff/orders/:id/pick-list': ['picker', ({ order }) => order],
  'GET /staff/orders/:id/receipt': ['picker', ({ order }) => order],
  'POST /staff/orders/:id/pick': ['picker', ({ order: { id, version } }) => ({ id, body: { version, lines: [] } })],
  'POST /staff/orders/:id/ticks': ['picker', ({ order: { id, version, lines } }) => ({ id, body: { version, lines } })],
  'POST /staff/orders/:id/refunds': [
    'manager',
    async ({ order, ready }) => ({ id: (await ready(order)).id, body: { amount: '1.00', reason: 'Bruised' } }),
  ],
  'POST /staff/orders/:id/close': [
    'manager',
    async ({ order, ready }) => ({
      id: (await ready(order)).id,
      body: { reason: 'not_collected', refund: true, restock: true },
    }),
  ],
  'POST /staff/orders/:id/bar-shopper': ['manager', ({ order }) => ({ id: order.id, body: { barred: true } })],
  'GET /staff/stores/:id/report': [
    'manager',
    ({ store }) => ({ id: store.id, query: { from: '2027-01-01', to: '2027-01-31' } }),
  ],

  'POST /staff/payment-requests': ['picker', ({ unpaid }) => ({ body: { orderId: unpaid.id } })],
  'GET /staff/payment-requests/:reference': [
    'picker',
    ({ server, store }) => askForPayment(server, { storeId: store.id, amount: '1.00' }),
  ],
  'POST /staff/pay-codes/redeem': [
    'picker',
    async ({ shopper, unpaid }) => {
      const body = { payment: { method: 'wallet' }, proof: { password: shopper.password } };
      return { body: { code: (await ok(shopper.call(`POST /orders/${unpaid.id}/pay-code`, { body }))).qr } };
    },
  ],
  'GET /staff/audit': ['head'],
  'GET /staff/payouts': ['head'],
  'POST /staff/payouts/:reference/paid': ['head', owedPayout],

  'GET /staff/wallets/:reference': [
    'manager',
    async ({ server }) => ({ forAnyStore: true, reference: await referenceOf(await server.signUp()) }),
  ],
  'POST /staff/wallet-credits': ['manager', creditRequest],
  'GET /staff/wallet-credits': ['manager', (scene) => tillCredit(scene).then(() => ({ forAnyStore: true }))],
  'POST /staff/wallet-credits/:id/undo': ['manager', tillCredit],
  'POST /staff/bank-statements': ['head', statementRequest],
  'POST /staff/bank-statements/preview': ['head', statementRequest],
  'GET /staff/bank-entries': ['head'],
  'POST /staff/bank-entries/:id/assign': [
    'head',
    async (scene) => ({ id: (await waitingEntry(scene)).id, body: { reference: scene.shopper.email } }),
  ],
  'POST /staff/bank-entries/:id/set-aside': ['head', waitingEntry],

  'GET /staff/shoppers': ['head', ({ shopper }) => ({ query: { email: shopper.email } })],
  'GET /staff/shoppers/:id': ['head', ({ shopper }) => ({ id: shopper.id })],
  'GET /staff/shoppers/:id/export': ['head', ({ shopper }) => ({ id: shopper.id })],
  'GET /staff/shoppers/:id/deletion': ['head', ({ shopper }) => ({ id: shopper.id })],
  'DELETE /staff/shoppers/:id': ['head', async ({ server }) => ({ id: (await server.signUp()).id })],

  'GET /staff/tickets': ['manager', () => ({ forAnyStore: true })],
  'GET /staff/tickets/:id': ['manager', ({ ticket }) => ticket],
  'POST /staff/tickets/:id/answer': ['manager', ({ ticket }) => ({ id: ticket.id, body: { answer: 'Sorry' } })],
  'POST /staff/tickets/:id/close': ['manager', ({ ticket }) => ticket],
};
