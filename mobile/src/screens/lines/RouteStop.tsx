import type { LineStop } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlaceWords } from '@/components/places/usePlaceWords';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { space, usePalette, useTextScale } from '@/theme';

import { Track } from './Track';

interface Props {
  stops: LineStop[];
  index: number;
  colour: string;
}

/** Whether the usual trip has a stop before this row, and another from it on. */
const usualTripRunsInto = (stops: LineStop[], row: number): boolean =>
  [stops.slice(0, row), stops.slice(row)].every((part) =>
    part.some(({ branch }) => !branch),
  );

/** One stop on a line's diagram. A branch runs on a side track, named at its first stop. */
export const RouteStop = memo(
  ({ stops, index, colour }: Props): ReactElement => {
    const { t } = useTranslation('lines');
    const navigation = useNavigation();
    const palette = usePalette();
    const { isHuge } = useTextScale();
    const { details } = usePlaceWords();
    const stop = stops[index];
    const afterBranch = Boolean(stops[index - 1]?.branch);

    return (
      <Tappable
        testID="route-stop"
        // Further along a branch, only the drawing shows that it is one.
        label={
          stop.branch && afterBranch
            ? `${stop.label} ${details(stop)}, ${t('branch')}`
            : undefined
        }
        style={styles.row}
        onPress={() => navigation.navigate('StopDetail', { stopId: stop.id })}
      >
        <Track
          colour={colour}
          above={usualTripRunsInto(stops, index)}
          below={usualTripRunsInto(stops, index + 1)}
          calls={!stop.branch}
        />
        {stop.branch && (
          <Track
            colour={palette.outline}
            above={afterBranch}
            below={Boolean(stops[index + 1]?.branch)}
            calls
          />
        )}
        <View style={styles.words}>
          {stop.branch && !afterBranch && (
            <Pill icon="git-branch-outline" label={t('branch')} />
          )}
          <AppText variant={stop.branch ? 'body' : 'strong'}>
            {stop.label}
          </AppText>
          <AppText variant="caption" tone="muted">
            {details(stop)}
          </AppText>
        </View>
        {!isHuge && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Tappable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
  words: {
    flex: 1,
    gap: space.xs / 2,
    paddingLeft: space.sm,
    paddingVertical: space.sm,
  },
});
