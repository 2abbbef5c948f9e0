// The packs and settings of the demo's pictures, as SVG on a 512 square.
import type { Colour, PackShape, Setting } from '../server/demo/data/drawing';

export type Area = [x: number, y: number, width: number, height: number];

export const COLOURS: Record<Colour, string> = {
  red: '#dc3b36',
  orange: '#f2862a',
  yellow: '#f8c630',
  lime: '#9cc93f',
  green: '#35914a',
  teal: '#17a09a',
  sky: '#8fd0f2',
  blue: '#2f7fd8',
  navy: '#2b4591',
  purple: '#8352bd',
  pink: '#ee6f9f',
  wine: '#97244a',
  brown: '#75432b',
  kraft: '#cf9d62',
  cream: '#fbf3e0',
  black: '#554d5c',
};
export const PALE: Colour[] = ['yellow', 'lime', 'sky', 'kraft', 'cream'];

export const GRADIENTS = `
  <linearGradient id="round"><stop stop-color="#2a1020" stop-opacity=".26"/><stop offset=".1" stop-color="#fff" stop-opacity=".04"/>
    <stop offset=".2" stop-color="#fff" stop-opacity=".36"/><stop offset=".4" stop-color="#fff" stop-opacity="0"/>
    <stop offset=".68" stop-color="#2a1020" stop-opacity=".03"/><stop offset="1" stop-color="#2a1020" stop-opacity=".34"/></linearGradient>
  <linearGradient id="flat" x2=".8" y2="1"><stop stop-color="#fff" stop-opacity=".26"/><stop offset=".5" stop-color="#fff" stop-opacity="0"/>
    <stop offset="1" stop-color="#2a1020" stop-opacity=".18"/></linearGradient>
  <radialGradient id="shadow"><stop offset=".4" stop-color="#40200f" stop-opacity=".26"/><stop offset="1" stop-color="#40200f" stop-opacity="0"/></radialGradient>`;

const METAL = '#cfd3dc';
const GLASS = '#dcebee';

const fill = (path: string, colour: string, opacity = 1): string =>
  `<path d="${path}" fill="${colour}" opacity="${opacity}"/>`;
const round = (path: string, colour: string): string => fill(path, colour) + fill(path, 'url(#round)');
const flat = (path: string, colour: string): string => fill(path, colour) + fill(path, 'url(#flat)');
const shaded = (path: string, colour: string, depth = 0.28): string =>
  fill(path, colour) + fill(path, '#2a1020', depth);
const line = (path: string, colour: string, width: number, opacity: number): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`;
const shadow = (radius: number, y = 468): string =>
  `<ellipse cx="256" cy="${y}" rx="${radius}" ry="22" fill="url(#shadow)"/>`;
const oval = (y: number, rx: number, ry: number): string =>
  `M${256 - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;
const block = (x: number, y: number, w: number, h: number, r: number): string =>
  `M${x + r} ${y}h${w - 2 * r}q${r} 0 ${r} ${r}v${h - 2 * r}q0 ${r} ${-r} ${r}h${2 * r - w}q${-r} 0 ${-r} ${-r}v${2 * r - h}q0 ${-r} ${r} ${-r}z`;
/** A slice of an upright cylinder, seen slightly from above. */
const band = (y: number, radius: number, height: number): string =>
  `M${256 - radius} ${y}a${radius} ${radius / 7} 0 0 0 ${2 * radius} 0v${height}a${radius} ${radius / 7} 0 0 1 ${-2 * radius} 0z`;
const ribs = (x: number, y: number, count: number, gap: number, length: number): string =>
  line(Array.from({ length: count }, (_, rib) => `M${x + rib * gap} ${y}v${length}`).join(''), '#2a1020', 3, 0.16);

interface PackDesign {
  draw(colour: string, contents: string): string;
  /** Where the brand, emoji and name go. A wide area sets them side by side. */
  label: Area;
}

export const PACKS: Record<PackShape, PackDesign> = {
  carton: {
    label: [146, 180, 166, 250],
    draw: (colour) =>
      shadow(170) +
      shaded('M322 160l34-84 28 66v304l-62 26z', colour) +
      shaded('M322 160l34-84 28 66z', COLOURS.cream, 0.3) +
      flat('M136 160h186v312H146q-10 0-10-10z', colour) +
      flat('M136 160l36-84h184l-34 84z', COLOURS.cream) +
      flat(block(172, 46, 184, 32, 5), colour) +
      fill('M136 448q46-22 93 0t93 0v24H146q-10 0-10-10z', '#fff', 0.5) +
      shaded(oval(122, 27, 19), colour) +
      flat(oval(113, 27, 19), colour),
  },
  bottle: {
    label: [176, 222, 160, 196],
    draw: (colour, contents) =>
      shadow(130) +
      round('M226 70h60v26c0 30 64 50 64 112v232q0 34-34 34H196q-34 0-34-34V208c0-62 64-82 64-112z', GLASS) +
      round('M200 136h112c20 18 34 38 34 72v232q0 29-30 29H196q-30 0-30-29V208c0-34 14-54 34-72z', contents) +
      round(band(202, 95, 212), colour) +
      round(block(218, 34, 76, 44, 8), colour) +
      ribs(230, 44, 5, 13, 24) +
      line('M208 150q-16 16-21 38', '#fff', 9, 0.55),
  },
  flask: {
    label: [188, 256, 136, 180],
    draw: (colour, contents) =>
      shadow(115) +
      round('M232 60h48v92c0 36 56 36 56 88v210q0 26-26 26H202q-26 0-26-26V240c0-52 56-52 56-88z', contents) +
      round(band(238, 80, 196), colour) +
      round(block(227, 26, 58, 84, 8), colour) +
      fill('M227 54h58v8h-58z', '#d9ab4a') +
      line('M226 194q-26 14-30 34', '#fff', 8, 0.5),
  },
  jar: {
    label: [156, 208, 200, 200],
    draw: (colour, contents) =>
      shadow(170, 458) +
      round('M152 120h208v22q30 16 30 54v216q0 52-60 52H182q-60 0-60-52V196q0-38 30-54z', GLASS) +
      round('M150 156h212q21 14 21 42v212q0 44-54 44H183q-54 0-54-44V198q0-28 21-42z', contents) +
      round(band(184, 134, 212), colour) +
      round(band(82, 118, 42), colour) +
      flat(oval(82, 118, 17), colour) +
      ribs(166, 106, 10, 20, 18),
  },
  tin: {
    label: [150, 160, 212, 252],
    draw: (colour) =>
      shadow(175, 454) +
      round(band(426, 138, 16), METAL) +
      round(band(112, 133, 314), colour) +
      round(band(122, 133, 8), COLOURS.cream) +
      round(band(408, 133, 8), COLOURS.cream) +
      round(band(98, 138, 14), METAL) +
      flat(oval(98, 138, 26), '#eceef3') +
      shaded(oval(99, 122, 19), METAL, 0.1) +
      line(oval(101, 30, 8), '#fff', 6, 0.9),
  },
  can: {
    label: [170, 138, 172, 268],
    draw: (colour) =>
      shadow(135) +
      round('M156 436h200l-20 28q-80 20-160 0z', METAL) +
      round('M174 70h164l20 40v326q-102 28-204 0V110z', colour) +
      line('M160 114q96 24 192 0', '#fff', 5, 0.55) +
      round(band(60, 85, 12), METAL) +
      flat(oval(60, 85, 15), '#eceef3') +
      shaded(oval(61, 72, 10), METAL, 0.14) +
      line(oval(60, 20, 5), '#fff', 5, 0.9),
  },
  box: {
    label: [116, 112, 232, 306],
    draw: (colour) =>
      shadow(205) +
      shaded('M362 84l48-30v386l-48 30z', colour) +
      fill('M102 84l56-30h252l-48 30z', colour) +
      fill('M102 84l56-30h252l-48 30z', '#fff', 0.4) +
      flat('M102 84h260v386H110q-8 0-8-8z', colour) +
      fill('M102 432q130 34 260 0v38H110q-8 0-8-8z', '#fff', 0.35) +
      line('M378 130l18-11M378 152l18-11M378 174l18-11', '#fff', 5, 0.4),
  },
  bag: {
    label: [138, 162, 208, 264],
    draw: (colour) =>
      shadow(190) +
      shaded('M350 84l32 10q28 170 22 348l-42 28z', colour) +
      round('M136 96h216q22 170 16 354 0 22-22 22H138q-22 0-22-22-4-184 20-354z', colour) +
      fill('M134 112h220l3 22H131z', '#2a1020', 0.18) +
      flat(block(128, 62, 236, 58, 10), colour) +
      line('M138 80h216', '#fff', 3, 0.4) +
      flat(block(220, 88, 52, 50, 8), COLOURS.cream) +
      line('M134 448h216', '#fff', 6, 0.45),
  },
  pouch: {
    label: [144, 116, 224, 290],
    draw: (colour) =>
      shadow(190) +
      round('M108 80h296q-18 40-8 90 12 90 0 180-10 50 8 90H108q18-40 8-90-12-90 0-180 10-50-8-90z', colour) +
      flat(block(102, 48, 308, 38, 6), colour) +
      flat(block(102, 432, 308, 38, 6), colour) +
      ribs(116, 55, 21, 14, 24) +
      ribs(116, 439, 21, 14, 24) +
      line('M124 96l26 26M388 96l-26 26M124 422l26-24M388 422l-26-24', '#fff', 5, 0.25),
  },
  tub: {
    label: [152, 204, 208, 216],
    draw: (colour) =>
      shadow(170, 438) +
      round('M92 160h328l-36 256q-6 30-128 30t-128-30z', colour) +
      fill(band(160, 162, 16), '#2a1020', 0.18) +
      round(band(132, 176, 28), COLOURS.cream) +
      flat(oval(130, 176, 38), '#fffaf0') +
      flat(oval(130, 146, 26), colour),
  },
  tray: {
    label: [84, 168, 344, 170],
    draw: (colour) =>
      shadow(235, 412) +
      shaded('M58 340h396l-20 54q-6 20-32 20H110q-26 0-32-20z', '#e9e2d8', 0.22) +
      flat(block(38, 118, 436, 268, 42), '#f7f3ec') +
      flat(block(60, 140, 392, 224, 26), colour) +
      fill('M330 140h54L250 364h-54zM400 140h18L284 364h-18z', '#fff', 0.12),
  },
  bar: {
    label: [84, 186, 330, 160],
    draw: (colour) =>
      shadow(240, 376) +
      shaded('M446 168l34-34v206l-34 34z', colour) +
      fill('M36 168l44-34h400l-34 34z', colour) +
      fill('M36 168l44-34h400l-34 34z', '#fff', 0.4) +
      flat('M36 168h410v206H44q-8 0-8-8z', colour) +
      fill('M52 168h12v206H52zM424 168h6v206h-6z', '#f3d489', 0.9),
  },
  jug: {
    label: [150, 236, 200, 210],
    draw: (colour) =>
      shadow(175) +
      line('M270 128q104-14 98 70v60', colour, 36, 1) +
      line('M270 128q104-14 98 70v60', '#2a1020', 36, 0.2) +
      round('M176 100h92c10 90 120 96 120 180v152q0 42-42 42H162q-42 0-42-42V240c0-70 50-80 56-140z', colour) +
      round(block(168, 42, 108, 66, 12), COLOURS.cream) +
      ribs(186, 56, 6, 14, 38),
  },
};

interface SettingDesign {
  behind: string;
  /** Where copies of the emoji lie, from back to front. */
  spots: Area[];
  inFront: string;
}

const WOOD = '#dfa869';

export const SETTINGS: Record<Setting, SettingDesign> = {
  crate: {
    behind: shadow(240, 440) + shaded(block(66, 230, 380, 200, 8), WOOD, 0.5),
    spots: [
      [104, 96, 170, 170],
      [240, 92, 170, 170],
      [46, 168, 170, 170],
      [296, 168, 170, 170],
      [168, 166, 176, 176],
    ],
    inFront:
      flat(block(48, 292, 416, 68, 8), WOOD) +
      flat(block(48, 372, 416, 68, 8), WOOD) +
      shaded(block(48, 286, 36, 158, 6), WOOD, 0.14) +
      shaded(block(428, 286, 36, 158, 6), WOOD, 0.14) +
      shaded(block(210, 314, 92, 24, 12), WOOD, 0.55) +
      line('M110 398h110M290 416h104M104 334h60', '#75432b', 3, 0.25),
  },
  bowl: {
    behind: shadow(170, 444) + shaded(oval(276, 208, 44), '#6aa9d8', 0.3),
    spots: [
      [166, 84, 180, 180],
      [68, 158, 180, 180],
      [264, 158, 180, 180],
      [164, 180, 184, 184],
    ],
    inFront:
      shaded(block(186, 416, 140, 30, 10), '#6aa9d8') +
      round('M48 276a208 44 0 0 0 416 0c0 100-80 154-208 154S48 376 48 276z', '#6aa9d8') +
      line('M50 278a206 43 0 0 0 412 0', '#fff', 8, 0.85),
  },
  board: {
    behind:
      shadow(240, 428) +
      shaded(band(346, 228, 44), WOOD, 0.25) +
      shaded(oval(362, 228, 70), WOOD, 0.25) +
      flat(oval(342, 228, 74), WOOD) +
      line(oval(342, 202, 59), '#75432b', 3, 0.25),
    spots: [[106, 96, 300, 300]],
    inFront: '',
  },
};
