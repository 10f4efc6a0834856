import type { Section } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlaceWords } from '@/components/places/usePlaceWords';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { space } from '@/theme';
import { minutesOf } from '@/utils/journeyFacts';

interface Props {
  section: Section;
}

/** How long a ride takes, and its stops, folded away until asked for. */
export const StopsBetween = ({ section }: Props): ReactElement => {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const { fullName } = usePlaceWords();
  const [isOpen, setOpen] = useState(false);
  const { stops } = section;
  const minutes = minutesOf(section);

  if (stops.length === 0) {
    return (
      <View style={styles.row}>
        <AppText variant="caption" tone="muted">
          {t('step.nonStop', { minutes })}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <AppText variant="label" tone="primary">
          {t('step.stops', { minutes, count: stops.length })}
        </AppText>
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={16}
          tone="primary"
        />
      </Tappable>
      {isOpen &&
        stops.map((stop, index) => (
          <Tappable
            key={index}
            testID="stop-between"
            onPress={() =>
              navigation.navigate('StopDetail', { stopId: stop.id })
            }
            style={styles.row}
          >
            <AppText variant="caption">{fullName(stop)}</AppText>
            <Icon name="chevron-forward" size={16} tone="muted" />
          </Tappable>
        ))}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.xs,
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
