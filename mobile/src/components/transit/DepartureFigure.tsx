import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { DepartureWords } from '@/hooks/stop/useDepartureWords';
import { typeface, type Tone } from '@/theme';

const MAX_SCALE = 1.5;

interface Props {
  words: DepartureWords;
  tone: Tone;
  small?: boolean;
  struck: boolean;
}

/** The waiting time itself. A countdown is the largest text on the screen. */
export const DepartureFigure = ({
  words: { figure, unit, clock },
  tone,
  small,
  struck,
}: Props): ReactElement => {
  const fullSize = clock ? 'display' : 'title';
  return (
    <AppText
      variant={small || struck ? 'heading' : fullSize}
      tone={tone}
      maxScale={small ? undefined : MAX_SCALE}
      style={[styles.figure, struck && styles.struck]}
    >
      {figure}
      {unit && (
        <AppText
          variant="label"
          tone={tone}
          maxScale={MAX_SCALE}
          style={styles.unit}
        >
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
};

const styles = StyleSheet.create({
  figure: { flexShrink: 0 },
  // On a phone, a nested text's line height would cut off the figure.
  unit: { lineHeight: undefined },
  struck: { fontFamily: typeface.regular, textDecorationLine: 'line-through' },
});
