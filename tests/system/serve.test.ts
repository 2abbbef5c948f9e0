import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { launchCli, SECRET, STAFF_KEY } from '../support/server-process';
import { CARD_THAT_PAYS, ok } from '../support/shop';
import { productionSetUp, SERVE } from './production';
import { followOrder, serverForTest, tempFolder } from './support';

const AT_HANDOVER = { payment: { method: 'qr' } };

test(
  'serve sells at handover, drains on SIGTERM, and takes cards once a processor is connected',
  { timeout: 120_000 },
  async () => {
    const { settings, shopAt } = await productionSetUp();
    const env = { ...settings, DATA_DIR: tempFolder() };
    const server = await serverForTest(env, SERVE);
    const shop = shopAt(server.url);

    expect(await ok(shop.call('GET /config'))).toMatchObject({ demo: false, cardsEnabled: false });
    expect((await ok(shop.call('GET /stores?lat=52.123456&lng=4.654321'))).items).toEqual([]);
    for (const path of ['/demo', '/api/demo/mail']) expect((await fetch(server.url + path)).status).toBe(404);
    expect((await shop.call('GET /health')).headers['strict-transport-security']).toContain('max-age');

    const [product] = (await shop.openStore()).products;
    const shopper = await shop.signUp({ name: 'Wilhelmina' });
    await expect(shopper.addCard()).rejects.toThrow('cards_unavailable');
    const order = await ok(shopper.order(product, AT_HANDOVER));
    const stream = await followOrder(server.url, order, shopper);

    // A request whose body is still to come when the signal arrives.
    const slow = request(`${server.url}/api/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(slow, 'continue');
    const exit = server.stop('SIGTERM');
    await expect.poll(() => stream.ended).toBe('cleanly');
    slow.end(JSON.stringify({ email: shopper.email, password: shopper.password }));
    expect((await once(slow, 'response'))[0].resume().statusCode).toBe(200);
    const { code, output } = await exit;
    expect(code).toBe(0);

    const log = output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(log).toContainEqual(
      expect.objectContaining({ reqId: expect.any(String), route: '/api/orders', status: 201 }),
    );
    const secrets = [
      SECRET,
      STAFF_KEY,
      CARD_THAT_PAYS,
      '52.123456',
      shopper.email,
      shopper.name,
      shopper.password,
      shopper.accessToken,
    ];
    expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);

    expect(await launchCli(['demo', '--no-web'], env).exit).toMatchObject({
      code: 1,
      output: expect.stringContaining('made in production mode'),
    });

    const CARD_PROCESSOR = join(env.DATA_DIR, 'processor.mjs');
    writeFileSync(CARD_PROCESSOR, 'export default { async charge() {} };');
    expect((await launchCli(SERVE, { ...env, CARD_PROCESSOR }).exit).output).toContain(
      'lacks tokenise, lookUp, refund',
    );
    writeFileSync(
      CARD_PROCESSOR,
      `export default {
      tokenise: async () => ({ tokenRef: 'token', brand: 'Visa' }),
      charge: async ({ key }) => ({ status: 'succeeded', reference: key }),
      lookUp: async () => null, refund: async () => {}, forget: async () => {},
    };`,
    );
    await serverForTest({ ...env, CARD_PROCESSOR, PORT: server.PORT }, SERVE);
    await ok(shopper.call('POST /wallet/topup', { body: { amount: '7.50', cardId: (await shopper.addCard()).id } }));
    expect(await shopper.balance()).toBe('7.50');
  },
);

test('serve without settings names each one that is missing', async () => {
  const { code, output } = await launchCli(SERVE).exit;
  expect(code).toBe(1);
  expect(output.match(/\w+(?= is not set)/g)).toEqual([
    'SECRET',
    'STAFF_KEY',
    'SMTP_URL',
    'PUBLIC_URL',
    'OPERATOR_NAME',
  ]);
});
