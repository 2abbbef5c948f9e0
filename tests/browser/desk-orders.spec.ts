import { makePayCode, payRequest, QR, reload } from '../support/money';
import { line, makeReady, orderLines, refund, tick } from '../support/picking';
import { ok } from '../support/shop';
import { accessibilityFaults, expect, test } from './support';
import { deskHands } from './support/desk';

/** Opens the board of a new store that has one unpaid order of this many lines. */
async function openBoard(page, shop, lines = 3) {
  const store = await shop.openStore(
    Array.from({ length: lines }, (_, index) => ({ name: `Item ${index}.`, costPrice: '1.00' })),
  );
  const ann = await shop.signUp({ balance: '50.00' });
  const place = () =>
    orderLines(
      ann,
      store.products.map((product) => [product]),
      { payment: QR },
    );
  const order = await place();
  await page.goto('/demo/desk');
  await page.goto(`/desk/stores/${store.id}`);
  return { ann, order, place, orderUrl: `/desk/orders/${order.id}` };
}

const item = (page, index, pressed = undefined) => page.getByRole('button', { name: `Item ${index}.`, pressed });
const picks = async (shop, order) => (await reload(shop, order)).lines.map(({ pickedQty }) => pickedQty);

test('the board rings for a new order, and says when it has lost the server', async ({ page, shop, context }) => {
  await page.addInitScript(() => {
    OscillatorNode.prototype.start = () => void (document.body.dataset.rang = 'yes');
    OscillatorNode.prototype.stop = () => {};
  });
  const { place } = await openBoard(page, shop);
  await page.getByLabel('Sound').check();
  await page.reload();
  await page.getByRole('searchbox').click();
  await page.keyboard.type('half typed');
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('does not answer');
  await expect(page.locator('body')).not.toHaveAttribute('data-rang');

  const { number } = await place();
  await context.setOffline(false);
  await expect(page.getByRole('link', { name: number })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.locator('body')).toHaveAttribute('data-rang');
  await expect(page).toHaveTitle(/^\(2\)/);
  await expect(page.getByRole('searchbox')).toHaveValue('half typed');
});

test('25 lines with nothing missing are ready in three taps, and not by a double tap', async ({ page, shop }) => {
  const { order } = await openBoard(page, shop, 25);
  const { follow, confirm, expectNotice } = deskHands(page);
  await follow(`${order.number} Ann`);
  await page.getByText('Ready for pickup').dblclick();
  await confirm('Ready for pickup', 'Yes, all packed');
  await expectNotice('Packed');
  expect(await reload(shop, order)).toMatchObject({ status: 'ReadyForPickup', finalTotal: '25.00' });
});

test('quick taps and scans on a slow link all count, and one that fails says so', async ({ page, shop, context }) => {
  const { order, orderUrl } = await openBoard(page, shop, 4);
  const { scan } = deskHands(page);
  await page.goto(orderUrl);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(orderUrl, (route) => held.then(() => route.continue()), { times: 1 });
  await item(page, 0).click();
  await item(page, 1).click();
  await scan('SKU-2');
  release();
  await expect(page.getByText('Lines ticked: 3 of 4')).toBeVisible();
  await scan('4006381333931');
  await expect(page.getByText('not on the order')).toBeVisible();

  await context.setOffline(true);
  await item(page, 3).click();
  await expect(page.getByText('may not have been saved')).toBeVisible();
  await context.setOffline(false);
  await page.reload();
  await item(page, 0, true).click();
  await expect(item(page, 0, false)).toBeVisible();
  expect(await picks(shop, order)).toEqual([null, 1, 1, null]);
});

test("two pickers see each other's ticks, and neither overwrites the other", async ({ page, shop, context }) => {
  const { order, orderUrl } = await openBoard(page, shop);
  const other = await context.newPage();
  for (const tab of [page, other]) await tab.goto(orderUrl);
  await Promise.all([item(page, 0).click(), item(other, 1).click()]);
  for (const tab of [page, other]) await expect(tab.getByText('Lines ticked: 2 of 3')).toBeVisible();

  await deskHands(page).follow('Short: Item 2.');
  await expect(page.getByLabel('How many did you find?')).toBeVisible();
  await item(other, 2).click();
  await expect(item(other, 2, true)).toBeVisible();
  await deskHands(page).press('Save');
  await expect(page.getByRole('alert')).toContainText('Someone else');
  expect(await picks(shop, order)).toEqual([1, 1, 1]);
});

test('a request can be paid by its typed code, and then says so by itself', async ({ page, shop }) => {
  const { ann, order, orderUrl } = await openBoard(page, shop);
  const { press, follow, expectNotice, expectFact } = deskHands(page);
  await makeReady(shop, order);
  await page.goto(orderUrl);
  await press('Show a QR request');
  const typed = await page.getByText(/^(\w{4} ){3}\w{4}$/).innerText();
  await ok(payRequest(ann, { reference: typed.replaceAll(' ', '') }));
  await expectNotice('Paid');
  await follow('Back to the order');
  await expectFact('Still to pay', '0.00');
});

test('the camera ticks a line and takes a pay-code, and says when it is not allowed', async ({ page, shop }) => {
  // Desktop Chromium has no barcode reader of its own, so the reader and the camera are stand-ins.
  await page.addInitScript(() => {
    (window as any).BarcodeDetector = function () {
      return { detect: async () => [{ rawValue: sessionStorage.inView }] };
    };
    navigator.mediaDevices.getUserMedia = async () => {
      if (!sessionStorage.inView) throw new DOMException('Denied', 'NotAllowedError');
      const canvas = document.createElement('canvas');
      setInterval(() => canvas.getContext('2d').fillRect(0, 0, 9, 9), 50);
      return canvas.captureStream();
    };
  });
  const { ann, order, orderUrl } = await openBoard(page, shop);
  const { press, confirm, expectNotice } = deskHands(page);
  const holdUp = (code) =>
    page.evaluate((text) => sessionStorage.setItem('inView', text), code).then(() => press('Scan with the camera'));
  await page.goto(orderUrl);
  await holdUp('');
  await expect(page.getByRole('dialog')).toContainText('could not be used');
  await press('Back to the desk');
  await holdUp('SKU-1');
  await expect(item(page, 1, true)).toBeVisible();
  await confirm('Ready for pickup', 'Yes, all packed');
  await expectNotice('Packed');
  await holdUp((await ok(makePayCode(ann, order))).qr);
  await expectNotice('has been taken');
});

/** A day's work at a store with slots: orders at every stage, one of them half picked. Gives its pages by name. */
async function busyDay(shop) {
  // prettier-ignore
  const shelves = [
    ['Gala apples', 'Fruit and vegetables', '1 kg', '2.10'], ['Carrots', 'Fruit and vegetables', '500 g', '0.85'],
    ['Farm cheese', 'Dairy', '500 g', '6.45', true], ['Whole milk', 'Dairy', '1 l', '1.20'],
    ['Rolled oats', 'Pantry', '500 g', '1.15'], ['Chopped tomatoes in their own juice, with no added salt', 'Pantry', '400 g', '0.79'],
    ['Semi-skimmed milk', 'Dairy', '1 l', '1.10'],
  ];
  const items = shelves.map(([name, category, unit, costPrice, soldByWeight]) => ({
    name,
    category,
    unit,
    costPrice,
    soldByWeight,
    vatRate: 9,
  }));
  const store = await shop.openStore(items, { name: 'Quay Co-op', slots: { pickup: { minutes: 60, capacity: 3 } } });
  const [apples, , cheese, milk, , , semi] = store.products;
  const basket = store.products.slice(0, 6).map((product, index) => [product, 1 + (index % 2)]);
  const orders = [];
  for (const [index, name] of ['Ann Bakker', 'Bo Müller', 'Chidi Okafor', 'Dana Levi', 'Emre Yılmaz'].entries()) {
    const shopper = await shop.signUp({ name, balance: '50.00' });
    await ok(shopper.call('PATCH /profile', { body: { phone: '+31 20 123 4567' } }));
    const { id } = await shopper.addAddress(1, { line2: 'Flat 3', note: 'Ring twice' });
    const choices = [{ mode: 'delivery', addressId: id, substitutes: true }, { payment: QR }][index];
    orders.push(await orderLines(shopper, basket.slice(0, 6 - index), choices));
  }
  const [picking, ready, done] = orders;
  await ok(
    tick(shop, picking, line(apples, 1), line(cheese, 1, { grams: 460 }), line(milk, 0, { substitute: line(semi, 2) })),
  );
  for (const order of [ready, done]) await makeReady(shop, order);
  await ok(shop.moveOrder(done, 'Completed'));
  await ok(refund(shop, done, { lines: [line(apples, 1)] }));
  return {
    board: `stores/${store.id}`,
    found: `stores/${store.id}?q=a`,
    totals: `stores/${store.id}/totals`,
    picking: `orders/${picking.id}`,
    label: `orders/${picking.id}/lines/${cheese.id}?label=2112345004600`,
    handover: `orders/${ready.id}`,
    refund: `orders/${done.id}/refund`,
    receipt: `orders/${done.id}/receipt`,
    report: `stores/${store.id}/report`,
  };
}

const LOOKS = [
  { width: 360, colorScheme: 'light' },
  { width: 1280, colorScheme: 'dark' },
] as const;

test('the pages of a busy day are accessible, fit their width, and print without controls', async ({ page, shop }) => {
  test.slow();
  const pages = await busyDay(shop);
  await page.goto('/demo/desk');
  const { SCREENSHOTS } = process.env;
  const keepPicture = (file) =>
    SCREENSHOTS && page.screenshot({ path: `${SCREENSHOTS}/desk/${file}.png`, fullPage: true });
  for (const [name, path] of Object.entries(pages)) {
    for (const { width, colorScheme } of LOOKS) {
      await page.setViewportSize({ width, height: 844 });
      await page.emulateMedia({ colorScheme, media: 'screen' });
      await page.goto(`/desk/${path}`);
      expect.soft(await accessibilityFaults(page), name).toEqual([]);
      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBeLessThanOrEqual(width);
      await keepPicture(`${width}/${name}`);
    }
    if ((await page.getByRole('button', { name: 'Print' }).count()) === 0) continue;
    await page.setViewportSize({ width: 720, height: 844 });
    await page.emulateMedia({ media: 'print' });
    await expect.soft(page.locator('nav:visible, input:visible, .button:visible'), name).toHaveCount(0);
    await keepPicture(`printed/${name}`);
  }
});

test('a count is kept through a search for a substitute, and Back passes a refused form', async ({ page, shop }) => {
  const { products } = await shop.openStore([{ name: 'Whole milk' }, { name: 'Skimmed milk' }]);
  const order = await orderLines(await shop.signUp(), [[products[0], 6]], { payment: QR, substitutes: true });
  const { fill, follow, press } = deskHands(page);
  await page.goto('/demo/desk');
  await page.goto(`/desk/orders/${order.id}`);
  await follow('Short: Whole milk');
  await fill({ 'How many did you find?': '40', 'Find a substitute by name or barcode': 'skimmed' });
  await press('Search');
  await expect(page).toHaveURL(/q=skimmed/);
  await expect(page.getByLabel('How many did you find?')).toHaveValue('40');

  await press('Save');
  await expect(page.getByText('from 0 to 6')).toBeVisible();
  await fill({ 'How many did you find?': '4' });
  await press('Save');
  await expect(page.getByText('Picked: 4')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: '6 × Whole milk' })).toBeVisible();
});
