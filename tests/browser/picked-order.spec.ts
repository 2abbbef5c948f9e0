import { close, line, makeReady, orderLines, pick, refund } from '../support/picking';
import { ok } from '../support/shop';
import { expect, expectAccessible } from './support';
import { test } from './support/paying';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('an open order shows its pick, refunds and closing live, with a receipt and a way to ask', async ({
  page,
  see,
  shop,
  signedInAtStore,
}) => {
  const items = ['Bread', 'Milk', 'Eggs', 'Cheese', 'Butter', 'Margarine'].map((name) => ({
    name,
    vatRate: 9,
    soldByWeight: name === 'Cheese',
  }));
  const { ann, products } = await signedInAtStore({ balance: '50.00', items, store: { phone: '+31 20 123 4567' } });
  const [bread, milk, eggs, cheese, butter, margarine] = products;
  const order = await orderLines(ann, [[bread], [milk], [eggs, 3], [cheese], [butter]], { substitutes: true });
  await page.goto(`/order/${order.id}`);
  await expect(see('order-final-total')).toHaveText('€28.00');
  await expect(see('order-call')).toContainText('4567');

  await ok(
    pick(shop, order, [
      line(eggs, 1),
      line(cheese, 1, { grams: 750 }),
      line(butter, 0, { substitute: line(margarine, 1) }),
    ]),
  );
  await expect(see('order-final-total')).toHaveText('€19.00');
  await expect(see('order-line')).toHaveText([/Packed: 1 of 3/, /€3\.00.*Weighed: 750 g/, /Substitute: 1 × Margarine/]);
  await see('order-all-lines').click();
  await expect(see('order-line')).toHaveCount(5);

  await makeReady(shop, order);
  await ok(refund(shop, order, { lines: [line(bread, 1)] }));
  await expect(see('order-refund')).toHaveText([/€9\.00.*What was packed cost less/, /€4\.00.*Bruised · 1 × Bread/]);
  await expectAccessible(page);

  await see('order-receipt').click();
  await see('receipt-share').click();
  await expect(see('toast')).toContainText('The receipt is copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Total: €19\.00.*9% VAT included in €19\.00: €1\.57.*Refund: -€4\.00/s,
  );
  await see('header-back').click();

  await ok(close(shop, order));
  await expect(see('order-closed')).toContainText('it was not picked up');
  await see('order-ask').click();
  await expect(see('ticket-order')).toContainText(`Order ${order.number}`);
});
