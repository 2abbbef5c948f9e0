import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import bwip from 'bwip-js';
import sharp from 'sharp';
import { expect, expectAccessible, test } from './support';

const VIDEO = join(tmpdir(), `scanner-${process.pid}.y4m`);
const [WIDTH, HEIGHT] = [640, 480];

/** Chromium's fake camera plays this file, and reads it again each time the camera starts. */
async function holdUp(bcid: string, text: string) {
  const code = await bwip.toBuffer({ bcid, text, scale: 4, backgroundcolor: 'ffffff' });
  const luma = await sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' } })
    .composite([{ input: code }])
    .extractChannel(0)
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(VIDEO, Buffer.concat([header, luma, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]));
}

test.use({
  launchOptions: ({ launchOptions }, use) =>
    use({
      ...launchOptions,
      args: [
        ...(launchOptions.args ?? []),
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${VIDEO}`,
      ],
    }),
});
test.afterAll(() => rmSync(VIDEO, { force: true }));

test('the camera reads an EAN-13 and a QR with our own decoder, and opens nothing else', async ({
  page,
  context,
  shop,
  baseURL,
}) => {
  const { products } = await shop.openStore([
    { name: 'Scanned oats', barcode: '9521234543213' },
    { name: 'Linked honey' },
  ]);
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  // With the fake camera, full Chromium reports the permission as given from the start. A first visit has not given it.
  await page.addInitScript(() => {
    const { permissions, mediaDevices } = navigator;
    const [query, getUserMedia] = [permissions.query.bind(permissions), mediaDevices.getUserMedia.bind(mediaDevices)];
    permissions.query = async () => ({ state: 'prompt' }) as PermissionStatus;
    mediaDevices.getUserMedia = (wanted) => {
      permissions.query = query;
      return getUserMedia(wanted);
    };
  });
  await holdUp('ean13', '9521234543213');
  await page.goto('/scanner');
  await expect(page.getByText('No picture is saved or sent')).toBeVisible();
  await expectAccessible(page);
  await context.grantPermissions(['camera']);
  await page.getByTestId('scanner-allow').click();
  await expect(page.getByTestId('product-name')).toHaveText('Scanned oats');

  await holdUp('qrcode', `${baseURL}/product/${products[1].id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('product-name')).toHaveText('Linked honey');

  await holdUp('qrcode', `${baseURL}/never-opened`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('scanner-problem')).toContainText('not a product barcode');
  await expect(page).toHaveURL(/\/scanner$/);
  expect([...origins]).toEqual([baseURL]);
});
