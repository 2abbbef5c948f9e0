import * as testProcessor from '../../adapters/test-processor/schema';
import { keyedHash } from '../../config/secrets';
import type { Context } from '../../context';
import type { DataRule, Person } from '../../db/personal-data';
import * as installation from '../../db/schema';
import * as accounts from '../../modules/accounts/schema';
import * as addresses from '../../modules/addresses/schema';
import * as bank from '../../modules/bank/schema';
import * as cards from '../../modules/cards/schema';
import * as cart from '../../modules/cart/schema';
import * as catalogue from '../../modules/catalogue/schema';
import * as codes from '../../modules/codes/schema';
import * as limits from '../../modules/limits/schema';
import * as mail from '../../modules/mail/schema';
import * as orders from '../../modules/orders/schema';
import * as payments from '../../modules/payments/schema';
import * as places from '../../modules/places/schema';
import * as priceLists from '../../modules/price-lists/schema';
import * as productMarks from '../../modules/product-marks/schema';
import * as qr from '../../modules/qr/schema';
import * as requestKeys from '../../modules/request-keys/schema';
import * as sales from '../../modules/sales/schema';
import * as signIns from '../../modules/sign-ins/schema';
import * as staff from '../../modules/staff/schema';
import * as support from '../../modules/support/schema';
import * as wallet from '../../modules/wallet/schema';

/** Every schema file. They are erased in this order, which for codes and limits is also the order of their locks. */
export const DATA_RULES: DataRule[] = [
  accounts,
  addresses,
  bank,
  cards,
  cart,
  catalogue,
  codes,
  limits,
  mail,
  orders,
  payments,
  places,
  priceLists,
  productMarks,
  qr,
  requestKeys,
  sales,
  signIns,
  staff,
  support,
  wallet,
  installation,
  testProcessor,
].flatMap((schema) => schema.dataRules);

export function personOf(ctx: Pick<Context, 'deployment'>, { id, email }: { id: string; email: string }): Person {
  return { id, email, hash: (use, text) => keyedHash(ctx, use, text) };
}
