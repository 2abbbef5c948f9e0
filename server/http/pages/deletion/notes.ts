// A post leaves a note in the URL that it redirects to. The page shows the note only for as long as it is true.
import { CODE_TRIES } from '../../../../core/rules/limits';
import type { VisitState } from '../../../flows/privacy/deletion-visit';
import { Refusal } from '../../../refusal';
import type { Translate } from '../../../text/translate';
import { type Fields, waitText } from '../forms';

export interface Note {
  note:
    | 'resent'
    | 'codeIncomplete'
    | 'word'
    | 'payoutIban'
    | 'tooSoon'
    | 'tooMany'
    | 'linkMailed'
    | 'activeOrders'
    | 'paymentInFlight';
  /** When a wait ends, in milliseconds since 1970. */
  until?: number;
}

export interface Message {
  text: string;
  /** The field that it stands under. Without one, it stands at the top. */
  field?: string;
  isError: boolean;
}

/** Undefined when the visit's state says it all, as it does after a wrong code. */
export function noteOfRefusal(error: unknown, now: Date): Note | undefined {
  if (!(error instanceof Refusal) || error.status >= 500) throw error;
  const until = now.getTime() + Number(error.details.retryInSeconds) * 1000;
  if (error.code === 'resend_too_soon') return { note: 'tooSoon', until };
  if (error.code === 'too_many_requests') return { note: error.details.linkMailed ? 'linkMailed' : 'tooMany', until };
  if (error.code === 'active_orders') return { note: 'activeOrders' };
  return error.code === 'payment_in_flight' ? { note: 'paymentInFlight' } : undefined;
}

export function messageFor(
  t: Translate,
  state: VisitState,
  { visit, link, note, until }: Fields,
  now: Date,
): Message | undefined {
  const problem = (key: string, field?: string, count?: number): Message => ({
    text: t(`pages:deletion.problems.${key}`, { count, word: t('pages:deletion.word') }),
    field,
    isError: true,
  });
  const wait = Math.ceil((Number(until) - now.getTime()) / 1000);
  if (wait > 0 && note === 'tooMany') return { text: waitText(t, wait), isError: true };
  if (wait > 0 && note === 'linkMailed') return { text: t('pages:deletion.linkMailed'), isError: false };
  if (wait > 0 && note === 'tooSoon' && state.step !== 'summary') {
    return { ...problem('tooSoon', undefined, wait), isError: false };
  }

  if (state.step === 'email') {
    if (note === 'email') return problem('email', 'email');
    if (link) return problem('linkExpired');
    if (visit && !until) return problem('expired');
  }
  if (state.step === 'code') {
    const { wrongTries, expiresAt } = state.attempt;
    if (wrongTries >= CODE_TRIES) return problem('codeLocked', 'code');
    if (expiresAt <= now) return problem('codeExpired', 'code');
    if (note === 'codeIncomplete') return problem(note, 'code');
    if (wrongTries > 0) return problem('codeWrong', 'code', CODE_TRIES - wrongTries);
    if (note === 'resent') return { text: t('pages:deletion.resent'), isError: false };
  }
  if (state.step === 'summary') {
    if (note === 'word' || note === 'payoutIban') return problem(note, note);
    if (note === 'activeOrders' || note === 'paymentInFlight') return problem(note);
  }
  return undefined;
}
