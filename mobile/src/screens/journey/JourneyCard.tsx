import type { Journey, Place } from '@badator/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JourneyEnds } from '@/components/places/JourneyEnds';
import { usePlaceWords } from '@/components/places/usePlaceWords';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { useJourneyWords } from '@/hooks/plan/useJourneyWords';
import type { End } from '@/store/slices/plannerSlice';
import { space } from '@/theme';
import { joinFacts } from '@/utils/joinFacts';

import { JourneyChain } from './JourneyChain';
import { JourneyTimes } from './JourneyTimes';

interface Props {
  journey: Journey;
  foundAt: number;
  /** For a card that stands apart from its search. */
  ends?: Record<End, Place>;
  onPress: () => void;
}

export const JourneyCard = ({
  journey,
  foundAt,
  ends,
  onPress,
}: Props): ReactElement => {
  const words = useJourneyWords(journey, foundAt);
  const { between } = usePlaceWords();

  return (
    <Card
      testID={ends ? 'last-journey' : 'journey'}
      phoneLabel={joinFacts(
        [ends && between(ends.from, ends.to), words.spoken],
        '. ',
      )}
      onPress={onPress}
      style={styles.card}
    >
      {ends && <JourneyEnds from={ends.from} to={ends.to} />}
      <JourneyTimes words={words} />
      <JourneyChain sections={journey.sections} />
      <View style={styles.facts}>
        <AppText variant="label">{words.effort}</AppText>
        {words.firstBus && (
          <AppText variant="caption" tone="muted">
            {words.firstBus}
          </AppText>
        )}
      </View>
      {words.remarks.length > 0 && (
        <View style={styles.remarks}>
          {words.remarks.map((remark) => (
            <Pill key={remark.label} {...remark} />
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm },
  facts: { gap: space.xs / 2 },
  remarks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
