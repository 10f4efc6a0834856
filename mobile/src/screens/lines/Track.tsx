import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLinePaint } from '@/components/transit/LineBadge';
import { corner, makeStyles, space } from '@/theme';

interface Props {
  colour: string;
  /** Whether the track runs on into the row above, and the row below. */
  above: boolean;
  below: boolean;
  /** False where the track only goes past this row's stop. */
  calls: boolean;
}

/** One row's length of a line's diagram. */
export const Track = ({ colour, above, below, calls }: Props): ReactElement => {
  const styles = useStyles();
  const { borderColor } = useLinePaint(colour);
  const painted = { backgroundColor: borderColor };

  return (
    <View style={styles.track}>
      <View style={[styles.rail, above && painted]} />
      {calls && <View style={[styles.dot, { borderColor }]} />}
      <View style={[styles.rail, below && painted]} />
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  track: { alignItems: 'center', alignSelf: 'stretch', width: space.lg },
  rail: { flex: 1, width: space.xs },
  dot: {
    backgroundColor: palette.card,
    borderRadius: corner.pill,
    borderWidth: space.xs,
    height: space.lg,
    width: space.lg,
  },
}));
