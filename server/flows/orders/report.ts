import type { Report } from '../../../core/contract/staff-orders';
import { formatCents, type Money, sumOf } from '../../../core/rules/money';
import type { PaymentMethod } from '../../../core/rules/payment-state';
import { DAY_MS, toInstant } from '../../../core/rules/wall-clock';
import type { Db } from '../../db/types';
import { findStore } from '../../modules/catalogue/stores';
import { toVatRow } from '../../modules/orders/receipt';
import { sumPaymentsWithoutOrder } from '../../modules/payments/payments';
import { type Figure, type JournalTotal, sumJournal } from '../../modules/sales/journal';
import { found, invalid } from '../../refusal';
import { sumTillCredits } from '../../modules/wallet/credits';
import { sumWallets } from '../wallet/history';

/** A payment without an order names no goods, so it has no VAT rate. */
const UNSPECIFIED_SALE = { isRefund: false, rate: null, depositCents: 0, feeCents: 0, vatCents: 0 };

const cents = (totals: JournalTotal[], figure: Figure): number => sumOf(totals, (total) => total[figure]);

export async function reportSales(
  db: Db,
  storeId: string,
  { from, to }: { from: string; to: string },
  withAllWallets: boolean,
): Promise<Report> {
  if (to < from) throw invalid({ to: 'invalid' }, 'The last day is before the first');
  const { timeZone } = found(await findStore(db, storeId), 'store');
  const start = new Date(toInstant(Date.parse(from), timeZone));
  const end = new Date(toInstant(Date.parse(to) + DAY_MS, timeZone));

  const withoutOrder = (await sumPaymentsWithoutOrder(db, storeId, start, end)).map((paid) => ({
    ...UNSPECIFIED_SALE,
    ...paid,
  }));
  const all = [...(await sumJournal(db, storeId, start, end)), ...withoutOrder];
  const sales = all.filter(({ isRefund }) => !isRefund);
  const refunds = all.filter(({ isRefund }) => isRefund);
  const takenBy = (method: PaymentMethod): Money =>
    formatCents(
      cents(
        all.filter((total) => total.method === method),
        'grossCents',
      ),
    );
  return {
    sales: formatCents(cents(sales, 'grossCents')),
    fees: formatCents(cents(sales, 'feeCents')),
    deposits: formatCents(cents(sales, 'depositCents')),
    withoutOrder: formatCents(cents(withoutOrder, 'grossCents')),
    refunds: formatCents(-cents(refunds, 'grossCents')),
    feesRefunded: formatCents(-cents(refunds, 'feeCents')),
    depositsRefunded: formatCents(-cents(refunds, 'depositCents')),
    takings: formatCents(cents(all, 'grossCents')),
    vat: [...new Set(all.map(({ rate }) => rate))].map((rate) => {
      const atRate = all.filter((total) => total.rate === rate);
      return toVatRow({ rate, grossCents: cents(atRate, 'grossCents'), vatCents: cents(atRate, 'vatCents') });
    }),
    byMethod: { wallet: takenBy('wallet'), card: takenBy('card'), till: takenBy('till') },
    tillTopUps: formatCents(await sumTillCredits(db, storeId, start, end)),
    ...(withAllWallets && (await sumWallets(db, start, end))),
  };
}
