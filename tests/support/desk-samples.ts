// One working request for every page of the desk ("GET path") and every form ("POST path#form"), as in staff-samples.ts.
import { askForPayment, makePayCode } from './money';
import { newEmail, ok } from './shop';
import { addMember } from './staff';
import { ONE_PIXEL, priceListFile, uploadedList } from './staff-samples';
import { readStatement, referenceOf } from './bank';
import { owedPayout, strayTransfer, tillCredit, waitingEntry } from './staff-samples';

// prettier-ignore
export const STORE_FORM = {
  name: 'Co-op', postcode: '3511', city: 'Utrecht', country: 'NL', timeZone: 'Europe/Amsterdam', lat: '52.09, 5.12',
  pickupEnabled: 'on', deliveryRadiusKm: '5', baseFee: '2', perKmFee: '0,5', prepMinutes: '25', minutesPerKm: '4',
  unpaidLimit: '500', orderLimit: '2500', feeVatRate: '5,5',
};

const anyStore = () => ({ forAnyStore: true });
const itsStore = ({ store }) => ({ storeId: store.id });
const inStore = (body) => (scene) => ({ ...itsStore(scene), body });
const onProduct = (body?) => (scene) => ({ ...itsStore(scene), id: scene.product.id, body });
const aDate = ({ store }) => ({ storeId: store.id, body: { firstDay: '2099-12-25' } });
const hourlySlots =
  (mode) =>
  ({ store }) => ({
    storeId: store.id,
    body: { offered: 'on', [`slots.${mode}.minutes`]: '60', [`slots.${mode}.capacity`]: '5' },
  });
const aMember = ({ server }) => addMember(server, 'picker');
const itsOrder = ({ order }) => ({ orderId: order.id });
const itsLine = ({ order, product }) => ({ orderId: order.id, productId: product.id });
const packed =
  (body) =>
  async ({ order, ready }) => ({ orderId: (await ready(order)).id, body });
async function withPayCode({ store, shopper, unpaid }) {
  return { storeId: store.id, orderId: unpaid.id, body: { code: (await ok(makePayCode(shopper, unpaid))).qr } };
}

export const DESK_SAMPLES = {
  'GET /desk': ['picker', anyStore],
  'GET /desk/stores': ['picker', anyStore],
  'GET /desk/stores/:storeId': ['picker', itsStore],
  'GET /desk/stores/new': ['head'],
  'POST /desk/stores/new#save': ['head', () => ({ body: STORE_FORM })],
  'GET /desk/stores/:storeId/settings': ['manager', itsStore],
  'POST /desk/stores/:storeId/settings#save': ['manager', ({ store }) => ({ storeId: store.id, body: STORE_FORM })],

  'GET /desk/stores/:storeId/products': ['picker', itsStore],
  'POST /desk/stores/:storeId/products#count': ['picker', inStore({ sku: 'SKU-0', stock: '9' })],
  'GET /desk/stores/:storeId/products/export': ['picker', itsStore],
  'GET /desk/stores/:storeId/products/new': ['manager', itsStore],
  'POST /desk/stores/:storeId/products/new#save': [
    'manager',
    (scene) => inStore({ name: newEmail(), costPrice: '2' })(scene),
  ],
  'GET /desk/stores/:storeId/products/:id': ['picker', onProduct()],
  'POST /desk/stores/:storeId/products/:id#count': ['picker', onProduct({ sku: 'SKU-0', stock: '9' })],
  'POST /desk/stores/:storeId/products/:id#save': ['manager', onProduct({ name: 'Pears', costPrice: '2' })],
  'POST /desk/stores/:storeId/products/:id#addPicture': ['manager', onProduct({ base64: ONE_PIXEL })],
  'POST /desk/stores/:storeId/products/:id#removePicture': ['manager', onProduct({ url: '/gone' })],
  'POST /desk/stores/:storeId/products/:id#withdraw': ['manager', onProduct()],
  'POST /desk/stores/:storeId/products/:id#putOnSale': ['manager', onProduct()],
  'GET /desk/stores/:storeId/products/upload': ['manager', itsStore],
  'POST /desk/stores/:storeId/products/upload#upload': ['manager', inStore(priceListFile())],
  'GET /desk/stores/:storeId/products/upload/:id': ['manager', uploadedList],
  'POST /desk/stores/:storeId/products/upload/:id#preview': ['manager', uploadedList],
  'POST /desk/stores/:storeId/products/upload/:id#apply': [
    'manager',
    (scene) =>
      uploadedList(scene).then((list) => ({ ...list, body: { previewId: list.previewId, skipBadRows: 'on' } })),
  ],

  'GET /desk/stores/:storeId/totals': ['picker', itsStore],
  'GET /desk/orders/:orderId': ['picker', itsOrder],
  'POST /desk/orders/:orderId#tick': [
    'picker',
    ({ order, product }) => ({ orderId: order.id, body: { version: order.version, line: `${product.id}:1` } }),
  ],
  'POST /desk/orders/:orderId#scan': ['picker', (scene) => ({ ...itsOrder(scene), body: { code: 'SKU-0' } })],
  'POST /desk/orders/:orderId#move': ['picker', packed({ status: 'Completed' })],
  'POST /desk/orders/:orderId#redeem': ['picker', withPayCode],
  'POST /desk/orders/:orderId#request': ['picker', ({ unpaid }) => ({ orderId: unpaid.id })],
  'POST /desk/orders/:orderId#till': ['picker', async ({ unpaid, ready }) => ({ orderId: (await ready(unpaid)).id })],
  'POST /desk/orders/:orderId#cancel': ['manager', itsOrder],
  'POST /desk/orders/:orderId#bar': ['manager', packed({ barred: 'on' })],
  'GET /desk/orders/:orderId/lines/:productId': ['picker', itsLine],
  'POST /desk/orders/:orderId/lines/:productId#save': [
    'picker',
    (scene) => ({ ...itsLine(scene), body: { version: 1, 'lines.0.qty': 0 } }),
  ],
  'POST /desk/orders/:orderId/lines/:productId#untick': [
    'picker',
    (scene) => ({ ...itsLine(scene), body: { version: 1 } }),
  ],
  'GET /desk/orders/:orderId/refund': ['manager', packed({})],
  'POST /desk/orders/:orderId/refund#refund': ['manager', packed({ amount: '1,50', reason: 'Bruised' })],
  'GET /desk/orders/:orderId/close': ['manager', itsOrder],
  'POST /desk/orders/:orderId/close#close': ['manager', packed({ reason: 'not_collected' })],
  'GET /desk/orders/:orderId/receipt': ['picker', itsOrder],
  'GET /desk/stores/:storeId/pay': ['picker', itsStore],
  'POST /desk/stores/:storeId/pay#redeem': ['picker', withPayCode],
  'POST /desk/stores/:storeId/pay#request': [
    'picker',
    ({ store }) => ({ storeId: store.id, body: { amount: '2,50' } }),
  ],
  'GET /desk/requests/:reference': ['picker', ({ server, unpaid }) => askForPayment(server, { orderId: unpaid.id })],
  'GET /desk/stores/:storeId/report': ['manager', itsStore],
  'GET /desk/stores/:storeId/report.csv': ['manager', itsStore],

  'GET /desk/stores/:storeId/times': ['manager', itsStore],
  'POST /desk/stores/:storeId/times#pause': ['manager', itsStore],
  'POST /desk/stores/:storeId/times#resume': ['manager', itsStore],
  'POST /desk/stores/:storeId/times#close': ['manager', aDate],
  'POST /desk/stores/:storeId/times#reopen': ['manager', aDate],
  'POST /desk/stores/:storeId/times#pickup': ['manager', hourlySlots('pickup')],
  'POST /desk/stores/:storeId/times#delivery': ['manager', hourlySlots('delivery')],
  'POST /desk/stores/:storeId/times#stop': [
    'manager',
    ({ store }) => ({ storeId: store.id, body: { mode: 'pickup' } }),
  ],

  'GET /desk/tickets': ['manager', anyStore],
  'GET /desk/tickets/:id': ['manager', ({ ticket }) => ticket],
  'POST /desk/tickets/:id#answer': ['manager', ({ ticket }) => ({ id: ticket.id, body: { answer: 'Sorry' } })],
  'POST /desk/tickets/:id#close': ['manager', ({ ticket }) => ticket],

  'GET /desk/top-ups': [
    'manager',
    async (scene) => ({
      ...(await tillCredit(scene)),
      forAnyStore: true,
      query: { q: await referenceOf(await scene.server.signUp()) },
    }),
  ],
  'POST /desk/top-ups#credit': [
    'manager',
    async ({ shopper, store }) => ({ body: { reference: await referenceOf(shopper), amount: '5', storeId: store.id } }),
  ],
  'POST /desk/top-ups#undo': ['manager', async (scene) => ({ body: { id: (await tillCredit(scene)).id } })],
  'GET /desk/bank': ['head', waitingEntry],
  'POST /desk/bank#preview': [
    'head',
    () => ({ body: { base64: Buffer.from(strayTransfer()).toString('base64'), fileName: 'statement.xml' } }),
  ],
  'POST /desk/bank#import': [
    'head',
    async () => ({
      body: { base64: Buffer.from(JSON.stringify(await readStatement(strayTransfer()))).toString('base64') },
    }),
  ],
  'POST /desk/bank#assign': [
    'head',
    async (scene) => ({ body: { id: (await waitingEntry(scene)).id, reference: scene.shopper.email } }),
  ],
  'POST /desk/bank#setAside': ['head', async (scene) => ({ body: { id: (await waitingEntry(scene)).id } })],
  'GET /desk/owed': ['head', owedPayout],
  'POST /desk/owed#paid': ['head', async (scene) => ({ body: { reference: (await owedPayout(scene)).reference } })],

  'GET /desk/shoppers': ['head', ({ shopper }) => ({ query: { q: shopper.email } })],
  'GET /desk/shoppers/:id': ['head', ({ shopper }) => shopper],
  'GET /desk/shoppers/:id/export': ['head', ({ shopper }) => shopper],
  'POST /desk/shoppers/:id#delete': ['head', ({ server }) => server.signUp()],

  'GET /desk/staff': ['head'],
  'POST /desk/staff#add': ['head', () => ({ body: { name: 'Bo', email: newEmail(), role: 'picker', reach: 'all' } })],
  'GET /desk/staff/:id': ['head', aMember],
  'POST /desk/staff/:id#change': [
    'head',
    async (scene) => ({ id: (await aMember(scene)).id, body: { name: 'Bo', role: 'manager', reach: 'all' } }),
  ],
  'POST /desk/staff/:id#remove': ['head', aMember],
  'GET /desk/log': ['manager', anyStore],
};
