import type { Context, Job } from '../context';
import type { Db } from '../db/types';
import { cancelForgottenOrders, closeOverdueOrders } from '../flows/orders/end-order';
import { forgetCard } from '../flows/payments/keep-cards';
import { SEND_REFUNDS } from '../flows/payments/refund-payment';
import { sendRefund } from '../flows/payments/send-refund';
import { settleUnknownCharge } from '../flows/payments/settle-charge';
import { claimCardsToForget } from '../modules/cards/cards';
import { claimUnknownCharges } from '../modules/payments/payments';
import { claimUnsentRefunds } from '../modules/payments/refunds';
import { dropOldQrCodes } from '../modules/qr/qr-codes';

/** One row's failure holds up no other, and the row comes due again. Without a processor the rows wait. */
function processorJob<Row extends { id: string }>(
  name: string,
  claim: (db: Db, now: Date) => Promise<Row[]>,
  work: (ctx: Context, row: Row) => Promise<void>,
): Job {
  return {
    name,
    everySeconds: 5,
    async run(ctx) {
      const rows = ctx.cardProcessor ? await claim(ctx.db, ctx.clock.now()) : [];
      const warn = (id: string, err: unknown): void => ctx.log.warn({ err, job: name, id }, 'will be tried again');
      await Promise.all(rows.map((row) => work(ctx, row).catch((error: unknown) => warn(row.id, error))));
      return rows.length > 0;
    },
  };
}

export const moneyJobs: readonly Job[] = [
  processorJob('settle-charges', claimUnknownCharges, settleUnknownCharge),
  { name: 'close-failed-orders', everySeconds: 5, run: closeOverdueOrders },
  { name: 'cancel-forgotten-orders', everySeconds: 60, run: cancelForgottenOrders },
  processorJob(SEND_REFUNDS, claimUnsentRefunds, sendRefund),
  processorJob('forget-cards', claimCardsToForget, forgetCard),
  { name: 'drop-old-qr-codes', everySeconds: 3600, run: (ctx) => dropOldQrCodes(ctx.db, ctx.clock.now()) },
];
