import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IncidentMark } from '@/components/notices/IncidentMark';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import type { BoardRow } from '@/hooks/stop/useBoardRows';
import { useDepartureWords } from '@/hooks/stop/useDepartureWords';
import { space, usePalette, useTextScale } from '@/theme';

import { DepartureFacts } from './DepartureFacts';
import { DepartureFigure } from './DepartureFigure';
import { LineBadge } from './LineBadge';

/** A browser's screen reader reads a button's own text, so there the sentence is unseen text. */
const IN_BROWSER = Platform.OS === 'web';

interface Props extends Omit<BoardRow, 'key'> {
  /** For inside a card that is itself pressed: smaller, with no padding and no press of its own. */
  compact?: boolean;
  /** For under a heading that names the line and marks its incident. */
  hideLine?: boolean;
}

/** One bus on a board. A screen reader hears it as one sentence, and pressing it opens the line. */
export const DepartureRow = memo(
  ({ departure, minutes, compact, hideLine }: Props): ReactElement => {
    const navigation = useNavigation();
    const palette = usePalette();
    const { isHuge } = useTextScale();
    const words = useDepartureWords(departure, minutes);
    const { lineId, cancelled, colour, textColour } = departure;
    const greyed = minutes === null || cancelled;
    const tone = greyed ? 'muted' : 'ink';

    const direction = (
      <AppText variant="strong" tone={tone} style={!isHuge && styles.between}>
        {departure.direction}
      </AppText>
    );
    const content = (
      <>
        <View style={styles.main}>
          {!hideLine && (
            <LineBadge
              code={departure.lineCode}
              colour={greyed ? palette.mutedTint : colour}
              textColour={greyed ? palette.muted : textColour}
            />
          )}
          {!isHuge && direction}
          <DepartureFigure
            words={words}
            tone={words.isLive ? 'live' : tone}
            small={compact}
            struck={cancelled}
          />
        </View>
        {isHuge && direction}
        <View style={!isHuge && styles.below}>
          <View style={styles.mark}>
            {!hideLine && <IncidentMark lineId={lineId} />}
          </View>
          <DepartureFacts words={words} cancelled={cancelled} />
        </View>
      </>
    );

    return compact ? (
      <View
        accessible
        role="group"
        testID="departure"
        aria-label={words.sentence}
      >
        {content}
      </View>
    ) : (
      <Tappable
        testID="departure"
        phoneLabel={words.sentence}
        style={styles.row}
        onPress={() => navigation.navigate('LineDetail', { lineId })}
      >
        <View aria-hidden={IN_BROWSER} style={styles.lines}>
          {content}
        </View>
        {IN_BROWSER && (
          <AppText variant="tiny" maxScale={1} style={styles.spoken}>
            {words.sentence}
          </AppText>
        )}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  lines: { gap: space.xs / 2 },
  spoken: {
    inset: 0,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
  },
  main: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'space-between',
  },
  between: { flex: 1 },
  below: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  mark: { flexGrow: 1 },
});
