// Draws the demo's product pictures into server/demo/pictures. The emoji set is too large to be a dependency, so
// install @iconify-json/fluent-emoji anywhere and run: npx tsx scripts/draw-pictures.ts <folder of that package>
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { pictureFile, type Drawing, type Pack } from '../server/demo/data/drawing';
import { SHELVES } from '../server/demo/data/shelves';
import { COLOURS, GRADIENTS, PACKS, PALE, SETTINGS, type Area } from './draw-packs';

const FONT = 'node_modules/@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf';

const emojiFolder = process.argv[2];
if (!emojiFolder) throw new Error('Give the folder of @iconify-json/fluent-emoji.');
const { icons } = JSON.parse(readFileSync(path.join(emojiFolder, 'icons.json'), 'utf8')) as {
  icons: Record<string, { body: string }>;
};

function svg(viewBox: number, body: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 ${viewBox} ${viewBox}">${body}</svg>`,
  );
}

/** Fits a PNG into the middle of an area. */
function place(png: Buffer, [x, y, width, height]: Area): string {
  return `<image x="${x}" y="${y}" width="${width}" height="${height}" href="data:image/png;base64,${png.toString('base64')}"/>`;
}

async function emoji(name: string): Promise<Buffer> {
  const icon = icons[name];
  if (!icon) throw new Error(`There is no emoji called "${name}".`);
  return sharp(svg(32, icon.body)).png().toBuffer();
}

async function lettering(words: string, ink: string, area: Area): Promise<string> {
  const text = `<span foreground="${ink}">${words.replaceAll('&', '&amp;')}</span>`;
  const image = sharp({ text: { text, font: 'Nunito Ultra-Bold 64', fontfile: FONT, align: 'centre', rgba: true } });
  return place(await image.png().toBuffer(), area);
}

function layOutLabel([x, y, width, height]: Area): Record<'brand' | 'disc' | 'name', Area> {
  if (width > height * 1.5) {
    const [start, rest] = [x + height + 14, width - height - 14];
    return { disc: [x, y, height, height], brand: [start, y + 20, rest, 18], name: [start, y + 56, rest, 84] };
  }
  const size = Math.min(width - 8, height - 72);
  const top = y + (height - size - 72) / 2;
  return {
    brand: [x + 12, top, width - 24, 16],
    disc: [x + (width - size) / 2, top + 26, size, size],
    name: [x, top + size + 36, width, 34],
  };
}

async function drawPack(
  [shape, colour, emojiName, label, contents = colour]: Pack,
  brandName: string,
): Promise<string> {
  const { brand, disc, name } = layOutLabel(PACKS[shape].label);
  const [x, y, size] = disc;
  const ink = PALE.includes(colour) ? '#43281f' : '#fffaf0';
  const hasRoomForTwoLines = name[3] > 60;
  return [
    PACKS[shape].draw(COLOURS[colour], COLOURS[contents]),
    `<circle cx="${x + size / 2}" cy="${y + size / 2}" r="${size / 2}" fill="#fff1d9"/>`,
    place(await emoji(emojiName), [x + size * 0.11, y + size * 0.11, size * 0.78, size * 0.78]),
    await lettering(brandName.toUpperCase(), ink, brand),
    await lettering(hasRoomForTwoLines ? label.replace(' ', '\n') : label, ink, name),
  ].join('');
}

async function draw(drawing: Drawing, brand: string): Promise<string> {
  if (typeof drawing === 'string') return place(await emoji(drawing), [36, 36, 440, 440]);
  if (drawing.length !== 2) return drawPack(drawing, brand);
  const { behind, spots, inFront } = SETTINGS[drawing[0]];
  const png = await emoji(drawing[1]);
  return behind + spots.map((spot) => place(png, spot)).join('') + inFront;
}

async function drawAll(): Promise<void> {
  for (const [name, brand, , , drawings] of SHELVES.flatMap((shelf) => shelf.rows)) {
    for (const [position, drawing] of drawings.entries()) {
      await sharp(svg(512, GRADIENTS + (await draw(drawing, brand))))
        .webp({ quality: 78, alphaQuality: 70 })
        .toFile(path.join('server/demo/pictures', pictureFile(name, position)));
    }
  }
}

void drawAll();
