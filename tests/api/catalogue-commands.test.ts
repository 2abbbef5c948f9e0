import { dirname } from 'node:path';
import Papa from 'papaparse';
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
    async exported() {
      let csv = '';
      const stdout = vi.spyOn(process.stdout, 'write').mockImplementation((chunk) => Boolean((csv += chunk)));
      await run('products', 'export', '--store', id).finally(() => stdout.mockRestore());
      return csv;
    },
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

  it('keys a list without codes by name and pack size', async () => {
    const store = await newStore();
    await store.load('sku,name,unit,cost\nL1,Leeks,1 kg,2.00');
    const first = await store.load('Product,Unit,Price\nleeks,1000g,2.20\nEggs,6 pcs,1.80\nEggs,12 pcs,3.40', '--json');
    expect(first.json).toMatchObject({ added: 2, changed: 1 });
    expect((await store.products()).L1.costPrice).toBe('2.20');
    const second = await store.load('Price;Product;Unit\n3,60;Eggs;12 pcs\n1,80;Eggs;6 pcs', '--json');
    expect(second.json).toMatchObject({ added: 0, changed: 1, unchanged: 1 });

    await store.load('sku,name,unit,cost\nL2,Leeks,1 kg,2.50');
    expect((await store.load('Product,Unit,Price\nLeeks,kg,2.30')).text).toContain('several products of this name');
  });

  it('prices by the size in a name, less the deposit', async () => {
    const store = await newStore();
    await store.load('sku,name,net price,VAT %,plus deposit\nW,Tonic 4 x 500 ml,2.00,19,1.00');
    expect((await store.products()).W).toMatchObject({
      costPrice: '3.38',
      vatRate: 19,
      deposit: '1.00',
      unitPrice: { amount: '1.19', per: 'l' },
    });
    const { json } = await store.load(
      'sku,name,cost,sold by weight\nW,,0.90,\nC,Cheese,9,yes\nOLD,,4,',
      '--json',
      '--skip-bad-rows',
    );
    expect(json.refused.map(({ cause }) => cause)).toEqual([
      expect.stringContaining('deposit'),
      expect.stringContaining('weight'),
    ]);
  });

  it('withdraws what is missing, spares a refused row, and brings back what is listed again', async () => {
    const store = await newStore();
    const onSale = async () => Object.values(await store.products()).flatMap(({ sku, active }) => (active ? sku : []));
    await store.load('sku,name,cost\nT,Tea,1\nJ,Jam,2');
    const flags = ['--withdraw-missing', '--skip-bad-rows'];
    expect((await store.load('sku,cost\nT,1\nJ,tbc', ...flags, '--dry-run')).text).toContain('OLD: Apples');
    expect(await onSale()).toEqual(['J', 'OLD', 'T']);
    await store.load('sku,cost\nT,1\nJ,tbc', ...flags);
    expect(await onSale()).toEqual(['J', 'T']);
    await store.load('sku,cost\nT,1\nJ,2\nJ,3', ...flags);
    expect(await onSale()).toEqual(['J', 'T']);
    expect((await store.load('sku,cost\nT,1\n"7,6E+12",2', ...flags)).error).toContain('none can be withdrawn');
    await store.load('sku,cost\nOLD,4', ...flags);
    expect(await onSale()).toEqual(['OLD']);
  });

  it('shows the largest price changes, and wants a yes for a hundredfold one', async () => {
    const store = await newStore();
    await store.load('sku,name,cost\nT,Tea,1.00');
    const { text, error } = await store.load('sku,cost\nT,1.10\nOLD,395');
    expect(text).toContain('OLD: Apples, 4.00 → 395.00\n  T: Tea, 1.00 → 1.10');
    expect(error).toContain('--yes');
    expect((await store.products()).T.costPrice).toBe('1.00');
    await store.load('sku,cost\nOLD,395', '--yes');
    expect((await store.products()).OLD.costPrice).toBe('395.00');
  });

  it('wants a yes for prices in another currency', async () => {
    const store = await newStore();
    expect((await store.load('sku,cost\nOLD,£3.00')).error).toMatch(/another currency.*--yes/);
    expect((await store.products()).OLD.costPrice).toBe('4.00');
    await store.load('sku,cost\nOLD,£3.00', '--yes');
    expect((await store.products()).OLD.costPrice).toBe('3.00');
  });

  it('only warns of a currency in the heading of a column that was named', async () => {
    const store = await newStore();
    const list = 'sku,Cost (GBP)\nOLD,3.00';
    expect((await store.load(list)).error).toMatch(/another currency.*--yes/);
    expect((await store.load(list, '--map', 'costPrice=#2', '--json')).json).toMatchObject({
      written: true,
      warnings: [{ cause: expect.stringContaining('GBP') }],
    });
  });

  it("gives shoppers the names, gross prices and unit prices of a wholesaler's list", async () => {
    const store = await newStore();
    await store.load(`Artikelnr;Omschrijving;Inhoud;Nettoprijs;Btw-tarief;Voorraad
T1;Tonijn;3 x 80 g (56 g uitgelekt);3,08;9;5
B1;Bloem 1,5 kg;each;2,75;9;5`);
    const { items } = await ok(server.call(`GET /stores/${store.id}/products`));
    expect(items.filter(({ name }) => name !== 'Apples')).toMatchObject([
      { name: 'Tonijn', costPrice: '3.36', unitPrice: { amount: '20.00', per: 'kg' } },
      { name: 'Bloem 1,5 kg', costPrice: '3.00', unitPrice: { amount: '2.00', per: 'kg' } },
    ]);
  });

  it('reads its own export back with no change, and no cell of it is a formula', async () => {
    const store = await newStore();
    const awkward = [
      '=1+1',
      "'=x",
      '@home',
      '-5',
      '007',
      '1E+5',
      '#N/A',
      'a &amp; b',
      'Total',
      'MAR1',
      "it's'",
      'x;=1',
      '"Bio" é'.normalize('NFD'),
    ];
    const items = awkward.map((text) => ({
      sku: text.normalize(),
      name: text,
      brand: text,
      category: text,
      unit: text,
      description: `${text}\nMore`,
      costPrice: '1.00',
    }));
    items.push(
      {
        ...{ sku: 'FULL', name: 'Cola 1 l', costPrice: '1.25', deposit: '0.25', vatRate: 0.5, active: false },
        ...{ barcode: '050000463916', otherBarcodes: ['96385074'], labels: ['organic', 'vegan'] },
        ...{ allergens: ['milk', 'gluten'], mayContain: [], nutrition: { per: '100g', salt: 1.234 } },
      },
      { sku: 'FREE', name: 'Bones', unit: 'kg', costPrice: '0.00', soldByWeight: true },
    );
    await ok(server.staff(`POST /staff/stores/${store.id}/products`, { body: { items } }));

    const csv = await store.exported();
    expect(
      Papa.parse(csv)
        .data.flat()
        .filter((cell) => /^([=+\-@]|007$)/.test(cell)),
    ).toEqual([]);
    const { json } = await store.load(csv, '--json', '--dry-run', '--skip-bad-rows', '--withdraw-missing');
    expect(json).toMatchObject({
      refused: [],
      preview: { added: [], changed: [], withdrawn: [] },
      unchanged: items.length + 1,
    });
  });

  it('takes from an old export only the counts that were edited, or that a new product needs', async () => {
    const [store, other] = [await newStore(), await newStore()];
    await store.load('sku,name,cost,stock\nT,Tea,1.00,10\nJ,Jam,2.00,20');
    const edited = (await store.exported()).replace('1.00', '1.10').replace(',20,', ',25,');
    await store.load('sku,stock\nT,4\nJ,4');
    await store.load(edited);
    expect(await store.products()).toMatchObject({ T: { costPrice: '1.10', stock: 4 }, J: { stock: 25 } });
    await other.load(edited);
    expect(await other.products()).toMatchObject({ T: { stock: 10 }, J: { stock: 25 } });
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
  await edit('--pickup-slots', '30/2 sat 9:00-13:00', '--closed-dates', '2099-12-26, 2099-12-25', '--paused');
  expect(await edit('--delivery-slots', '60/4')).toMatchObject({
    slots: { pickup: { minutes: 30, capacity: 2, hours: { sat: [['09:00', '13:00']] } }, delivery: { capacity: 4 } },
    closedDates: ['2099-12-25', '2099-12-26'],
    paused: true,
  });
  const { slots, closedDates, paused } = await edit('--pickup-slots', 'off', '--closed-dates', 'none', '--no-paused');
  expect([slots, closedDates, paused]).toEqual([{ delivery: { minutes: 60, capacity: 4 } }, [], false]);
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
