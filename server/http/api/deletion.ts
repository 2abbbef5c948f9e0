import type { Context } from '../../context';
import { deleteFromApp, keepFromApp, previewDeletion } from '../../flows/privacy/delete-account';
import { exportAccount } from '../../flows/privacy/export-account';
import { sendCode } from '../../flows/accounts/one-time-codes';
import { readShopper } from '../../modules/accounts';
import type { On } from './bind-route';
import { callerOf, ipOf } from '../caller';
import { clearRefreshCookie } from './refresh-cookie';

export function deletionRoutes(on: On, ctx: Context): void {
  on('GET /account/deletion', async ({ userId }) => previewDeletion(ctx, await readShopper(ctx.db, userId)));
  on('GET /account/export', ({ userId }) => exportAccount(ctx, userId));

  on('POST /account/deletion/code', async ({ userId, body, request }) => {
    const { email, language } = await readShopper(ctx.db, userId);
    return sendCode(ctx, { purpose: 'deletion', email, language, userId, ...body }, ipOf(request));
  });

  on('DELETE /account/deletion', ({ userId }) => keepFromApp(ctx, userId));

  on('DELETE /account', async (call) => {
    const postponement = await deleteFromApp(ctx, callerOf(call), call.body);
    if (!postponement) clearRefreshCookie(ctx, call.reply);
    return postponement;
  });
}
