import type { Place } from '@badator/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ENDS, type End } from '@/store/slices/plannerSlice';
import { space } from '@/theme';

import { usePlaceWords } from './usePlaceWords';

export const END_ICONS = { from: 'radio-button-on', to: 'location' } as const;

export const JourneyEnds = (ends: Record<End, Place>): ReactElement => {
  const { fullName } = usePlaceWords();
  return (
    <View style={styles.ends}>
      {ENDS.map((end) => (
        <View key={end} style={styles.end}>
          <Icon name={END_ICONS[end]} size={16} tone="primary" />
          <AppText variant="strong" maxScale={1.4}>
            {fullName(ends[end])}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  ends: { gap: space.xs },
  end: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
});
