export { makeStyles, usePalette, useTextScale } from './appearance';
export { contrast, legibleOn } from './contrast';
export {
  COLUMN_WIDTH,
  corner,
  space,
  TOUCH_TARGET,
  typeface,
  typeScale,
} from './tokens';
export type { Palette, TextVariant, TintedTone, Tone } from './tokens';
