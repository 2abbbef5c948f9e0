// One mechanism for every purpose. Locks are taken in one order: shopper, attempt, counters.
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
  SIGNED_IN_PURPOSES,
} from '../../modules/codes';
import { giveBackUse, type Limit, spendLimits } from '../../modules/limits';
import { type OutboxLetter, queueMail, sendMail } from '../../modules/mail';
import { findMemberByEmail } from '../../modules/staff/members';

const DAY_SECONDS = 86_400;
const HOURLY_SIGN_UPS_FROM_ONE_IP = 200;
const DAILY_CAPS = { codes: { oneCaller: 10, everyone: 40 }, wrongTries: { oneCaller: 20, everyone: 60 } };

export interface CodeEntry {
  purpose: Purpose;
  attemptId: string;
  code: string;
  ip: string;
  /** The signed-in caller, for the purposes that have one. */
  userId?: string;
}

type CodeRequest = AttemptDraft & { requestKey?: string };

function requesterOf({ purpose, userId }: AttemptDraft): string | undefined {
  return (SIGNED_IN_PURPOSES.includes(purpose) && userId) || undefined;
}

function dailyCaps(counted: keyof typeof DAILY_CAPS, draft: AttemptDraft, ip: string): Limit[] {
  const { oneCaller, everyone } = DAILY_CAPS[counted];
  const name = `${counted} ${draft.purpose}`;
  const requester = requesterOf(draft);
  const caller = requester ? { subject: requester, name } : { subject: draft.email, name: `${name} ${ip}` };
  return [
    { subject: draft.email, name, max: everyone, windowSeconds: DAY_SECONDS },
    { ...caller, max: oneCaller, windowSeconds: DAY_SECONDS },
  ];
}

/** The inbox that an e-mail address reaches: mail servers ignore a +tag, and Gmail also ignores dots. */
function inboxOf(email: string): string {
  const [name = '', domain = ''] = email.replace(/\+[^@]*/, '').split('@');
  return ['gmail.com', 'googlemail.com'].includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

/** Further caps for the purposes that mail an inbox which has never asked to hear from us. */
function unprovenEmailCaps({ ipRateLimit }: Context, { purpose, email }: AttemptDraft, ip: string): Limit[] {
  if (purpose !== 'signUp' && purpose !== 'emailChange') return [];
  const caps: Limit[] = [];
  const spellings = { subject: inboxOf(email), name: 'other spellings', windowSeconds: DAY_SECONDS };
  if (spellings.subject !== email) {
    const { everyone, oneCaller } = DAILY_CAPS.codes;
    caps.push({ ...spellings, max: everyone }, { ...spellings, name: `other spellings ${ip}`, max: oneCaller });
  }
  if (ipRateLimit !== 'off') {
    // An operator who raises the rate limit for a crowded IP needs more sign-ups from it too.
    const max = Math.max(HOURLY_SIGN_UPS_FROM_ONE_IP, Math.floor(ipRateLimit / 3));
    caps.push({ subject: ip, name: 'sign-ups', max, windowSeconds: 3600 });
  }
  return caps;
}

function cooldown({ purpose, email }: AttemptDraft): Limit {
  return {
    subject: email,
    name: `cooldown ${purpose}`,
    max: 1,
    windowSeconds: CODE_RESEND_SECONDS,
    refusal: 'resend_too_soon',
  };
}

/** Whether an address has an account changes only what arrives in its inbox. */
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
  await spendLimits(tx, ctx, [cooldown(draft), ...dailyCaps('codes', draft, ip), ...unprovenEmailCaps(ctx, draft, ip)]);

  const letter = isStaff ? await staffLetterFor(tx, draft) : letterFor(draft, holder);
  const userId = requester ?? (letter.code && holder?.id) ?? null;
  const attempt = await saveAttempt(tx, ctx, { ...draft, id, userId }, letter.code ?? null);
  await queueMail(tx, ctx, letter, attempt);
  return waitsAfter(0, attempt.id);
}

export async function sendCode(ctx: Context, draft: CodeRequest, ip: string): Promise<Attempt> {
  const attempt = await ctx.db.transaction((tx) => issueCode(tx, ctx, draft, ip));
  ctx.jobs.wake(sendMail.name);
  return attempt;
}

export async function resendCode(ctx: Context, attemptId: string, ip: string): Promise<Attempt> {
  return sendCode(ctx, await readAttempt(ctx.db, attemptId), ip);
}

/** Runs `act` in the transaction that uses up the code, under the shopper's lock. If `act` refuses, the code stays good. */
export async function redeemCode<Result>(
  ctx: Context,
  entry: CodeEntry,
  act: (tx: Db, attempt: CodeAttempt) => Promise<Result>,
): Promise<Result> {
  const outcome = await ctx.db.transaction(async (tx) => {
    const { userId } = await readAttempt(tx, entry.attemptId);
    if (userId) await lockShopperEvenIfDeleted(tx, userId);
    const attempt = await lockAttempt(tx, entry.attemptId);
    if (attempt.purpose !== entry.purpose || requesterOf(attempt) !== entry.userId) throw codeExpired();
    requireOpen(attempt, ctx.clock.now());

    const caps = dailyCaps('wrongTries', attempt, entry.ip);
    await spendLimits(tx, ctx, caps);
    const refusal = await judgeCode(tx, ctx, attempt, entry.code);
    if (refusal) return { refusal };
    await giveBackUse(tx, ctx, caps);
    return { result: await act(tx, attempt) };
  });
  if (outcome.refusal) throw outcome.refusal;
  return outcome.result;
}
