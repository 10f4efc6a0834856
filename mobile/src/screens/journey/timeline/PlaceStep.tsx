import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlaceWords } from '@/components/places/usePlaceWords';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { corner, space } from '@/theme';
import { joinFacts } from '@/utils/joinFacts';

import { Step } from './Step';
import type { Waypoint } from './waypoints';

interface Props {
  waypoint: Waypoint;
  /** When the journey starts. A time on a later day carries that day. */
  start: string;
}

export const PlaceStep = ({
  waypoint: { place, time, before, after, action },
  start,
}: Props): ReactElement => {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const { clock, clockWithDay, dayLabel } = useNetworkTime();
  const words = usePlaceWords();

  const isStop = place.kind === 'stop';
  const name = words.name(place);
  const details = words.details(place);
  const deed = action && t(`step.${action}`);
  const day = dayLabel(time);
  const cue = joinFacts([deed, day !== dayLabel(start) && day]);

  const step = (
    <Step
      section={after}
      place={{
        before,
        time: <AppText variant="strong">{clock(time)}</AppText>,
      }}
    >
      <View style={styles.name}>
        <AppText variant="strong">{name}</AppText>
        {isStop && <Icon name="chevron-forward" size={16} tone="muted" />}
      </View>
      {details !== '' && (
        <AppText variant="caption" tone="muted">
          {details}
        </AppText>
      )}
      {cue !== '' && (
        <AppText variant="label" tone="primary">
          {cue}
        </AppText>
      )}
    </Step>
  );

  return isStop ? (
    <Tappable
      testID="journey-stop"
      phoneLabel={joinFacts([clockWithDay(time), deed, name, details], ', ')}
      onPress={() => navigation.navigate('StopDetail', { stopId: place.id })}
      style={styles.target}
    >
      {step}
    </Tappable>
  ) : (
    step
  );
};

const styles = StyleSheet.create({
  target: { borderRadius: corner.sm },
  name: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.xs,
    justifyContent: 'space-between',
  },
});
