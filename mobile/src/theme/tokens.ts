import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { sm: 8, md: 12, lg: 18, pill: 999 } as const;

/** The least height and width of anything that can be pressed. */
export const TOUCH_TARGET = 48;

/** A wide window keeps a phone's column. */
export const COLUMN_WIDTH = 520;

/** Each weight is a family of its own: Android picks no file by `fontWeight`. */
export const typeface = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  semibold: 'AtkinsonHyperlegibleNext_600SemiBold',
  heavy: 'AtkinsonHyperlegibleNext_800ExtraBold',
} as const;

export const typeScale = {
  /** The minutes on a board. */
  display: { fontFamily: typeface.heavy, fontSize: 30, lineHeight: 34 },
  title: { fontFamily: typeface.heavy, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: typeface.heavy, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: typeface.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: typeface.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 18 },
  tiny: { fontFamily: typeface.semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

/** The same by day and by night. */
const brandColours = {
  brand: '#0B5C5A',
  onBrand: '#FFFFFF',
  brandLine: '#72D6CC',
  brandSpot: '#FFCB6B',
};

export const lightPalette = {
  ...brandColours,
  isDark: false,
  ground: '#F1F6F5',
  card: '#FFFFFF',
  hairline: '#D9E4E2',
  /** The edge of a control, at 3:1 or more against a card. */
  outline: '#728785',
  ink: '#0F211F',
  muted: '#4A5E5C',
  mutedTint: '#E4ECEA',
  primary: '#0B5C5A',
  primaryTint: '#DAEEEB',
  onPrimary: '#FFFFFF',
  incident: '#7A4700',
  incidentTint: '#FFEFC9',
  danger: '#AE231B',
  dangerTint: '#FDE8E6',
  live: '#126632',
  liveTint: '#DDF3E3',
  scrim: 'rgba(6, 20, 19, 0.55)',
  shadow: '0 2px 10px rgba(11, 60, 58, 0.07)',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...brandColours,
  isDark: true,
  ground: '#0B1514',
  card: '#152322',
  hairline: '#283B39',
  outline: '#748B88',
  ink: '#EAF3F1',
  muted: '#A5B9B6',
  mutedTint: '#223331',
  primary: '#72D6CC',
  primaryTint: '#133C39',
  onPrimary: '#04211F',
  incident: '#FFCB6B',
  incidentTint: '#3D2D0C',
  danger: '#FFA79F',
  dangerTint: '#451B18',
  live: '#82DE9F',
  liveTint: '#12381F',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 2px 10px rgba(0, 0, 0, 0.3)',
};

/** The colours that have a soft tint to stand on. */
export type TintedTone = 'muted' | 'primary' | 'incident' | 'danger' | 'live';
export type Tone = TintedTone | 'ink' | 'onPrimary' | 'onBrand';
