// One working request for every page of the desk ("GET path") and every form ("POST path#form"), as in staff-samples.ts.
import { newEmail } from './shop';
import { addMember } from './staff';

// prettier-ignore
export const STORE_FORM = {
  name: 'Co-op', postcode: '3511', city: 'Utrecht', country: 'NL', timeZone: 'Europe/Amsterdam', lat: '52.09, 5.12',
  pickupEnabled: 'on', deliveryRadiusKm: '5', baseFee: '2', perKmFee: '0,5', prepMinutes: '25', minutesPerKm: '4',
  unpaidLimit: '500', orderLimit: '2500', feeVatRate: '5,5',
};

const anyStore = () => ({ forAnyStore: true });
const itsStore = ({ store }) => ({ storeId: store.id });
const aMember = ({ server }) => addMember(server, 'picker');

export const DESK_SAMPLES = {
  'GET /desk': ['picker', anyStore],
  'GET /desk/stores': ['picker', anyStore],
  'GET /desk/stores/:storeId': ['picker', itsStore],
  'GET /desk/stores/new': ['head'],
  'POST /desk/stores/new#save': ['head', () => ({ body: STORE_FORM })],
  'GET /desk/stores/:storeId/settings': ['manager', itsStore],
  'POST /desk/stores/:storeId/settings#save': ['manager', ({ store }) => ({ storeId: store.id, body: STORE_FORM })],

  'GET /desk/tickets': ['manager', anyStore],
  'GET /desk/tickets/:id': ['manager', ({ ticket }) => ticket],
  'POST /desk/tickets/:id#answer': ['manager', ({ ticket }) => ({ id: ticket.id, body: { answer: 'Sorry' } })],
  'POST /desk/tickets/:id#close': ['manager', ({ ticket }) => ticket],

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
