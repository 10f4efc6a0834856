import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { corner, makeStyles, space } from '@/theme';

/** The mark of a live time: a dot, with a ring spreading from it unless motion is reduced. */
export const DeparturePulse = (): ReactElement => {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <View testID="pulse" style={[styles.dot, styles.room]}>
      {!still && <Animated.View style={[styles.dot, motion.ring]} />}
    </View>
  );
};

const motion = css.create({
  ring: {
    animationName: css.keyframes({
      from: { opacity: 0.5, transform: [{ scale: 1 }] },
      to: { opacity: 0, transform: [{ scale: 2.5 }] },
    }),
    animationDuration: '1.8s',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-out',
  },
});

const useStyles = makeStyles((palette) => ({
  dot: {
    backgroundColor: palette.live,
    borderRadius: corner.pill,
    height: space.sm,
    width: space.sm,
  },
  room: { margin: space.xs / 2 },
}));
