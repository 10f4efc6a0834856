import { NEXT_BUS_DAYS, type Departure } from '@badator/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DepartureRow } from '@/components/transit/DepartureRow';
import { AppText } from '@/components/ui/AppText';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBoardRows } from '@/hooks/stop/useBoardRows';
import { makeStyles, space, TOUCH_TARGET } from '@/theme';

interface Props {
  /** Absent while no answer has held this favourite. */
  departures?: Departure[];
  query: UseQueryResult;
  /** On a line's card: the stop that these buses leave from. */
  from?: string;
}

export const NextBuses = ({ departures, query, from }: Props): ReactElement => {
  const { t } = useTranslation('favourites');
  const { rows } = useBoardRows(departures, query);

  const noService = departures?.length === 0;
  const placeholder =
    query.isFetching && !noService ? (
      <>
        <Skeleton height={TOUCH_TARGET} />
        <Skeleton height={TOUCH_TARGET} />
      </>
    ) : (
      <AppText tone="muted">
        {noService ? t('noBuses', { days: NEXT_BUS_DAYS }) : t('noTimes')}
      </AppText>
    );

  const styles = useStyles();
  return (
    <View style={styles.buses}>
      {from && (
        <AppText variant="caption" tone="muted">
          {t('from', { stop: from })}
        </AppText>
      )}
      <View style={styles.rows}>
        {rows.map(({ key, ...row }) => (
          <DepartureRow key={key} {...row} compact />
        ))}
        {rows.length === 0 && placeholder}
      </View>
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  buses: {
    borderTopColor: palette.hairline,
    borderTopWidth: 1,
    paddingTop: space.md,
  },
  rows: { gap: space.sm },
}));
