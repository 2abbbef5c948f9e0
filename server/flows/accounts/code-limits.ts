import { CODE_RESEND_SECONDS } from '../../../core/rules/limits';
import type { Context } from '../../context';
import { type AttemptDraft, type Purpose, SIGNED_IN_PURPOSES } from '../../modules/codes';
import type { Limit } from '../../modules/limits';

const DAY_SECONDS = 86_400;
const HOURLY_SIGN_UPS_FROM_ONE_IP = 200;
const DAILY_CAPS = { codes: { oneCaller: 10, everyone: 40 }, wrongTries: { oneCaller: 20, everyone: 60 } };

/** The signed-in shopper who asked for the code, for the purposes that have one. */
export function requesterOf({ purpose, userId }: AttemptDraft): string | undefined {
  return (SIGNED_IN_PURPOSES.includes(purpose) && userId) || undefined;
}

export function dailyCaps(counted: keyof typeof DAILY_CAPS, draft: AttemptDraft, ip: string): Limit[] {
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
export function inboxOf(email: string): string {
  const [name = '', domain = ''] = email.replace(/\+[^@]*/, '').split('@');
  return ['gmail.com', 'googlemail.com'].includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

/** These purposes mail an inbox that has never asked to hear from us. */
const MAILS_A_STRANGER: Purpose[] = ['signUp', 'emailChange'];

/** The daily caps on codes for an e-mail address, and for all the other spellings that reach its inbox. */
export function codeCaps(draft: AttemptDraft, ip: string): Limit[] {
  const caps = dailyCaps('codes', draft, ip);
  const spellings = { subject: inboxOf(draft.email), name: 'other spellings', windowSeconds: DAY_SECONDS };
  if (!MAILS_A_STRANGER.includes(draft.purpose) || spellings.subject === draft.email) return caps;
  const { everyone, oneCaller } = DAILY_CAPS.codes;
  return [...caps, { ...spellings, max: everyone }, { ...spellings, name: `other spellings ${ip}`, max: oneCaller }];
}

export function hourlyIpCap({ ipRateLimit }: Context, { purpose }: AttemptDraft, ip: string): Limit[] {
  if (!MAILS_A_STRANGER.includes(purpose) || ipRateLimit === 'off') return [];
  // An operator who raises the rate limit for a crowded IP needs more sign-ups from it too.
  const max = Math.max(HOURLY_SIGN_UPS_FROM_ONE_IP, Math.floor(ipRateLimit / 3));
  return [{ subject: ip, name: 'sign-ups', max, windowSeconds: 3600 }];
}

export function cooldown({ purpose, email }: AttemptDraft): Limit {
  return {
    subject: email,
    name: `cooldown ${purpose}`,
    max: 1,
    windowSeconds: CODE_RESEND_SECONDS,
    refusal: 'resend_too_soon',
  };
}
