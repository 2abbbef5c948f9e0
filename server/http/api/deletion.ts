import type { Context } from '../../context';
import { deleteFromApp, previewDeletion } from '../../flows/privacy/delete-account';
import { exportAccount } from '../../flows/privacy/export-account';
import { sendCode } from '../../flows/accounts/one-time-codes';
import { readShopper, updateShopper } from '../../modules/accounts';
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

  on('DELETE /account/deletion', async ({ userId }) => {
    await updateShopper(ctx.db, userId, { deletionRequestedAt: null });
  });

  on('DELETE /account', async (call) => {
    await deleteFromApp(ctx, callerOf(call), call.body);
    clearRefreshCookie(ctx, call.reply);
  });
}
