import { dirname } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { runCommand } from '../support/command';
import { useScratchFiles } from '../support/scratch';
import { TEST_DEPLOYMENT, useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const write = useScratchFiles();
vi.stubEnv('STAFF_KEY', TEST_DEPLOYMENT.staffKey);

const run = (...args) => runCommand(...args, '--url', server.url);

async function newStore() {
  const { id } = await server.openStore([{ sku: 'OLD', name: 'Apples', costPrice: '4.00' }]);
  return {
    id,
    load: (content, ...flags) => run('import', write(content), '--store', id, ...flags),
    async products() {
      const { items } = await ok(server.staff(`GET /staff/stores/${id}/products?limit=1000`));
      return Object.fromEntries(items.map((product) => [product.sku, product]));
    },
  };
}

describe('import', () => {
  const LIST = `sku;name;category;unit;cost;stock;barcode;allergens;ingredients;fat;salt
M1;Whole milk;Dairy;1,5 L;,89;12;50000463916;Milk;Whole _milk_;3,5 g;0,1
M1;Whole milk;Dairy;1,5 L;0,89;12;04252614;;;;
B1;Rye bread;;;2,5;;;;;;`;

  it('loads a list, and changes nothing the second time', async () => {
    const store = await newStore();
    expect((await store.load(LIST, '--json')).json).toMatchObject({
      written: true,
      added: 2,
      repeats: 1,
      withoutStock: 1,
    });
    const products = await store.products();
    expect(products).toMatchObject({
      M1: { costPrice: '0.89', unitPrice: { amount: '0.59', per: 'l' }, allergens: ['milk'] },
      B1: { costPrice: '2.50', stock: 0, allergens: null, category: expect.stringMatching(/\w/) },
      OLD: { active: true },
    });
    for (const code of ['0050000463916', '042100005264']) {
      const found = await ok(server.call(`GET /products/lookup?code=${code}&storeId=${store.id}`));
      expect(found.items).toMatchObject([{ id: products.M1.id }]);
    }

    expect((await store.load(LIST, '--json')).json).toMatchObject({ added: 0, changed: 0, unchanged: 2 });
    expect(await store.products()).toEqual(products);
  });

  it('leaves alone what a list does not give, and records a new price', async () => {
    const store = await newStore();
    await store.load(LIST);
    const { M1 } = await store.products();
    await server.advanceClock(60);
    await store.load('sku,cost,salt,name\nM1,0.95,0.2,');
    expect((await store.products()).M1).toEqual({
      ...M1,
      costPrice: '0.95',
      unitPrice: { amount: '0.63', per: 'l' },
      nutrition: { per: '100ml', fat: 3.5, salt: 0.2 },
    });
    const { priceHistory } = await ok(server.call(`GET /products/${M1.id}`));
    expect(priceHistory.map(({ costPrice }) => costPrice)).toEqual(['0.89', '0.95']);
  });

  it('writes nothing in a dry run or past a bad row, unless told to skip it', async () => {
    const store = await newStore();
    const before = await store.products();
    const list = 'sku,name,cost\nOLD,,4.20\nT,Tea,1.10\nJ,Jam,\nX,,2.00';

    const { text } = await store.load(list, '--dry-run', '--skip-bad-rows');
    expect(text).toContain('T: Tea, 1.10');
    expect(text).toContain('OLD: costPrice "4.00" → "4.20"');
    expect(text).toContain('Row 4, column "cost": the price is blank.');
    expect(text).toContain('Row 5, column "name": a new product needs a name.');
    expect((await store.load(list)).error).toContain('--skip-bad-rows');
    expect(await store.products()).toEqual(before);

    expect((await store.load(list, '--skip-bad-rows', '--stock', '7')).error).toBeUndefined();
    const after = Object.values(await store.products()).map(({ sku, costPrice, stock }) => [sku, costPrice, stock]);
    expect(after).toEqual([
      ['OLD', '4.20', 7],
      ['T', '1.10', 7],
    ]);
  });

  it('files a new product under the category that the store already has', async () => {
    const store = await newStore();
    await store.load('sku,name,cost,category\nP,Pears,2,FRUIT');
    const { OLD, P } = await store.products();
    expect(P.categoryId).toBe(OLD.categoryId);
  });

  it('sends and compares more than a batch', async () => {
    const store = await newStore();
    const list = ['sku,name,cost', ...Array.from({ length: 1100 }, (_, at) => `P${at},Product ${at},1.50`)].join('\n');
    expect((await store.load(list, '--json')).json).toMatchObject({ added: 1100 });
    expect((await store.load(list, '--json')).json).toMatchObject({ added: 0, unchanged: 1100 });
  });

  it('says when the store does not exist', async () => {
    const { error } = await run('import', write(LIST), '--store', '00000000-0000-4000-8000-000000000000', '--dry-run');
    expect(error).toContain('No store has the id');
  });
});

it('creates, edits and lists a store', async () => {
  const flags = '--name Harbour --city Kiel --postcode 24103 --lat 54,32 --lng -10.13 --time-zone europe/berlin';
  const fees = '--delivery-radius-km 8 --base-fee 2 --per-km-fee 0,5 --json';
  const { json: store } = await run('stores', 'create', ...`${flags} ${fees}`.split(' '), '--hours', 'fri 18:00-02:00');
  expect(store).toMatchObject({
    lat: 54.32,
    lng: -10.13,
    timeZone: 'Europe/Berlin',
    perKmFee: '0.50',
    pickupEnabled: true,
  });

  const edit = async (...flags) => (await run('stores', 'edit', store.id, ...flags, '--json')).json;
  expect(await edit('--no-pickup')).toMatchObject({ pickupEnabled: false, openHours: { fri: [['18:00', '02:00']] } });
  expect(await edit('--hours', 'always')).toMatchObject({ pickupEnabled: false, openHours: null, baseFee: '2.00' });
  expect((await run('stores', 'list')).text).toMatch(new RegExp(`${store.id} +Harbour`));
});

it('gives pictures to the products they are named after', async () => {
  const store = await newStore();
  await store.load('sku,name,cost,barcode\nM1,Milk,1,050000463916');
  const picture = (background) =>
    sharp({ create: { width: 40, height: 40, channels: 3, background } })
      .png()
      .toBuffer();
  write(await picture('red'), 'OLD.png');
  write(await picture('green'), 'OLD_2.png');
  const folder = dirname(write(await picture('white'), '0050000463916.PNG'));

  expect((await run('pictures', 'upload', folder, '--store', store.id)).error).toBeUndefined();
  const { OLD, M1 } = await store.products();
  expect([OLD.imageUrls.length, M1.imageUrls.length]).toEqual([2, 1]);
  expect((await fetch(server.url + M1.imageUrls[0])).headers.get('content-type')).toMatch(/^image\//);

  const { error } = await run('pictures', 'upload', write('no picture', 'M1.jpg'), '--store', store.id);
  expect(error).toContain('M1.jpg');
  expect((await store.products()).M1).toEqual(M1);
});

it('imports postcodes once, with their leading zeros', async () => {
  const file = write(
    'DE\t01999\tMühlental\t\t\t\t\t\t\t51.4\t14\t4\nDE\t01998\tNirgends\t\t\t\t\t\t\t\t\t\n',
    'DE.txt',
  );
  const search = async () => (await ok(server.call('GET /geo/search?q=0199'))).items;
  expect((await run('postcodes', 'import', file)).text).toContain('Row 2, column "lat"');
  expect(await search()).toEqual([]);

  await run('postcodes', 'import', file, '--skip-bad-rows');
  await run('postcodes', 'import', file, '--skip-bad-rows');
  expect(await search()).toEqual([{ name: 'Mühlental', country: 'DE', postcode: '01999', lat: 51.4, lng: 14 }]);
});
