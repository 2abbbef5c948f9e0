// Draws the app's artwork into assets/images. Run with: npx tsx scripts/draw-icons.ts
import sharp from 'sharp';

const PEACH = '#f6d09f';
const CREAM = '#fff8ef';
const TERRACOTTA = '#ac513e';
const COCOA = '#65372e';

const slats = [-1.5, -0.5, 0.5, 1.5].map((step) => `M${256 + step * 66} 342L${256 + step * 56} 424`).join('');

/** A full basket on a 512 square. */
const BASKET = `
  <linearGradient id="weave" x2="0" y2="1"><stop stop-color="#bd5c46"/><stop offset="1" stop-color="#943f2e"/></linearGradient>
  <linearGradient id="crust"><stop stop-color="#f0b050"/><stop offset="1" stop-color="#cf8230"/></linearGradient>
  <radialGradient id="peel" cx=".35" cy=".3" r=".8"><stop stop-color="#ffa43d"/><stop offset="1" stop-color="#ea661c"/></radialGradient>
  <path d="M98 270V210a158 158 0 0 1 316 0v60" fill="none" stroke="${TERRACOTTA}" stroke-width="26"/>
  <g transform="rotate(22 330 270)">
    <rect x="286" y="50" width="92" height="260" rx="46" fill="url(#crust)"/>
    <path d="M314 116l36-18M314 160l36-18M314 204l36-18" stroke="${CREAM}" stroke-width="13" stroke-linecap="round"/>
  </g>
  <path d="M176 280C70 256 42 190 48 116c86 10 150 70 128 164z" fill="#3f8a2c"/>
  <path d="M186 280c-70-66-62-138-14-196 62 52 78 124 14 196z" fill="#74b23f"/>
  <path d="M184 262l-8-122M150 256l-68-102" stroke="#d6eeaa" stroke-width="8" stroke-linecap="round"/>
  <circle cx="258" cy="232" r="68" fill="url(#peel)"/>
  <path d="M258 170c0-28 20-42 46-40 0 26-18 42-46 40z" fill="#3f8a2c"/>
  <path d="M66 290h380l-34 140a48 48 0 0 1-47 37H147a48 48 0 0 1-47-37z" fill="url(#weave)"/>
  <path d="M66 290h380l-7 30H73z" fill="${COCOA}" opacity=".45"/>
  <path d="${slats}" stroke="${CREAM}" stroke-width="22" stroke-linecap="round"/>
  <rect x="38" y="252" width="436" height="54" rx="27" fill="#c4654c"/>`;

const BACKDROP = `
  <radialGradient id="glow" cy=".42" r=".75"><stop stop-color="${CREAM}"/><stop offset="1" stop-color="${PEACH}"/></radialGradient>
  <rect width="512" height="512" fill="url(#glow)"/>`;

const ARTWORK = [
  { file: 'mark.png', size: 144, scale: 1.1 },
  { file: 'favicon.png', size: 48, scale: 1.14 },
  { file: 'splash.png', size: 768, scale: 1 },
  // Android masks everything outside the middle 61% of an adaptive icon.
  { file: 'adaptive-icon.png', size: 1024, scale: 0.58 },
  // The App Store refuses an icon with an alpha channel.
  { file: 'icon.png', size: 1024, scale: 0.82, opaque: true },
];

async function draw({ file, size, scale, opaque }: (typeof ARTWORK)[number]): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 512 512">
    ${opaque ? BACKDROP : ''}
    <g transform="translate(256 256) scale(${scale}) translate(-256 -254)">${BASKET}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  await (opaque ? image.removeAlpha() : image)
    .png({ palette: size < 200, compressionLevel: 9 })
    .toFile(`assets/images/${file}`);
}

void Promise.all(ARTWORK.map(draw));
