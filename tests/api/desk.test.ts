import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { deskVisitor } from '../support/desk';
import { STORE_FORM } from '../support/desk-samples';
import { startServer, useServer } from '../support/server';
import { newEmail, ok } from '../support/shop';
import { addMember } from '../support/staff';

const server = useServer();
let head;
beforeAll(async () => void (head = deskVisitor(server, await addMember(server, 'manager'))));

async function openStore(changes) {
  const { status, body, headers } = await head.submit('/desk/stores/new', 'save', { ...STORE_FORM, ...changes });
  if (status === 303) return ok(server.call(`GET /stores/${headers.location.split('/')[3]}`));
  return { refused: [...body.matchAll(/name="([\w.]+)"[^>]*aria-invalid/g)].map(([, name]) => name) };
}

describe('signing in', () => {
  test.for([
    ['/desk/tickets?status=closed', '/desk/tickets?status=closed'],
    ['//elsewhere.example/desk', '/desk'],
    ['/desk/../..//elsewhere.example', '/desk'],
  ])('from a link to %s leads to %s, also when each step is sent twice', async ([next, expected]) => {
    const email = newEmail();
    await ok(server.staff('POST /staff/members', { body: { email, name: 'Bo', role: 'manager' } }));
    const browser = deskVisitor(server);
    const askForCode = () => browser.submit(`/desk/sign-in?${new URLSearchParams({ next })}`, 'sendCode', { email });
    const codePage = (await askForCode()).headers.location;
    expect((await askForCode()).headers.location).toBe(codePage);
    expect(await server.mailTo(email)).toHaveLength(1);

    const fields = { code: await server.lastCode(email), _key: randomUUID() };
    await browser.submit(codePage, 'checkCode', fields);
    const { headers, cookies } = await browser.submit(codePage, 'checkCode', fields);
    expect(headers.location).toBe(expected);
    expect(cookies.find(({ name }) => name === 'desk_token')).toMatchObject({
      httpOnly: true,
      sameSite: 'Lax',
      path: '/desk',
    });
    expect((await browser.open(expected)).status).toBe(200);
  });

  test('ends with removal, and with signing out even for a copy of the cookie', async () => {
    const [removed, leaving] = [await addMember(server, 'picker'), await addMember(server, 'picker')];
    await head.submit(`/desk/staff/${removed.id}`, 'remove');
    await deskVisitor(server, leaving).submit('/desk/sign-in', 'signOut');
    for (const member of [removed, leaving, { token: server.ctx.deployment.staffKey }]) {
      expect((await deskVisitor(server, member).open('/desk')).headers.location).toBe('/desk/sign-in?next=%2Fdesk');
    }
  });

  test("is skipped by the demo's link, on this computer only", async () => {
    const browser = deskVisitor(server);
    await browser.open('/demo/desk');
    expect((await browser.open('/desk/staff')).status).toBe(200);
    expect((await server.app.inject({ url: '/demo/desk', remoteAddress: '192.0.2.7' })).statusCode).toBe(403);
  });
});

describe('a form', () => {
  const storesNamed = async (name) =>
    (await ok(server.call('GET /stores?limit=100'))).items.filter((store) => store.name === name);

  test('from another site changes nothing, and is not shown back', async () => {
    const fields = { ...STORE_FORM, name: 'Forged' };
    const replies = [
      await head.submit('/desk/stores/new', 'save', { ...fields, _token: 'guess' }),
      await head.submit('/desk/stores/new', 'save', fields, { origin: 'https://elsewhere.example' }),
    ];
    for (const { status, body } of replies) expect([status, body.includes('Forged')]).toEqual([403, false]);
    expect(await storesNamed('Forged')).toEqual([]);
  });

  test('that is sent twice acts once', async () => {
    const fields = { name: 'Twice', _key: randomUUID() };
    const [first, second] = await Promise.all([openStore(fields), openStore(fields)]);
    expect(second.id).toBe(first.id);
    expect(await storesNamed('Twice')).toHaveLength(1);
  });

  test.for([300, 12_000])('with a name of %i characters is shown again whole, as text', async (length) => {
    const name = '"><b>'.padEnd(length, 'x');
    const { status, body } = await head.submit('/desk/stores/new', 'save', { ...STORE_FORM, name });
    expect(status).toBe(400);
    expect(body).toContain(`value="&quot;&gt;&lt;b&gt;${name.slice(5)}"`);
    expect(body).toContain('value="0,5"');
    expect(body).toContain('This is too long');
  });
});

describe("the store's form", () => {
  test.for([
    '52.0907, 5.1214',
    '52,0907 5,1214',
    'https://www.google.com/maps/place/Co-op/@52.1,5.2,17z/data=!8m2!3d52.0907!4d5.1214',
    'https://www.openstreetmap.org/#map=17/52.0907/5.1214',
    'https://maps.apple.com/?ll=52.0907%2C5.1214',
  ])('reads the position %s', async (lat) => {
    expect(await openStore({ lat })).toMatchObject({ lat: 52.0907, lng: 5.1214 });
  });

  test("takes the city's centre in the chosen country for a blank position", async () => {
    expect((await openStore({ lat: '', postcode: 'N6A', city: 'London', country: 'CA' })).lng).toBeCloseTo(-81.2, 0);
  });

  test('reads hours as people write them', async () => {
    const typed = { 'openHours.mon': '9 – 12.30; 14:00-18', 'openHours.sat': '18:00-02:00' };
    expect((await openStore(typed)).openHours).toEqual({
      mon: [
        ['09:00', '12:30'],
        ['14:00', '18:00'],
      ],
      sat: [['18:00', '02:00']],
    });
  });

  test.for([
    { lat: '52,37', baseFee: '1.000', 'openHours.tue': '9-5', phone: 'ask Bo' },
    { lat: '52, 200', email: 'shop', prepMinutes: '' },
  ])('marks each field that it cannot read in %o', async (typed) => {
    expect((await openStore(typed)).refused.sort()).toEqual(Object.keys(typed).sort());
  });

  test('guesses no position for a name that several cities have', async () => {
    expect(await openStore({ lat: '', postcode: '62701', city: 'Springfield', country: 'US' })).toEqual({
      refused: ['lat'],
    });
  });
});

test('an unknown page, a malformed id and too many requests each get a page that says so', async () => {
  for (const path of ['/desk/nothing', '/desk/tickets/1', '/desk/stores/1/settings']) {
    expect(await head.open(path)).toMatchObject({
      status: 404,
      body: expect.stringContaining('belongs to another store'),
    });
  }
  const limited = await startServer({ database: server.ctx.database, ipRateLimit: 1 });
  onTestFinished(limited.close);
  const { open } = deskVisitor(limited);
  await open('/desk/sign-in');
  expect(await open('/desk/sign-in')).toMatchObject({ status: 429, body: expect.stringContaining('role="alert"') });
});
