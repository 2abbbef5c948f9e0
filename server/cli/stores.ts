import { type Command, Option } from 'commander';
import type { Store } from '../../core/contract/catalogue';
import type { StaffStoreInput } from '../../core/contract/staff-catalogue';
import { LANGUAGES } from '../../core/rules/languages';
import { PAGE_MAX_SIZE } from '../../core/rules/limits';
import type { OpenHours } from '../../core/rules/opening-hours';
import type { SlotPlan, SlotPlans } from '../../core/rules/slots';
import { OperatorError } from '../config/operator-error';
import {
  dateList,
  decimal,
  fee,
  HOURS_EXAMPLE,
  slotPlan,
  SLOTS_HELP,
  storeId,
  timeZone,
  weeklyHours,
} from './option-values';
import { allItems } from './pages';
import { createStaffClient, print, staffCommand, type StaffOptions } from './staff-client';
import { table } from './terminal';

interface StoreOptions extends StaffOptions, Omit<StaffStoreInput, 'openHours' | 'pickupEnabled'> {
  hours?: OpenHours | 'always';
  pickup?: boolean;
  pickupSlots?: SlotPlan | 'off';
  deliverySlots?: SlotPlan | 'off';
}

export function registerStores(program: Command): void {
  const stores = program.command('stores').description('create, list and edit stores');
  withStoreOptions(staffCommand(stores, 'create'), true).description('open a store').action(createStore);
  staffCommand(stores, 'list').description('list every store').action(listStores);
  withStoreOptions(staffCommand(stores, 'edit'), false)
    .argument('<id>', 'the store', storeId)
    .description('change the settings that you give, and keep the rest')
    .action(editStore);
}

function withStoreOptions(command: Command, isNew: boolean): Command {
  const needed = (flags: string, description: string): Option =>
    new Option(flags, isNew ? `${description} (required)` : description).makeOptionMandatory(isNew);
  return command
    .addOption(needed('--name <text>', 'the name that shoppers see'))
    .option('--line1 <text>', 'street and number')
    .addOption(needed('--city <text>', 'city'))
    .addOption(needed('--postcode <text>', 'postcode'))
    .option('--phone <number>', 'the phone number that shoppers can call')
    .option('--email <email>', "the store's e-mail address, which gets new orders, cancellations and tickets")
    .addOption(new Option('--mail-language <code>', 'the language of that mail (en in a new store)').choices(LANGUAGES))
    .option('--country <code>', 'two letters, such as DE')
    .addOption(needed('--lat <degrees>', 'latitude').argParser(decimal))
    .addOption(needed('--lng <degrees>', 'longitude').argParser(decimal))
    .addOption(needed('--time-zone <zone>', 'such as Europe/Berlin').argParser(timeZone))
    .addOption(needed('--delivery-radius-km <km>', 'how far it delivers').argParser(decimal))
    .addOption(needed('--base-fee <amount>', 'the fixed part of the delivery fee').argParser(fee))
    .addOption(needed('--per-km-fee <amount>', 'the delivery fee for each kilometre').argParser(fee))
    .option('--hours <week>', `such as "${HOURS_EXAMPLE}", or "always", as in a new store`, weeklyHours)
    .option('--pickup', 'offer pickup, as a new store does')
    .option('--no-pickup', 'offer delivery only')
    .option('--pickup-slots <slots>', SLOTS_HELP, slotPlan)
    .option('--delivery-slots <slots>', 'the same for deliveries', slotPlan)
    .option('--closed-dates <dates>', 'all of them, as in 2027-12-25,2027-12-26, or "none"', dateList)
    .option('--paused', 'take no new orders')
    .option('--no-paused', 'take orders again')
    .option('--prep-minutes <n>', 'the time to pack an order', decimal)
    .option('--minutes-per-km <n>', 'the time to drive a kilometre', decimal)
    .option(
      '--unpaid-limit <amount>',
      'the most that a shopper may have to pay at handover (500.00 in a new store)',
      fee,
    )
    .option('--order-limit <amount>', 'the largest card order (2500.00 in a new store)', fee)
    .option('--fee-vat-rate <percent>', 'the VAT inside the delivery fee', decimal)
    .option('--deposit-vat-rate <percent>', 'the VAT inside deposits', decimal);
}

async function createStore(options: StoreOptions): Promise<void> {
  const body = { ...storeFields(options), pickupEnabled: options.pickup ?? true, slots: slotsAfter(options, {}) };
  const store = await createStaffClient(options).call('POST /staff/stores', { body });
  print(options, store, describeStores([store]));
}

async function editStore(id: string, options: StoreOptions): Promise<void> {
  const client = createStaffClient(options);
  const changesSlots = options.pickupSlots ?? options.deliverySlots;
  const slots = changesSlots && slotsAfter(options, (await client.call('GET /stores/:id', { params: { id } })).slots);
  const body = { ...storeFields(options), pickupEnabled: options.pickup, slots };
  if (Object.values(body).every((value) => value === undefined)) {
    throw new OperatorError('Name a setting to change. --help lists them.');
  }
  const store = await client.call('PATCH /staff/stores/:id', { params: { id }, body });
  print(options, store, describeStores([store]));
}

async function listStores(options: StaffOptions): Promise<void> {
  const client = createStaffClient(options);
  const stores = await allItems((cursor) => client.call('GET /stores', { query: { cursor, limit: PAGE_MAX_SIZE } }));
  print(options, stores, describeStores(stores));
}

function storeFields(options: StoreOptions): Omit<StaffStoreInput, 'pickupEnabled'> {
  const { url, json, pickup, hours, pickupSlots, deliverySlots, ...fields } = options;
  return { ...fields, openHours: hours === 'always' ? null : hours };
}

function slotsAfter({ pickupSlots, deliverySlots }: StoreOptions, before: SlotPlans): SlotPlans {
  return {
    pickup: pickupSlots === 'off' ? undefined : (pickupSlots ?? before.pickup),
    delivery: deliverySlots === 'off' ? undefined : (deliverySlots ?? before.delivery),
  };
}

function describeStores(stores: Store[]): string {
  const rows = stores.map((store) => ({
    id: store.id,
    name: store.name,
    place: `${store.postcode} ${store.city}`,
    delivery: `${store.baseFee} + ${store.perKmFee}/km, up to ${store.deliveryRadiusKm} km`,
    pickup: store.pickupEnabled ? 'yes' : 'no',
    now: `${store.openNow ? 'open' : 'closed'}${store.paused ? ', paused' : ''}`,
  }));
  return table(rows, 'No stores yet. Open one with `stores create`.');
}
