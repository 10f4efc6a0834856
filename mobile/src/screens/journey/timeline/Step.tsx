import type { Section } from '@badator/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLinePaint } from '@/components/transit/LineBadge';
import { corner, makeStyles, space, typeScale, useTextScale } from '@/theme';

const TIME_WIDTH = 52;
const RAIL_WIDTH = 6;
const RING_SIZE = 16;
const DOT_SIZE = 4;
/** Enough to fill the tallest step; the rest are cut off. */
const DOTS = 40;

interface RailProps {
  section?: Section;
}

/** Solid in the line's colour for a bus, dotted for a walk, a thread for a wait. */
const Rail = ({ section }: RailProps): ReactElement | null => {
  const styles = useStyles();
  const paint = useLinePaint(section?.colour);
  if (!section) return null;
  if (section.type === 'bus') return <View style={[styles.solid, paint]} />;
  if (section.type === 'wait') return <View style={styles.thread} />;
  // Drawn dot by dot, since iOS cannot dot one side of a border.
  return (
    <View style={[StyleSheet.absoluteFill, styles.dots]}>
      {Array.from({ length: DOTS }, (_, index) => (
        <View key={index} style={styles.dot} />
      ))}
    </View>
  );
};

interface Props {
  /** The section that runs on from this step. */
  section?: Section;
  /** Makes it a place, with a ring where `before` ends. */
  place?: { time: ReactNode; before?: Section };
  children: ReactNode;
}

/** One row of the timeline: the time, the rail, and what happens there. */
export const Step = ({ section, place, children }: Props): ReactElement => {
  const styles = useStyles();
  const { total, isHuge } = useTextScale();
  const firstLineMiddle = space.sm + (typeScale.strong.lineHeight * total) / 2;

  return (
    <View style={styles.step}>
      {!isHuge && (
        <View style={[styles.time, { width: TIME_WIDTH * total }]}>
          {place?.time}
        </View>
      )}
      <View style={styles.track}>
        {place && (
          <View style={[styles.stretch, { height: firstLineMiddle }]}>
            <Rail section={place.before} />
          </View>
        )}
        <View style={[styles.stretch, styles.rest]}>
          <Rail section={section} />
        </View>
        {place && (
          <View
            style={[styles.ring, { top: firstLineMiddle - RING_SIZE / 2 }]}
          />
        )}
      </View>
      <View style={[styles.rest, place && styles.placeWords]}>
        {isHuge && place?.time}
        {children}
      </View>
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  step: { flexDirection: 'row', flexGrow: 1 },
  time: { paddingTop: space.sm },
  track: { marginLeft: space.xs, marginRight: space.md, width: RING_SIZE },
  stretch: { alignItems: 'center' },
  rest: { flex: 1 },
  placeWords: { paddingVertical: space.sm },
  solid: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    flex: 1,
    width: RAIL_WIDTH,
  },
  thread: { backgroundColor: palette.outline, flex: 1, width: 2 },
  dots: {
    alignContent: 'flex-start',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    overflow: 'hidden',
  },
  dot: {
    backgroundColor: palette.outline,
    borderRadius: corner.pill,
    height: DOT_SIZE,
    marginHorizontal: (RING_SIZE - DOT_SIZE) / 2,
    marginVertical: DOT_SIZE / 2,
    width: DOT_SIZE,
  },
  ring: {
    backgroundColor: palette.card,
    borderColor: palette.ink,
    borderRadius: corner.pill,
    borderWidth: 3,
    height: RING_SIZE,
    position: 'absolute',
    width: RING_SIZE,
  },
}));
