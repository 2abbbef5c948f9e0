import type { FastifyInstance } from 'fastify';
import { idParams } from '../../../core/contract/common';
import { outcomeOf } from '../../../core/rules/payment-state';
import { APP_SCHEME } from '../../../core/rules/scanned-code';
import type { Context } from '../../context';
import { checkAfterChallenge, RETURN_PATH } from '../../flows/payments/settle-charge';
import { html } from '../../text/html';
import { readerOf, sendPublicPage } from './public-page';

/** Where a bank sends the browser after 3-D Secure. Anyone with the URL can open it, so it shows no detail. */
export function paymentReturnPage(app: FastifyInstance, ctx: Context): void {
  app.get<{ Params: { id: string } }>(
    `${RETURN_PATH}/:id`,
    { schema: { hide: true, params: idParams } },
    async (request, reply) => {
      const { status, orderId } = await checkAfterChallenge(ctx, request.params.id);
      const reader = readerOf(ctx, request);
      const { t } = reader;
      const screen = orderId ? `order/${orderId}` : 'wallet';
      const body = html`<section class="card">
        <p>${t('pages:paymentReturn.goBack')}</p>
        <p class="links">
          <a href="${APP_SCHEME}${screen}">${t('pages:paymentReturn.openApp')}</a>
          <a href="/${screen}">${t('pages:paymentReturn.stay')}</a>
        </p>
      </section>`;
      return sendPublicPage(reply, reader, { title: t(`pages:paymentReturn.${outcomeOf(status)}`), body });
    },
  );
}
