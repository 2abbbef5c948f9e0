import { newEmail, ok, PASSWORD } from './shop';

/** Any six digits but these. */
export const otherThan = (code) => (code === '000000' ? '000001' : '000000');

/** The status of a reply, and its refusal code if it has one. */
export const outcome = ({ status, body }) => [status, body?.error?.code].join(' ').trim();

/** Short names for the steps of the code flows. */
export function accountSteps(server) {
  const post = (path, body, options = {}) => server.call(`POST ${path}`, { body, ...options });
  const askToSignUp = (email, changes = {}, options = {}) =>
    post('/auth/signup', { name: 'Ann', email, password: PASSWORD, language: 'en', ...changes }, options);

  async function withCode(request, email) {
    const { attemptId } = await ok(request);
    return { attemptId, code: await server.lastCode(email) };
  }

  const deletionCode = (shopper) => withCode(shopper.call('POST /account/deletion/code'), shopper.email);

  return {
    post,
    askToSignUp,
    withCode,
    async pendingSignUp(email = newEmail(), changes = {}) {
      return { email, ...(await withCode(askToSignUp(email, changes), email)) };
    },
    verify: ({ attemptId }, code, options = {}) => post('/auth/verify', { attemptId, code }, options),
    resend: ({ attemptId }, options = {}) => post('/auth/resend', { attemptId }, options),
    logIn: (email, password = PASSWORD, options = {}) => post('/auth/login', { email, password }, options),
    refresh: ({ refreshToken }) => post('/auth/refresh', { refreshToken }),
    profile: ({ accessToken }) => server.call('GET /profile', { token: accessToken }),
    deviceSecret: (shopper, kind) =>
      ok(shopper.call('POST /account/device-secrets', { body: { password: shopper.password, kind } })),
    deletionCode,
    deleteAccount: async (shopper) => shopper.call('DELETE /account', { body: await deletionCode(shopper) }),
  };
}

/** A visitor of the request page, with a cookie jar and no scripts. */
export function pageVisitor(server) {
  const cookies = {};
  let token;

  async function request(options) {
    const reply = await server.app.inject({ url: '/delete-account', cookies, ...options });
    for (const { name, value } of reply.cookies) cookies[name] = value;
    if (reply.statusCode === 303) return request({ url: reply.headers.location });
    token = /name="token" value="([^"]+)"/.exec(reply.body)?.[1];
    return { status: reply.statusCode, text: reply.body, token };
  }

  const submit = (fields, headers = {}) =>
    request({
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
      payload: new URLSearchParams({ token, ...fields }).toString(),
    });

  async function reachSummary({ email }) {
    await request();
    await submit({ intent: 'sendCode', email });
    return submit({ intent: 'checkCode', code: await server.lastCode(email) });
  }

  return { open: request, submit, reachSummary };
}
