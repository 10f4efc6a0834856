import type { LineColours } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import {
  contrast,
  corner,
  legibleOn,
  space,
  typeface,
  usePalette,
} from '@/theme';

const VISIBLE_CONTRAST = 1.5;

interface Props extends Partial<LineColours> {
  code: string;
}

interface LinePaint {
  backgroundColor: string;
  borderColor: string;
}

/** A line's colour, with an edge where it would melt into a card. */
export const useLinePaint = (colour?: string): LinePaint => {
  const palette = usePalette();
  const backgroundColor = colour ?? palette.primary;
  const standsOut = contrast(backgroundColor, palette.card) >= VISIBLE_CONTRAST;
  return {
    backgroundColor,
    borderColor: standsOut ? backgroundColor : palette.outline,
  };
};

export const LineBadge = ({
  code,
  colour,
  textColour,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const paint = useLinePaint(colour);
  const color = legibleOn(paint.backgroundColor, textColour);

  return (
    <View
      accessible
      role="img"
      aria-label={t('line', { code })}
      style={[styles.badge, paint]}
    >
      <AppText centred maxScale={1.6} style={[styles.code, { color }]}>
        {code}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    borderRadius: corner.sm,
    borderWidth: 1,
    maxWidth: 160,
    minWidth: 40,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
  },
  code: { fontFamily: typeface.heavy },
});
