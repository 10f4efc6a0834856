import type { LineStop } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaceWords } from '@/components/places/usePlaceWords';
import { useLinePaint } from '@/components/transit/LineBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { corner, makeStyles, space } from '@/theme';

interface Props {
  stop: LineStop;
  colour: string;
  first: boolean;
  last: boolean;
}

/** One stop on a line's diagram. */
export const RouteStop = memo(
  ({ stop, colour, first, last }: Props): ReactElement => {
    const { t } = useTranslation('lines');
    const styles = useStyles();
    const navigation = useNavigation();
    const { borderColor } = useLinePaint(colour);
    const painted = { backgroundColor: borderColor };
    const { details } = usePlaceWords();

    return (
      <Tappable
        testID="route-stop"
        style={styles.row}
        onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
      >
        <View style={styles.diagram}>
          <View style={[styles.rail, !first && painted]} />
          <View
            style={[
              styles.dot,
              { borderColor },
              (first || last) && painted,
              stop.branch && styles.minor,
            ]}
          />
          <View style={[styles.rail, !last && painted]} />
        </View>
        <View style={styles.words}>
          <AppText variant={stop.branch ? 'body' : 'strong'}>
            {stop.label}
          </AppText>
          <AppText variant="caption" tone="muted">
            {details(stop)}
          </AppText>
          {stop.branch && (
            <Pill icon="git-branch-outline" label={t('branch')} />
          )}
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Tappable>
    );
  },
);

const useStyles = makeStyles((palette) => ({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  diagram: { alignItems: 'center', alignSelf: 'stretch', width: space.lg },
  rail: { flex: 1, width: space.xs },
  dot: {
    backgroundColor: palette.card,
    borderRadius: corner.pill,
    borderWidth: space.xs,
    height: space.lg,
    width: space.lg,
  },
  minor: { borderWidth: space.xs / 2, height: space.md, width: space.md },
  words: { flex: 1, gap: space.xs / 2, paddingVertical: space.sm },
}));
