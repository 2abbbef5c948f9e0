import type { Context } from '../../context';
import { wholeList } from '../../db/paging';
import { finishEmailChange, startEmailChange } from '../../flows/accounts/change-email';
import { changePassword } from '../../flows/accounts/change-password';
import { changeProfile, profileOf } from '../../flows/accounts/profile';
import { withPassword } from '../../flows/accounts/proofs';
import { readShopper } from '../../modules/accounts';
import { endOtherSignIns, endOwnSignIn, listSignIns } from '../../modules/sign-ins';
import { createDeviceSecret, revokeDeviceSecret } from '../../modules/sign-ins/device-secrets';
import type { On } from './bind-route';
import { callerOf } from '../caller';

export function accountRoutes(on: On, ctx: Context): void {
  on('GET /profile', async ({ userId }) => profileOf(ctx.db, await readShopper(ctx.db, userId)));
  on('PATCH /profile', ({ userId, body }) => changeProfile(ctx, userId, body));
  on('POST /account/email', (call) => startEmailChange(ctx, callerOf(call), call.body));
  on('POST /account/email/verify', (call) => finishEmailChange(ctx, callerOf(call), call.body));
  on('POST /account/password', (call) => changePassword(ctx, callerOf(call), call.body));
  on('GET /account/sign-ins', async (call) => wholeList(await listSignIns(ctx, call)));
  on('DELETE /account/sign-ins', (call) => endOtherSignIns(ctx.db, call));
  on('DELETE /account/sign-ins/:id', ({ userId, params }) => endOwnSignIn(ctx.db, userId, params.id));
  on('POST /account/device-secrets', (call) =>
    withPassword(ctx, callerOf(call), call.body.password, (tx) => createDeviceSecret(tx, ctx, call, call.body.kind)),
  );
  on('DELETE /account/device-secrets/:id', ({ userId, params }) => revokeDeviceSecret(ctx.db, userId, params.id));
}
