import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, makeStyles, space } from '@/theme';

import { PulseRing } from './PulseRing';

/** The mark of a live time: a dot, with a ring spreading from it unless motion is reduced. */
export const DeparturePulse = (): ReactElement => {
  const styles = useStyles();
  return (
    <View testID="pulse" style={[styles.dot, styles.room]}>
      <PulseRing style={styles.dot} />
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  dot: {
    backgroundColor: palette.live,
    borderRadius: corner.pill,
    height: space.sm,
    width: space.sm,
  },
  room: { margin: space.xs / 2 },
}));
