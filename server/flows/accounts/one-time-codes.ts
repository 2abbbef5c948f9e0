// Mails and checks the six-digit codes, whatever they are for. Locks are taken in one order: shopper, attempt, counters.
import type { Attempt } from '../../../core/contract/accounts';
import { CODE_LIFETIME_SECONDS, CODE_RESEND_SECONDS } from '../../../core/rules/limits';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import {
  findShopperByEmail,
  lockShopper,
  lockShopperByEmail,
  lockShopperEvenIfDeleted,
  type Shopper,
} from '../../modules/accounts';
import {
  amendSignUpAttempt,
  type AttemptDraft,
  attemptIdFor,
  type CodeAttempt,
  codeExpired,
  drawCode,
  findOpenAttempt,
  judgeCode,
  lockAttempt,
  type Purpose,
  readAttempt,
  requireOpen,
  saveAttempt,
  wrongCode,
} from '../../modules/codes';
import { giveBackUse, isUsedUp, type Limit, spendLimits } from '../../modules/limits';
import { type OutboxLetter, queueMail, sendMail } from '../../modules/mail';
import { findMemberByEmail } from '../../modules/staff/members';
import { Refusal } from '../../refusal';
import { codeCaps, cooldown, dailyCaps, hourlyIpCap, requesterOf } from './code-limits';
import { LINK_RULES, mailLink } from './mailed-links';

export interface CodeEntry {
  purpose: Purpose;
  attemptId: string;
  code: string;
  ip: string;
  /** The signed-in caller, for the purposes that have one. */
  userId?: string;
  /** Says that this very try has been judged before, so that a form posted twice costs one try. */
  isRepeat?: (tx: Db, attempt: CodeAttempt) => Promise<boolean>;
}

type CodeRequest = AttemptDraft & { requestKey?: string };

/** Whether an e-mail address has an account changes only what arrives in its inbox. */
function letterFor({ purpose, email: to, language }: AttemptDraft, holder: Shopper | undefined): OutboxLetter {
  const code = drawCode();
  if (purpose === 'signUp' || purpose === 'emailChange') {
    if (!holder) return { kind: purpose, to, language, code };
    return { kind: purpose === 'signUp' ? 'alreadyRegistered' : 'addressTaken', to, language, name: holder.name };
  }
  if (!holder) return { kind: null, to, language };
  return { kind: purpose === 'reset' ? 'reset' : 'deletion', to, language: holder.language, name: holder.name, code };
}

async function staffLetterFor(tx: Db, { email: to, language }: AttemptDraft): Promise<OutboxLetter> {
  const member = await findMemberByEmail(tx, to);
  return member
    ? { kind: 'staffSignIn', to, language, name: member.name, code: drawCode() }
    : { kind: null, to, language };
}

function waitsAfter(secondsGone: number, attemptId: string): Attempt {
  const resendInSeconds = Math.max(0, CODE_RESEND_SECONDS - secondsGone);
  return { attemptId, resendInSeconds, expiresInSeconds: CODE_LIFETIME_SECONDS - secondsGone };
}

/** Answers a repeated request with the code that it already mailed, while that one is good. */
async function repeatReply(tx: Db, ctx: Context, id: string, draft: AttemptDraft): Promise<Attempt | undefined> {
  const now = ctx.clock.now();
  const earlier = await findOpenAttempt(tx, id, now);
  if (!earlier) return undefined;
  const { purpose, language, name = null, passwordHash = null } = draft;
  if (purpose === 'signUp') await amendSignUpAttempt(tx, id, { name, language, passwordHash });
  return waitsAfter(CODE_LIFETIME_SECONDS - Math.floor((earlier.expiresAt.getTime() - now.getTime()) / 1000), id);
}

/** Mails a code within the caller's transaction. Wake `sendMail` after the commit. */
export async function issueCode(
  tx: Db,
  ctx: Context,
  { requestKey, ...draft }: CodeRequest,
  ip: string,
): Promise<Attempt> {
  const requester = requesterOf(draft);
  if (requester) await lockShopper(tx, requester);
  const isStaff = draft.purpose === 'staff';
  const holder = isStaff ? undefined : await (requester ? findShopperByEmail : lockShopperByEmail)(tx, draft.email);
  if (draft.id) await lockAttempt(tx, draft.id);
  const id = requestKey ? attemptIdFor(ctx, draft, requestKey, requester) : draft.id;
  const repeated = requestKey && id && (await repeatReply(tx, ctx, id, draft));
  if (repeated) return repeated;
  await spendLimits(tx, ctx, [cooldown(draft), ...codeCaps(draft, ip), ...hourlyIpCap(ctx, draft, ip)]);

  const letter = isStaff ? await staffLetterFor(tx, draft) : letterFor(draft, holder);
  const userId = requester ?? (letter.code && holder?.id) ?? null;
  const attempt = await saveAttempt(tx, ctx, { ...draft, id, userId }, letter.code ?? null);
  await queueMail(tx, ctx, letter, attempt);
  return waitsAfter(0, attempt.id);
}

/** A stranger can use up an e-mail address's daily caps. Its owner is then mailed a link, and the refusal says so. */
async function offerLink(ctx: Context, error: unknown, caps: Limit[], draft: AttemptDraft): Promise<never> {
  const rule = LINK_RULES[draft.purpose];
  if (!rule || !(error instanceof Refusal) || error.code !== 'too_many_requests') throw error;
  const usedUp = await Promise.all(caps.map((cap) => isUsedUp(ctx.db, ctx, cap)));
  if (!usedUp.includes(true)) throw error;
  await mailLink(ctx, rule, draft);
  throw new Refusal(error.code, error.message, { ...error.details, linkMailed: true });
}

/** `onIssued` runs in the transaction that saves the attempt. */
export async function sendCode(
  ctx: Context,
  draft: CodeRequest,
  ip: string,
  onIssued?: (tx: Db, attempt: Attempt) => Promise<void>,
): Promise<Attempt> {
  const attempt = await ctx.db
    .transaction(async (tx) => {
      const issued = await issueCode(tx, ctx, draft, ip);
      await onIssued?.(tx, issued);
      return issued;
    })
    .catch((error: unknown) => offerLink(ctx, error, codeCaps(draft, ip), draft));
  ctx.jobs.wake(sendMail.name);
  return attempt;
}

export async function resendCode(ctx: Context, attemptId: string, ip: string): Promise<Attempt> {
  const attempt = await readAttempt(ctx.db, attemptId);
  if (attempt.purpose === 'passwordLink' || attempt.purpose === 'deletionLink') throw codeExpired();
  return sendCode(ctx, attempt, ip);
}

/** Runs `act` in the transaction that uses up the code, under the shopper's lock. If `act` refuses, the code stays good. */
export async function redeemCode<Result>(
  ctx: Context,
  entry: CodeEntry,
  act: (tx: Db, attempt: CodeAttempt) => Promise<Result>,
): Promise<Result> {
  const unlocked = await readAttempt(ctx.db, entry.attemptId);
  const caps = dailyCaps('wrongTries', unlocked, entry.ip);
  const judging = ctx.db.transaction(async (tx) => {
    if (unlocked.userId) await lockShopperEvenIfDeleted(tx, unlocked.userId);
    const attempt = await lockAttempt(tx, entry.attemptId);
    if (attempt.purpose !== entry.purpose || requesterOf(attempt) !== entry.userId) throw codeExpired();
    requireOpen(attempt, ctx.clock.now());
    if (await entry.isRepeat?.(tx, attempt)) throw wrongCode(attempt.wrongTries);

    await spendLimits(tx, ctx, caps);
    const refusal = await judgeCode(tx, ctx, attempt, entry.code);
    if (refusal) return { refusal };
    await giveBackUse(tx, ctx, caps);
    return { result: await act(tx, attempt) };
  });
  const outcome = await judging.catch((error: unknown) => offerLink(ctx, error, caps, unlocked));
  if (outcome.refusal) throw outcome.refusal;
  return outcome.result;
}
