import {
  DEFAULT_BOARD_COUNT,
  NEXT_BUS_DAYS,
  type Departure,
} from '@badator/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DepartureRow } from '@/components/transit/DepartureRow';
import { AppText } from '@/components/ui/AppText';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOnline } from '@/hooks/common/useOnline';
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
  const styles = useStyles();
  const online = useOnline();
  const ofLine = from !== undefined;
  const count = ofLine ? 1 : DEFAULT_BOARD_COUNT;
  const { rows } = useBoardRows(departures, query, count);

  const noService = departures?.length === 0;
  const onTheirWay = online && !query.isError && !noService;
  const placeholder = onTheirWay ? (
    Array.from({ length: count }, (_, index) => (
      <Skeleton key={index} height={TOUCH_TARGET} />
    ))
  ) : (
    <AppText tone="muted">
      {noService ? t('noBuses', { days: NEXT_BUS_DAYS }) : t('noTimes')}
    </AppText>
  );

  return (
    <View style={styles.buses}>
      {from && (
        <AppText variant="caption" tone="muted">
          {t('from', { stop: from })}
        </AppText>
      )}
      <View style={styles.rows}>
        {rows.map(({ key, ...row }) => (
          <DepartureRow key={key} {...row} compact hideLine={ofLine} />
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
    gap: space.xs / 2,
    paddingTop: space.md,
  },
  rows: { gap: space.md },
}));
