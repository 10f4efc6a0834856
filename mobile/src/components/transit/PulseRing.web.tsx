import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { PULSE_FRAMES, PULSE_TIMING } from './pulseMotion';

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** The browser's own animation, so that a sticker's first load needs no animation library. */
export const PulseRing = ({
  style,
}: {
  style: ViewStyle;
}): ReactElement | null =>
  reducedMotion.matches ? null : <View style={[style, motion.ring]} />;

const motion = StyleSheet.create({
  ring: { animationKeyframes: PULSE_FRAMES, ...PULSE_TIMING } as ViewStyle,
});
