import fc from 'fast-check';

import { contrast, legibleOn } from './contrast';
import { darkPalette, lightPalette } from './tokens';

const TINTED = ['muted', 'primary', 'incident', 'danger', 'live'];

const PAIRS = [
  ...['ink', ...TINTED].flatMap((tone) => [
    [tone, 'ground'],
    [tone, 'card'],
  ]),
  ...TINTED.flatMap((tone) =>
    [tone, 'ink', 'muted'].map((text) => [text, `${tone}Tint`]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'ink'],
  ['onBrand', 'brand'],
];

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('keeps every text of the %s palette legible', (_name, palette) => {
  const faint = PAIRS.filter(
    ([text, ground]) => contrast(palette[text], palette[ground]) < 4.5,
  );
  expect(faint).toEqual([]);
  expect(contrast(palette.outline, palette.card)).toBeGreaterThanOrEqual(3);
});

it('keeps a feed’s text colour only where it can be read', () => {
  expect(legibleOn('#003366', '#FFD700')).toBe('#FFD700');
  expect(legibleOn('#FFFFFF', '#FFFFFF')).toBe('#000000');
  expect(legibleOn('#003366', '#000000')).toBe('#FFFFFF');
});

it('finds legible badge text for any pair of colours', () => {
  const colour = fc
    .nat(0xffffff)
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(colour, colour, (ground, wanted) => {
      expect(
        contrast(legibleOn(ground, wanted), ground),
      ).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 500 },
  );
});
