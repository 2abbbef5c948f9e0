// Makes the pictures in the README and the desk's manual, by way of the browser tests that visit those screens.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer, buildWeb } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { root, run, say } from './lib/run.mjs';

const SCREENS = ['verify', 'store', 'product', 'checkout', 'order'];
const DESK_PAGES = ['board', 'picking', 'handover', 'report'];
const VIEWS = { light: 'phone', dark: 'phone-dark' };
const [PHONE_WIDTH, DESK_WIDTH, HEIGHT, GAP] = [390, 360, 844, 16];

install();
if (!process.env.WEB_DIR) await buildWeb();
await buildServer();
const { default: sharp } = await import('sharp');

const shots = mkdtempSync(join(tmpdir(), 'store-delivery-screens-'));
process.on('exit', () => rmSync(shots, { recursive: true, force: true }));
const playwright = ['node_modules/@playwright/test/cli.js', 'test', '--output', join(shots, 'results')];
run(process.execPath, [...playwright, 'every-screen'], {
  SCREENSHOTS: shots,
  LANGUAGES: 'en',
  VIEWS: Object.values(VIEWS).join(),
});
run(process.execPath, [...playwright, 'desk-orders', '--grep', 'a busy day'], { SCREENSHOTS: shots });

/** Puts the first screenful of each picture side by side. */
async function writeStrip(name, folder, screens, width) {
  const corners = Buffer.from(
    `<svg width="${width}" height="${HEIGHT}"><rect width="100%" height="100%" rx="20"/></svg>`,
  );
  const parts = screens.map(async (screen, index) => ({
    input: await sharp(join(shots, folder, `${screen}.png`))
      .extract({ left: 0, top: 0, width, height: HEIGHT })
      .composite([{ input: corners, blend: 'dest-in' }])
      .toBuffer(),
    left: index * (width + GAP),
    top: 0,
  }));
  const file = `docs/screenshots/${name}.webp`;
  await sharp({
    create: { width: screens.length * (width + GAP) - GAP, height: HEIGHT, channels: 4, background: '#0000' },
  })
    .composite(await Promise.all(parts))
    .webp({ quality: 92, smartSubsample: true })
    .toFile(join(root, file));
  say(`Wrote ${file}`);
}

mkdirSync(join(root, 'docs/screenshots'), { recursive: true });
for (const [theme, view] of Object.entries(VIEWS)) await writeStrip(theme, `en/${view}`, SCREENS, PHONE_WIDTH);
await writeStrip('desk', `desk/${DESK_WIDTH}`, DESK_PAGES, DESK_WIDTH);
