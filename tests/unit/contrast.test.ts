import { describe, expect, test } from 'vitest';
import { TEXT_TONES, themes } from '../../src/theme';

/** Relative luminance as WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** To two decimals, as contrast ratios are quoted. */
function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return Math.round(((lighter + 0.05) / (darker + 0.05)) * 100) / 100;
}

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.values(themes))('the $scheme theme', ({ colors, tags }) => {
  describe.each(['page', 'card', 'well'])('on the %s', (ground) => {
    test.each(TEXT_TONES)('%s text reaches 4.8:1', (tone) => {
      expect(contrast(colors[tone], colors[ground])).toBeGreaterThanOrEqual(4.8);
    });

    test('outlines reach 3.2:1', () => {
      expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3.2);
    });
  });

  test.each(['accentFill', 'danger'])('a label on the %s button reaches 4.8:1', (fill) => {
    expect(contrast(colors.onAccent, colors[fill])).toBeGreaterThanOrEqual(4.8);
  });

  test.each(Object.entries(tags))('the %s tag and its button reach 4.8:1', (_, { text, fill }) => {
    expect(contrast(text, fill)).toBeGreaterThanOrEqual(4.8);
    expect(contrast(colors.accent, fill)).toBeGreaterThanOrEqual(4.8);
  });
});
