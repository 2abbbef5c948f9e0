// The steps of the deletion page. A visit is one browser's dealings with one e-mail address, named by `visitKey`.
// Its state is in the database, so that a second tab, a repeated post or a lost reply cannot put it out of step.
import type { Language } from '../../../core/rules/languages';
import { keyedHash } from '../../config/secrets';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findShopper, type Shopper } from '../../modules/accounts';
import { type CodeAttempt, findAttempt, voidCodes } from '../../modules/codes';
import { findVisit, startVisit, updateVisit } from '../../modules/codes/deletion-visits';
import { findPassHolder, issuePass } from '../../modules/codes/passes';
import { findOpenLink } from '../accounts/mailed-links';
import { type CodeEntry, redeemCode, sendCode } from '../accounts/one-time-codes';
import { lockPassHolder } from '../accounts/passes';
import { deleteOrPostpone, type DeletionChoices, keepAccount, startFollowUp } from './delete-account';

const purpose = 'deletionPage';

export type VisitState =
  | { step: 'code'; attempt: CodeAttempt }
  | { step: 'summary'; shopper: Shopper }
  | { step: 'email' }
  | { step: 'deleted' | 'scheduled' | 'withdrawn' };

async function stateOf(tx: Db, ctx: Context, visitKey: string): Promise<VisitState> {
  const visit = await findVisit(tx, visitKey);
  if (!visit?.userId) {
    const attempt = visit?.attemptId && (await findAttempt(tx, visit.attemptId));
    return attempt ? { step: 'code', attempt } : { step: 'email' };
  }
  const shopper = await findShopper(tx, visit.userId);
  if (!shopper) return { step: 'deleted' };
  if (visit.decided) return { step: shopper.deletionRequestedAt ? 'scheduled' : 'withdrawn' };
  return (await findPassHolder(tx, ctx, purpose, visitKey)) ? { step: 'summary', shopper } : { step: 'email' };
}

/** A visit that is unknown or has expired is back at "email". */
export function readVisit(ctx: Context, visitKey: string): Promise<VisitState> {
  return ctx.db.transaction((tx) => stateOf(tx, ctx, visitKey), { isolationLevel: 'repeatable read' });
}

/** While this visit's code is good, asking again mails nothing. */
export async function mailVisitCode(
  ctx: Context,
  visitKey: string,
  recipient: { email: string; language: Language },
  ip: string,
): Promise<void> {
  await sendCode(ctx, { purpose, ...recipient, requestKey: visitKey }, ip, (tx, { attemptId }) =>
    startVisit(tx, visitKey, attemptId, ctx.clock.now()),
  );
}

/** `triesSeen` is the count of wrong tries when the form was drawn. The same code from the same form is one try. */
export function checkVisitCode(
  ctx: Context,
  visitKey: string,
  entry: Pick<CodeEntry, 'attemptId' | 'code' | 'ip'>,
  triesSeen: string,
): Promise<void> {
  async function isRepeat(tx: Db, { expiresAt }: CodeAttempt): Promise<boolean> {
    const lastTryHash = keyedHash(ctx, 'page-try', visitKey, expiresAt.toISOString(), triesSeen, entry.code);
    const visit = await findVisit(tx, visitKey);
    await updateVisit(tx, visitKey, { lastTryHash });
    return visit?.lastTryHash === lastTryHash;
  }

  return redeemCode(ctx, { purpose, ...entry, isRepeat }, (tx, { userId }) => openSummary(tx, ctx, visitKey, userId!));
}

/** A mailed link stands in for the code. One that is no longer good leaves the visit as it is. */
export async function followVisitLink(ctx: Context, visitKey: string, link: string, ip: string): Promise<void> {
  const open = await findOpenLink(ctx, 'deletionLink', link);
  if (!open) return;
  const entry: CodeEntry = { purpose: 'deletionLink', attemptId: open.attempt.id, code: open.secret, ip };
  await redeemCode(ctx, entry, async (tx, { id, userId }) => {
    await startVisit(tx, visitKey, id, ctx.clock.now());
    await openSummary(tx, ctx, visitKey, userId!);
  });
}

async function openSummary(tx: Db, ctx: Context, visitKey: string, userId: string): Promise<void> {
  await issuePass(tx, ctx, purpose, userId, visitKey);
  await updateVisit(tx, visitKey, { userId });
}

/** Ends the visit, so that the next person at this browser can do nothing with it. */
export async function decideVisit(ctx: Context, visitKey: string, decision: 'keep' | DeletionChoices): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const shopper = await lockPassHolder(tx, ctx, purpose, visitKey);
    await voidCodes(tx, shopper.id);
    await updateVisit(tx, visitKey, { decided: true });
    await (decision === 'keep' ? keepAccount(tx, ctx, shopper) : deleteOrPostpone(tx, ctx, shopper, decision));
  });
  startFollowUp(ctx);
}
