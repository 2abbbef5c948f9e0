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

/** One tab on a public page, with no scripts. Tabs that are given the same `cookies` are in one browser. */
export function pageVisitor(server, cookies = {}) {
  let url = '/delete-account';
  let hiddenFields = {};

  async function request(options) {
    const reply = await server.app.inject({ url, cookies, ...options });
    for (const { name, value } of reply.cookies) cookies[name] = value;
    if (reply.statusCode === 303) return request({ url: reply.headers.location });
    const inputs = [...reply.body.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)];
    if (inputs.length > 0) hiddenFields = Object.fromEntries(inputs.map(([, name, value]) => [name, value]));
    url = options?.url ?? url;
    return { status: reply.statusCode, text: reply.body, token: hiddenFields.token, url };
  }

  /** Fills in a form. The function that it gives posts that same form each time. */
  function fill(fields, headers = {}) {
    const post = {
      url,
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
      payload: new URLSearchParams({ ...hiddenFields, ...fields }).toString(),
    };
    return () => request(post);
  }

  const submit = (fields, headers = {}) => fill(fields, headers)();

  async function reachSummary({ email }) {
    await request({ url: '/delete-account' });
    await submit({ intent: 'sendCode', email });
    return submit({ intent: 'checkCode', code: await server.lastCode(email) });
  }

  return { open: request, fill, submit, reachSummary };
}
