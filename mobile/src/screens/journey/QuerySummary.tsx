import type { JourneyQuery } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { JourneyEnds } from '@/components/places/JourneyEnds';
import { usePlaceWords } from '@/components/places/usePlaceWords';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { corner, makeStyles, space } from '@/theme';

interface Props {
  query: JourneyQuery;
  onPress: () => void;
}

export const QuerySummary = ({
  query: { from, to, mode, dateTime },
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  const { clock, dayLabel } = useNetworkTime();
  const { between } = usePlaceWords();
  const when = dateTime
    ? t(`asked.${mode}`, { day: dayLabel(dateTime), time: clock(dateTime) })
    : t('asked.now');

  return (
    <Tappable
      label={`${t('change')}. ${between(from, to)}. ${when}`}
      onPress={onPress}
      style={styles.summary}
    >
      <View style={styles.words}>
        <JourneyEnds from={from} to={to} />
        <View style={styles.when}>
          <Icon name="time-outline" size={16} tone="primary" />
          <AppText variant="caption">{when}</AppText>
        </View>
      </View>
      <Icon name="create-outline" tone="primary" />
    </Tappable>
  );
};

const useStyles = makeStyles((palette) => ({
  summary: {
    alignItems: 'center',
    backgroundColor: palette.primaryTint,
    borderRadius: corner.lg,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xs },
  when: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
}));
