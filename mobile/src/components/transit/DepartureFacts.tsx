import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import type { DepartureWords } from '@/hooks/stop/useDepartureWords';
import { space } from '@/theme';

import { DeparturePulse } from './DeparturePulse';

interface Props {
  words: DepartureWords;
  cancelled: boolean;
}

/** The small print under a waiting time: its clock time, and where that comes from. */
export const DepartureFacts = ({
  words: { day, scheduled, clock, tag, isLive },
  cancelled,
}: Props): ReactElement => (
  <View style={styles.facts}>
    {day && (
      <AppText variant={clock ? 'caption' : 'label'} tone="muted">
        {day}
      </AppText>
    )}
    {scheduled && (
      <AppText variant="caption" tone="muted" style={styles.struck}>
        {scheduled}
      </AppText>
    )}
    {clock && (
      <AppText variant="label" tone="muted">
        {clock}
      </AppText>
    )}
    {cancelled ? (
      <Pill icon="close-circle" tone="danger" label={tag} />
    ) : (
      <View style={styles.tag}>
        {isLive && <DeparturePulse />}
        <AppText
          variant={isLive ? 'label' : 'caption'}
          tone={isLive ? 'live' : 'muted'}
        >
          {tag}
        </AppText>
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  facts: {
    alignItems: 'center',
    columnGap: space.sm,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
  tag: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.xs,
  },
  struck: { textDecorationLine: 'line-through' },
});
