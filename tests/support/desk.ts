import { randomUUID } from 'node:crypto';

/** A browser with no scripts at the desk, signed in as `member` if one is given. It follows no redirect. */
export function deskVisitor(server, member = undefined) {
  const cookies = member ? { desk_token: member.token } : {};

  async function request(options) {
    const reply = await server.app.inject({ cookies, ...options });
    for (const { name, value } of reply.cookies) cookies[name] = value;
    return { status: reply.statusCode, body: reply.body, headers: reply.headers, cookies: reply.cookies };
  }

  const open = (url) => request({ url });

  /** Posts the form of that name. A list in `fields` is posted as several values. */
  async function submit(url, form, fields = {}, headers = {}) {
    const [, token] = /name="_token" value="([^"]+)"/.exec((await open('/desk/sign-in')).body);
    const pairs = Object.entries({ _form: form, _token: token, _key: randomUUID(), ...fields });
    return request({
      url,
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
      payload: String(
        new URLSearchParams(pairs.flatMap(([name, values]) => [values].flat().map((value) => [name, value]))),
      ),
    });
  }

  return { open, submit };
}
