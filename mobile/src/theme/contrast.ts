const TEXT_CONTRAST = 4.5;
const WHITE = '#FFFFFF';
const BLACK = '#000000';

const luminance = (hex: string): number => {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** WCAG's ratio between two `#RRGGBB` colours, from 1 to 21. */
export const contrast = (first: string, second: string): number => {
  const [a, b] = [luminance(first), luminance(second)];
  return (Math.max(a, b) + 0.05) / (Math.min(a, b) + 0.05);
};

/** `wanted` if it can be read on `ground`; else white or black, one of which always can. */
export const legibleOn = (ground: string, wanted: string = WHITE): string =>
  [wanted, WHITE].find((ink) => contrast(ink, ground) >= TEXT_CONTRAST) ??
  BLACK;
