import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { PULSE_FRAMES, PULSE_TIMING } from './pulseMotion';

export const PulseRing = ({
  style,
}: {
  style: ViewStyle;
}): ReactElement | null =>
  useReducedMotion() ? null : <Animated.View style={[style, motion.ring]} />;

const motion = css.create({
  ring: { animationName: css.keyframes(PULSE_FRAMES), ...PULSE_TIMING },
});
