// Makes the README's pictures from the demo, by way of the browser test that visits every screen.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer, buildWeb } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { root, run, say } from './lib/run.mjs';

const SCREENS = ['verify', 'store', 'product', 'checkout', 'order'];
const VIEWS = { light: 'phone', dark: 'phone-dark' };
const [WIDTH, HEIGHT, GAP] = [390, 844, 16];
const CORNERS = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="20"/></svg>`,
);

install();
if (!process.env.WEB_DIR) await buildWeb();
await buildServer();
const { default: sharp } = await import('sharp');

const shots = mkdtempSync(join(tmpdir(), 'store-delivery-screens-'));
process.on('exit', () => rmSync(shots, { recursive: true, force: true }));
const tour = ['node_modules/@playwright/test/cli.js', 'test', 'every-screen', '--output', join(shots, 'results')];
run(process.execPath, tour, { SCREENSHOTS: shots, LANGUAGES: 'en', VIEWS: Object.values(VIEWS).join() });

mkdirSync(join(root, 'docs/screenshots'), { recursive: true });
for (const [theme, view] of Object.entries(VIEWS)) {
  const screens = SCREENS.map(async (screen, index) => ({
    input: await sharp(join(shots, 'en', view, `${screen}.png`))
      .composite([{ input: CORNERS, blend: 'dest-in' }])
      .toBuffer(),
    left: index * (WIDTH + GAP),
    top: 0,
  }));
  const file = `docs/screenshots/${theme}.webp`;
  const width = SCREENS.length * (WIDTH + GAP) - GAP;
  await sharp({ create: { width, height: HEIGHT, channels: 4, background: '#0000' } })
    .composite(await Promise.all(screens))
    .webp({ quality: 92, smartSubsample: true })
    .toFile(join(root, file));
  say(`Wrote ${file}`);
}
