import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { JourneyWords } from '@/hooks/plan/useJourneyWords';
import { space } from '@/theme';

interface Props {
  words: JourneyWords;
}

/** Times at the left and duration at the right, with the day where it is not today. */
export const JourneyTimes = ({ words }: Props): ReactElement => (
  <View>
    {words.day && (
      <AppText variant="label" tone="primary">
        {words.day}
      </AppText>
    )}
    <View style={styles.row}>
      <AppText variant="heading">{words.times}</AppText>
      <AppText variant="heading" tone="primary">
        {words.duration}
      </AppText>
    </View>
    {words.arrivalDay && (
      <AppText variant="label" tone="primary">
        {words.arrivalDay}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: {
    columnGap: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
