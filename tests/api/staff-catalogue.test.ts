import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { saveProducts } from '../../server/modules/catalogue/save-products';
import { products } from '../../server/modules/catalogue/schema';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const save = (store, items) => server.staff(`POST /staff/stores/${store.id}/products`, { body: { items } });
const upload = (bytes) => server.staff('POST /staff/pictures', { body: { base64: bytes.toString('base64') } });
const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: 'tomato' } });

describe('stores', () => {
  test('a change keeps the fields that it leaves out', async () => {
    const store = await server.openStore([{}], { openHours: { mon: [['08:00', '18:00']] }, prepMinutes: 10 });
    const change = (body) => ok(server.staff(`PATCH /staff/stores/${store.id}`, { body }));
    expect(await change({ baseFee: '3.5' })).toMatchObject({ baseFee: '3.50', perKmFee: '0.50', prepMinutes: 10 });
    expect((await change({})).openHours).toEqual({ mon: [['08:00', '18:00']] });
    expect(await change({ openHours: null })).toMatchObject({ openHours: null, openNow: true });
  });

  test('an unknown time zone, an unknown store and a caller without the key are refused', async () => {
    await expect(server.openStore([{}], { timeZone: 'Europe/Atlantis' })).rejects.toThrow(/400.*timeZone/);
    expect((await save({ id: randomUUID() }, [{ sku: 'A' }])).status).toBe(404);
    expect((await server.call('POST /staff/stores', { body: {} })).status).toBe(401);
  });
});

describe('saving products', () => {
  test('creates and updates by SKU, replies in the order sent and keeps what is left out', async () => {
    const store = await server.openStore([{ brand: 'Orchard', origin: 'France', allergens: [] }]);
    const [added, updated] = await store.stock([
      { sku: 'NEW', name: 'Salt', costPrice: '0.5' },
      { sku: 'SKU-0', stock: 7, origin: null },
    ]);
    expect(added).toMatchObject({ category: 'Other', costPrice: '0.50', stock: 0, unit: '', allergens: null });
    expect(updated).toEqual({ ...store.products[0], stock: 7, origin: null });
    expect((await ok(server.staff(`GET /staff/stores/${store.id}/products`))).items).toEqual([added, updated]);
  });

  test('a quiet batch is saved without being sent back', async () => {
    const { id, products: before } = await server.openStore();
    const body = { items: [{ sku: 'SKU-0', stock: 3 }], quiet: true };
    expect((await ok(server.staff(`POST /staff/stores/${id}/products`, { body }))).items).toEqual([]);
    expect((await ok(server.call(`GET /products/${before[0].id}`))).stock).toBe(3);
  });

  test('a product that is sent as it is stored is not written', async () => {
    const item = { sku: 'SKU-0', nutrition: { per: '100g', fat: 1.5 }, otherBarcodes: ['4006381333931'] };
    const store = await server.openStore([item]);
    const version = () =>
      server.db
        .select({ row: sql`ctid::text` })
        .from(products)
        .where(eq(products.storeId, store.id));
    const before = await version();
    await store.stock([{ ...item, costPrice: '4' }]);
    expect(await version()).toEqual(before);
  });

  test.each([
    ['barcode', { barcode: '050000463917' }, 'wrong check digit'],
    ['otherBarcodes', { otherBarcodes: ['12ab'] }, 'not an EAN'],
    ['imageUrls', { imageUrls: ['javascript:alert(1)'] }, 'https'],
    ['imageUrls', { imageUrls: [`/pictures/${'0'.repeat(32)}.webp`] }, 'uploaded'],
    ['costPrice', { costPrice: undefined }, 'new product'],
    ['sku', { sku: 'SKU-0' }, 'twice'],
  ])('a bad %s refuses the whole batch and names the item', async (field, fault, cause) => {
    const store = await server.openStore();
    const bad = { sku: 'BAD', name: 'Pears', costPrice: '1.00', ...fault };
    const { status, body } = await save(store, [{ sku: 'SKU-0', costPrice: '9.00' }, bad]);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [`items.1.${field}`]]);
    expect(body.error.message).toMatch(new RegExp(`SKU ${bad.sku}.*${cause}`));
    expect((await ok(server.staff(`GET /staff/stores/${store.id}/products`))).items).toEqual(store.products);
  });

  test('the same new products sent several times at once are saved once', async () => {
    const store = await server.openStore();
    const items = ['A', 'B', 'C'].map((sku) => ({ sku, name: `Tea ${sku}`, category: 'Tea', costPrice: '1.00' }));
    const [first, second] = await Promise.all([store.stock(items), store.stock(items.toReversed())]);
    expect(second.toReversed()).toEqual(first);
  });

  test('quotes, backslashes and braces stay text', async () => {
    const text = `O'Neil's "{a,b}" \\ <b>:* & | ! NULL`;
    const store = await server.openStore([{ sku: text, name: text, category: text, description: text }]);
    await store.stock([{ sku: text, stock: 0 }]);
    const product = await ok(server.call(`GET /products/${store.products[0].id}`));
    expect(product).toMatchObject({ name: text, description: text, stock: 0 });
  });
});

describe('pictures', () => {
  async function sizeAt(url) {
    const response = await server.app.inject(url);
    expect(response.headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': expect.stringContaining('immutable'),
    });
    const { width, height, exif } = await sharp(response.rawPayload).metadata();
    return [width, height, exif];
  }

  test('a photograph is turned upright, stripped, and served in two sizes under one lasting address', async () => {
    const photograph = await plain(2000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const picture = await ok(upload(photograph));
    expect(await sizeAt(picture.url)).toEqual([800, 1600, undefined]);
    expect(await sizeAt(picture.thumbnailUrl)).toEqual([256, 512, undefined]);
    expect(await ok(upload(photograph))).toEqual(picture);
    const store = await server.openStore([{ imageUrls: [picture.url] }]);
    expect(store.products[0].thumbnailUrl).toBe(picture.thumbnailUrl);
  });

  test('a small picture is not enlarged', async () => {
    const { thumbnailUrl } = await ok(upload(await plain(90, 60).png().toBuffer()));
    expect(await sizeAt(thumbnailUrl)).toEqual([90, 60, undefined]);
  });

  test('a picture is removed after a day, unless a product has it or an order shows it', async () => {
    const urls = [];
    for (const width of [11, 12, 13, 14]) urls.push((await ok(upload(await plain(width, 9).png().toBuffer()))).url);
    const [ordered, replaced, current] = urls;
    const store = await server.openStore([{ imageUrls: [ordered, replaced] }]);
    await ok((await server.signUp()).order(store.products[0], { payment: { method: 'qr' } }));
    await store.stock([{ sku: 'SKU-0', imageUrls: [current] }]);
    const statuses = () => Promise.all(urls.map(async (url) => (await server.app.inject(url)).statusCode));

    await server.advanceClock(86_000);
    expect(await statuses()).toEqual([200, 200, 200, 200]);
    await server.advanceClock(400);
    expect(await statuses()).toEqual([200, 404, 200, 404]);
  });

  test('text, a drawing, half a file and too many pixels are refused', async () => {
    const whole = await plain(600, 600).jpeg().toBuffer();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    for (const bytes of [Buffer.from('hello'), svg, whole.subarray(0, whole.length / 2)]) {
      expect((await upload(bytes)).body.error.code).toBe('invalid');
    }
    const huge = Buffer.from(whole);
    const frameHeader = huge.indexOf(Buffer.from([0xff, 0xc0]));
    for (const heightThenWidth of [5, 7]) huge.writeUInt16BE(9000, frameHeader + heightThenWidth);
    expect((await upload(huge)).status).toBe(413);
    expect((await server.app.inject(`/pictures/${'0'.repeat(32)}.webp`)).statusCode).toBe(404);
  });
});

describe("the staff's search", () => {
  const find = async (store, q) =>
    (await ok(server.staff(`GET /staff/stores/${store.id}/products?q=${q}`))).items.map(({ name }) => name);

  test('lists the shortest names of a common word, and long names where there is room', async () => {
    const named = (name, length) => Array.from({ length }, () => ({ name }));
    const store = await server.openStore([...named('Dark rye farmhouse loaf', 510), ...named('Rye rolls', 50)]);
    expect(await find(store, 'rye')).toEqual(Array(50).fill('Rye rolls'));
    expect(await find(store, 'farmh')).toHaveLength(50);
  });

  test('finds the start of a word whose first save was rolled back', async () => {
    const store = await server.openStore([{}]);
    const { db, clock } = server.ctx;
    const saveIn = (tx) =>
      saveProducts(tx, store.id, [{ sku: 'Q', name: 'Quinces', costPrice: '1.00' }], { now: clock.now() });
    await expect(db.transaction((tx) => saveIn(tx).then(() => tx.rollback()))).rejects.toThrow('Rollback');
    await db.transaction(saveIn);
    expect(await find(store, 'quin')).toEqual(['Quinces']);
  });
});
