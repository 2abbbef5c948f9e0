import { contract } from '../../../../core/contract';
import { CODE_LIFETIME_SECONDS } from '../../../../core/rules/limits';
import { resendCode, sendCode } from '../../../flows/accounts/one-time-codes';
import { signInMember } from '../../../flows/staff/sign-in';
import { endStaffSignIn } from '../../../modules/staff/members';
import { html } from '../../../text/html';
import { ipOf } from '../../caller';
import { parseOrRefuse } from '../../errors';
import { deskCookie } from '../cookies';
import { button, form } from '../forms';
import { DESK_PATH, type Guest, type Page, SIGN_IN_PATH, type View } from '../page';
import { link, withQuery } from '../parts';

/** After signing in, a link may lead to a page of the desk and nowhere else. */
const DESK_URL = /^\/desk(\/[\w-]+)*(\?[!-~]*)?$/;

function emailStep(guest: Guest): View {
  const { t } = guest;
  const body = form(guest, { name: 'sendCode', class: 'card' }, ({ input }) => [
    html`<p>${t('desk:signIn.lead')}</p>`,
    input('email', t('desk:signIn.email'), {
      kind: 'email',
      attributes: html`autocomplete="email" autofocus data-may-leave`,
    }),
    button(t('desk:signIn.sendCode')),
  ]);
  return { title: t('desk:signIn.title'), body };
}

function codeStep(guest: Guest): View {
  const { t } = guest;
  const body = [
    form(guest, { name: 'checkCode', class: 'card' }, ({ input }) => [
      html`<p>${t('desk:signIn.codeLead', { minutes: CODE_LIFETIME_SECONDS / 60 })}</p>`,
      input('code', t('desk:signIn.code'), { kind: 'code', attributes: html`autofocus data-may-leave` }),
      button(t('desk:signIn.submit')),
    ]),
    form(guest, { name: 'resend', class: 'actions' }, () => [
      button(t('desk:signIn.resend'), { look: 'quiet' }),
      link(withQuery(guest, { attempt: undefined }), t('desk:signIn.restart')),
    ]),
  ];
  return { title: t('desk:signIn.codeTitle'), body };
}

export const signInPage: Page<Guest> = {
  path: SIGN_IN_PATH,
  show: (guest) => (guest.query.attempt ? codeStep(guest) : emailStep(guest)),
  forms: {
    async sendCode(guest, typed) {
      const { ctx, request, language, formToken } = guest;
      const { email } = parseOrRefuse(contract['POST /staff/auth/code'].body, { email: typed.text('email') });
      // With this browser's token as the key, going back and asking again leads to the code that is already on its way.
      const { attemptId } = await sendCode(
        ctx,
        { purpose: 'staff', email, language, requestKey: formToken },
        ipOf(request),
      );
      return { goTo: SIGN_IN_PATH + withQuery(guest, { attempt: attemptId }) };
    },
    async resend({ ctx, request, query }) {
      const { attemptId } = parseOrRefuse(contract['POST /auth/resend'].body, { attemptId: query.attempt });
      await resendCode(ctx, attemptId, ipOf(request));
      return { notice: 'desk:signIn.resent' };
    },
    async checkCode({ ctx, request, query: { attempt, next = '' } }, typed) {
      const proof = { attemptId: attempt, code: typed.text('code'), requestKey: typed.text('_key') };
      const token = await signInMember(
        ctx,
        parseOrRefuse(contract['POST /staff/auth/verify'].body, proof),
        ipOf(request),
      );
      return { token, goTo: DESK_URL.test(next) ? next : DESK_PATH };
    },
    async signOut({ ctx, request }) {
      await endStaffSignIn(ctx, deskCookie(request, 'token') ?? '');
      return { token: null, goTo: SIGN_IN_PATH };
    },
  },
};
