import type { Context } from '../../context';
import { readShopper } from '../../modules/accounts';
import { listAddresses } from '../../modules/addresses';
import { listCartDevices } from '../../modules/cart';
import { listAttempts } from '../../modules/codes';
import { listPasses } from '../../modules/codes/passes';
import { listSignIns } from '../../modules/sign-ins';
import { listDeviceSecrets } from '../../modules/sign-ins/device-secrets';
import { allTicketsOf } from '../../modules/support/tickets';
import { exportMoney } from '../payments/close-money';
import { profileOf } from '../accounts/profile';
import { showCart } from '../orders/sync-cart';

/** Everything held about a shopper at one moment, but for the hashes of passwords, codes and secrets. */
export function exportAccount({ db, clock, deployment }: Context, userId: string): Promise<Record<string, unknown>> {
  return db.transaction(
    async (tx) => ({
      exportedAt: clock.now(),
      operator: deployment.operatorName,
      currency: deployment.currency,
      profile: await profileOf(tx, await readShopper(tx, userId)),
      addresses: await listAddresses(tx, userId),
      cart: (await showCart(tx, userId)).map(({ product, ...line }) => ({ ...line, name: product.name })),
      cartDevices: await listCartDevices(tx, userId),
      ...(await exportMoney(tx, userId)),
      supportTickets: await allTicketsOf(tx, userId),
      signIns: await listSignIns(tx, userId),
      deviceSecrets: await listDeviceSecrets(tx, userId),
      openCodes: await listAttempts(tx, userId),
      confirmedCodes: await listPasses(tx, userId),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
