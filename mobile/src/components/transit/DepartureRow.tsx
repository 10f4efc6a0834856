import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IncidentMark } from '@/components/notices/IncidentMark';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import type { BoardRow } from '@/hooks/stop/useBoardRows';
import { useDepartureWords } from '@/hooks/stop/useDepartureWords';
import { space, usePalette, useTextScale } from '@/theme';

import { DepartureFacts } from './DepartureFacts';
import { LineBadge } from './LineBadge';

const MAX_FIGURE_SCALE = 1.5;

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
    const figureTone = words.isLive ? 'live' : tone;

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
          <AppText
            variant={compact ? 'heading' : 'display'}
            tone={figureTone}
            maxScale={MAX_FIGURE_SCALE}
            style={[styles.figure, cancelled && styles.struck]}
          >
            {words.figure}
            {words.unit && (
              <AppText
                variant="label"
                tone={figureTone}
                maxScale={MAX_FIGURE_SCALE}
                style={styles.unit}
              >
                {` ${words.unit}`}
              </AppText>
            )}
          </AppText>
        </View>
        {isHuge && direction}
        <View style={[styles.below, !isHuge && styles.toTheRight]}>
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
        label={words.sentence}
        style={styles.row}
        onPress={() => navigation.navigate('LineDetail', { lineId })}
      >
        {content}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    gap: space.xs / 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  main: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'space-between',
  },
  between: { flex: 1 },
  figure: { flexShrink: 0 },
  // On a phone, a nested text's line height would cut off the figure.
  unit: { lineHeight: undefined },
  struck: { textDecorationLine: 'line-through' },
  below: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  toTheRight: { justifyContent: 'flex-end' },
  mark: { flexGrow: 1, maxWidth: '100%' },
});
