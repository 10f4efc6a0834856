import type { JourneyQuery } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { JourneyEnds } from '@/components/places/JourneyEnds';
import { usePlaceWords } from '@/components/places/usePlaceWords';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import type { Way } from '@/hooks/plan/journeyPages';
import { corner, makeStyles, space } from '@/theme';

interface Props {
  query: JourneyQuery;
  /** Set when the list has been turned away from the time asked for. */
  way?: Way;
  onChange: () => void;
  onRefresh: () => void;
}

export const QuerySummary = ({
  query: { from, to, mode, dateTime },
  way,
  onChange,
  onRefresh,
}: Props): ReactElement => {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  const { clock, dayLabel } = useNetworkTime();
  const { between } = usePlaceWords();
  const asked = dateTime
    ? t(`asked.${mode}`, { day: dayLabel(dateTime), time: clock(dateTime) })
    : t('asked.now');
  const when = way ? t(`asked.${way}`) : asked;

  return (
    <View style={styles.summary}>
      <Tappable
        phoneLabel={`${t('change')}. ${between(from, to)}. ${when}`}
        onPress={onChange}
        style={styles.words}
      >
        <JourneyEnds from={from} to={to} />
        <View style={styles.when}>
          <Icon name="time-outline" size={16} tone="primary" />
          <AppText variant="caption">{when}</AppText>
          <Icon name="pencil" label={t('change')} size={14} tone="primary" />
        </View>
      </Tappable>
      <IconButton icon="refresh" label={t('refresh')} onPress={onRefresh} />
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  summary: {
    alignItems: 'center',
    backgroundColor: palette.primaryTint,
    borderRadius: corner.lg,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  words: {
    flex: 1,
    gap: space.xs,
    paddingLeft: space.lg,
    paddingVertical: space.md,
  },
  when: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
}));
