// A shop in production mode, with a bank account and no card processor.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { brokenRules, redeem } from '../support/money';
import { startProductionEdges } from '../support/production';
import { launchCli, startServer } from '../support/server-process';
import { ok } from '../support/shop';
import { addMember } from '../support/staff';
import { camt, SENDER, SHOP_IBAN } from '../support/statement-files';
import { expect, expectAccessible } from './support';
import { givePassword, openCheckout, ordersOf, scanScreen, test as base } from './support/paying';

const GIVEN_IBAN = 'GB82WEST12345698765432';

const test = base.extend<{ production: any }>({
  production: async ({}, use) => {
    const edges = await startProductionEdges();
    const folder = mkdtempSync(join(tmpdir(), 'store-delivery-'));
    const settings = { ...edges.settings, BANK_IBAN: SHOP_IBAN, DATA_DIR: join(folder, 'data') };
    const server = await startServer({ ...settings, WEB_DIR: process.env.WEB_DIR ?? 'dist/web' }, ['serve']);
    async function dump() {
      const file = join(folder, 'backup');
      expect(await launchCli(['backup', file], { ...settings, PORT: server.PORT }).exit).toMatchObject({ code: 0 });
      return String(gunzipSync(await readFile(file)));
    }
    await use({ ...edges, url: server.url, dump });
    await Promise.all([server.stop('SIGKILL'), edges.close()]);
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ production }, use) => use(production.url),
  shop: ({ production }, use) => use(production.shopAt(production.url)),
});

test('a wallet is filled by statement and at the till, spent, and paid back', async ({
  page,
  context,
  see,
  shop,
  signedInAtStore,
  production,
}) => {
  test.slow();
  const { ann, products } = await signedInAtStore();
  await openCheckout(page, ann, products);
  await expect(see('payment-qr')).toBeChecked();
  await expect(see('payment-qr')).toContainText('At the counter');
  await expect(see('payment-wallet').or(see('payment-new'))).toHaveCount(0);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/top-up');
  await see('transfer-copy-reference').click();
  const reference = await page.evaluate(() => navigator.clipboard.readText());
  await see('transfer-qr').scrollIntoViewIfNeeded();
  expect(await scanScreen(page)).toBe(`BCD\n002\n1\nSCT\n\nCorner Grocers\n${SHOP_IBAN}\n\n\n${reference}`);

  await context.addCookies([
    { name: 'desk_token', value: (await addMember(shop, 'manager')).token, url: `${production.url}/desk` },
  ]);
  const desk = await context.newPage();
  const press = (name) => desk.getByRole('button', { name, exact: true }).click();
  async function upload(text) {
    await desk
      .getByLabel('The file from your bank')
      .setInputFiles({ name: 'bank.xml', mimeType: 'text/xml', buffer: Buffer.from(text) });
    await press('Preview');
  }
  const statement = camt([{ day: '2027-01-04', amount: '25.00', text: reference }], { closing: '1.00' });
  await desk.goto('/desk/bank');
  await upload(statement.slice(0, -30));
  await expect(desk.getByRole('alert')).toContainText('cut off');
  await upload(statement);
  await expect(desk.getByRole('alert')).toContainText('do not add up');
  await expectAccessible(desk);
  await press('Import');
  await expect(desk.getByRole('alert').first()).toContainText('Nothing was imported');
  await desk.getByRole('checkbox').check();
  await press('Import');
  await expect(desk.getByText('The statement was imported')).toBeVisible();
  await expect(see('top-up-arrived')).toContainText('€25.00');

  await page.getByText('At the till', { exact: true }).click();
  await desk.goto('/desk/top-ups');
  await expect(desk.getByRole('searchbox')).toBeFocused();
  await desk.keyboard.type(`${await scanScreen(page)}\n`);
  await expect(desk.getByRole('heading', { name: 'Ann' })).toBeVisible();
  await desk.getByLabel('Amount paid at the till').fill('5');
  await press('Add to wallet');
  await expect(see('top-up-arrived')).toContainText('€30.00');

  await page.goto('/checkout');
  await see('checkout-place').click();
  await expect(see('order-payment')).toContainText(/Wallet.*Paid/);
  await openCheckout(page, ann, products);
  await see('payment-qr').click();
  await see('checkout-place').click();
  await expect(see('order-payment')).toContainText(/At the counter.*Not paid/);
  await see('order-pay-by-qr').click();
  await see('qr-show').click();
  await givePassword(page, ann.password);
  await expect(see('pay-code')).toBeVisible();
  await ok(redeem(shop, await scanScreen(page)));
  await expect(see('qr-outcome')).toContainText('Payment complete');
  const orders = await ordersOf(ann);
  for (const order of orders)
    for (const status of ['ReadyForPickup', 'Completed']) await ok(shop.moveOrder(order, status));

  await page.goto('/wallet');
  await expect(see('wallet-transaction')).toContainText([
    `Corner Market · Order ${orders[0].number}`,
    'Order',
    'At the till',
    'Transfer',
  ]);
  await see('wallet-transaction').first().click();
  await expect(page).toHaveURL(`/order/${orders[0].id}`);

  await page.goto('/account-deletion');
  await expect(see('deletion-balance')).toContainText(/€17.00 to the bank account ending 3000.*€5.00 at the till/);
  await see('deletion-iban').fill(GIVEN_IBAN);
  await see('deletion-word').fill('DELETE');
  await see('deletion-submit').click();
  const codeMail = () => production.mailTo(ann.email).find(({ subject }) => subject.includes('delete'));
  await expect.poll(codeMail).toBeDefined();
  await see('code-input').fill(/\b\d{6}\b/.exec(codeMail().text)[0]);
  await expect(page).toHaveURL('/welcome');

  await desk.goto('/desk/owed');
  await expect(desk.getByRole('main')).toContainText(/€17.00.*DE89 3704.*€5.00.*GB82 WEST/s);
  for (const left of [1, 0]) {
    await desk.getByText('Mark as paid', { exact: true }).first().click();
    await press('Yes, it is paid');
    await expect(desk.getByText('Mark as paid', { exact: true })).toHaveCount(left);
  }
  expect(await brokenRules(shop)).toEqual([]);
  const dump = await production.dump();
  expect(dump).toContain('Corner Market');
  expect(dump).not.toMatch(new RegExp([SENDER.iban, SENDER.name, GIVEN_IBAN, reference].join('|')));
});
