// A shop's first day, in production mode with a real mail server. After `staff add`, staff use only the browser.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test as base } from '@playwright/test';
import { referenceOf } from '../support/bank';
import { brokenRules, makePayCode, QR } from '../support/money';
import { orderLines } from '../support/picking';
import { startProductionEdges } from '../support/production';
import { launchCli, startServer } from '../support/server-process';
import { ok } from '../support/shop';
import { deskHands } from './support/desk';

const PRICE_LIST = `sku,name,category,unit,price incl vat,stock,vat rate,sold by weight,barcode
OATS,Rolled oats,Pantry,500 g,1.50,20,9,no,4006381333931
12345,Farm cheese,Dairy,500 g,6.00,20,9,yes,
MILK,Whole milk,Dairy,1 l,1.20,20,9,no,
SEMI,Semi-skimmed milk,Dairy,1 l,1.10,20,9,no,
SOAP,Hand soap,Household,1 piece,2.00,20,21,no,
`;

const test = base.extend<{ production: any }>({
  production: async ({}, use) => {
    const edges = await startProductionEdges();
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'store-delivery-'));
    const server = await startServer({ ...edges.settings, DATA_DIR }, ['serve', '--no-web']);
    await use({ ...edges, url: server.url, shop: edges.shopAt(server.url) });
    await server.stop();
    await edges.close();
    rmSync(DATA_DIR, { recursive: true });
  },
});

test('a day from opening a store to reading its report', async ({ page, production }) => {
  test.slow();
  const { url, shop, settings, mailTo } = production;
  const { press, follow, fill, scan, confirm, expectNotice, expectFact } = deskHands(page);
  const adding = ['staff', 'add', 'mo@coop.example', '--name', 'Mo', '--role', 'manager', '--url', url];
  expect(await launchCli(adding, { STAFF_KEY: settings.STAFF_KEY }).exit).toMatchObject({ code: 0 });

  await test.step('sign in, open a store and upload a list', async () => {
    await page.goto(`${url}/desk`);
    await fill({ 'E-mail address': 'mo@coop.example' });
    await press('Send me a code');
    await fill({ Code: await shop.lastCode('mo@coop.example') });
    await press('Sign in');
    await follow('Open a new store');
    await fill({ Name: 'Quay Co-op', Postcode: '1012', City: 'Amsterdam', Position: '52.37, 4.89', 'Base fee': '2' });
    await fill({ 'Delivery distance in km': '5' });
    await page.getByLabel('Country').selectOption('NL');
    await press('Open the store');
    await follow('Products');
    await follow('Upload a price list');
    await page
      .getByLabel('File')
      .setInputFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(PRICE_LIST) });
    await press('Show the preview');
    await press('Apply the price list');
    await expectNotice('has been applied');
  });

  const [store] = (await ok(shop.call('GET /stores'))).items;
  const { items } = await ok(shop.call(`GET /stores/${store.id}/products`));
  const [oats, cheese, milk, soap] = ['Rolled', 'Farm', 'Whole', 'Hand'].map((word) =>
    items.find(({ name }) => name.startsWith(word)),
  );
  const [ann, bo] = [await shop.signUp({ name: 'Ann Bakker' }), await shop.signUp({ name: 'Bo Müller' })];

  await test.step('top up a wallet, and see three orders arrive', async () => {
    await follow('Top-ups');
    await scan(await referenceOf(ann));
    await page.locator('[name=amount]').fill('40');
    await page.keyboard.press('Enter');
    await expect.poll(ann.balance).toBe('40.00');
    await follow('Orders');
    await expect(page.getByText('No open orders')).toBeVisible();
  });
  const address = await ann.addAddress(0, { line2: 'Flat 3', note: 'Ring twice' });
  await ok(ann.call('PATCH /profile', { body: { phone: '+31612345678' } }));
  const delivery = { mode: 'delivery', addressId: address.id, substitutes: true, note: 'No plastic bags' };
  const weekly = await orderLines(ann, [[oats, 2], [cheese], [milk, 2], [soap, 3]], delivery);
  const counter = await orderLines(ann, [[oats]], { payment: QR });
  const noShow = await orderLines(bo, [[oats]], { payment: QR });
  await expect(page.getByRole('region', { name: 'New' }).getByRole('link')).toHaveCount(3);

  await test.step('pick one with a short, a weight and a substitute', async () => {
    await follow(`${weekly.number} Ann Bakker`);
    for (const text of ['Flat 3', 'Ring twice', 'No plastic bags', '+31'])
      await expect(page.getByRole('main')).toContainText(text);
    await scan('4006381333931');
    await expect(page.getByRole('button', { name: 'Rolled oats', pressed: true })).toBeVisible();
    await scan('2112345004600');
    await press('460 g');
    await follow('Short: Hand soap');
    await fill({ 'How many did you find?': '2' });
    await press('Save');
    await follow('Short: Whole milk');
    await page.getByRole('radio', { name: 'Semi-skimmed milk' }).check();
    await press('Save');
    await press('Send out for delivery');
    // 3.00 of oats, 5.52 of cheese, 2.20 of milk, 4.00 of soap and the fee of 2.00.
    await expectNotice('Packed');
    await expectFact('Total', '16.72');
    expect(await ann.balance()).toBe('23.28');
    expect((await ok(shop.call(`GET /products/${soap.id}`))).stock).toBe(0);
  });

  await test.step('hand over two orders', async () => {
    await confirm('Hand over', 'Yes, complete it');
    await follow(`${counter.number} Ann Bakker`);
    await confirm('Ready for pickup', 'Yes, all packed');
    await expectNotice('Packed');
    await scan((await ok(makePayCode(ann, counter))).qr);
    await expectNotice('has been taken');
    await confirm('Hand over', 'Yes, complete it');
    await expectNotice('is completed');
  });

  await test.step('refund a line, and read the receipt', async () => {
    await scan(weekly.number);
    await follow(`${weekly.number} Ann Bakker`);
    await follow('Refund');
    await fill({ 'Rolled oats': '1', Reason: 'Torn bag' });
    await confirm('Refund', 'Yes, refund');
    await expectFact('Paid, less refunds', '15.22');
    await follow('Receipt');
    await expect(page.getByRole('main')).toContainText(
      /460 g.*2 × Semi-skimmed.*2 × Hand soap.*16\.72.*Paid back.*1\.50/s,
    );
  });

  await test.step('close a no-show, and bar its shopper', async () => {
    await follow('Orders');
    await follow(`${noShow.number} Bo Müller`);
    await confirm('Ready for pickup', 'Yes, all packed');
    await follow('Close the order');
    await page.getByLabel('Not collected').check();
    await press('Yes, close it');
    await expectNotice('has been closed');
    await confirm('Bar from ordering unpaid', 'Yes, bar them');
    await expectNotice('Saved');
    expect((await bo.order(oats, { payment: QR })).body.error.reason).toBe('barred');
  });

  await test.step('read the report', async () => {
    await follow('Report');
    // Wide enough for a run that passes midnight.
    await fill({ 'First day': '2020-01-01' });
    await press('Show');
    const figures = {
      Sales: '18.22',
      Refunds: '1.50',
      Takings: '16.72',
      Wallet: '16.72',
      'Paid in at this till': '40.00',
      'In all wallets now': '23.28',
    };
    for (const [label, amount] of Object.entries(figures)) await expectFact(label, amount);
    const [download] = await Promise.all([page.waitForEvent('download'), follow('Download as CSV')]);
    expect(readFileSync(await download.path(), 'utf8')).toContain('Takings by VAT rate,21%,4.00,0.69');
  });

  expect(await brokenRules(shop)).toEqual([]);
  await expect
    .poll(() =>
      mailTo(ann.email)
        .map(({ text }) => text)
        .join(),
    )
    .toMatch(/Torn bag.*Farm cheese, 460 g: €5\.52/s);
});
