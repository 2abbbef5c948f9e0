import type { Refusal } from '../../../refusal';
import type { Translate } from '../../../text/translate';

/** Something to tell the visitor. One that names a field is shown on it. */
export interface Problem {
  text: string;
  field?: string;
}

function keyAndField({ code, details }: Refusal): [key: string, field?: string] {
  switch (code) {
    case 'invalid': {
      const [field = ''] = Object.keys(details.fields ?? {});
      return [{ email: 'email', code: 'codeIncomplete', word: 'word' }[field] ?? 'expired', field];
    }
    case 'code_wrong':
      return ['codeWrong', 'code'];
    case 'code_locked':
      return ['codeLocked', 'code'];
    case 'code_expired':
      return ['codeExpired', 'code'];
    case 'resend_too_soon':
      return ['tooSoon'];
    case 'too_many_requests':
      return ['tooMany'];
    case 'payment_in_flight':
      return ['paymentInFlight'];
    case 'active_orders':
      return ['activeOrders'];
    default:
      return ['expired'];
  }
}

export function describeProblem(t: Translate, refusal: Refusal): Problem {
  const [key, field] = keyAndField(refusal);
  const count = (refusal.details.triesLeft ?? refusal.details.retryInSeconds) as number | undefined;
  return { text: t(`pages:deletion.problems.${key}`, { count, word: t('pages:deletion.word') }), field };
}
