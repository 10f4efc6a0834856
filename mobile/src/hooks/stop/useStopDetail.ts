import type { Departure, StopDetail, StopRef } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDepartures } from '@/hooks/queries/useDepartures';
import { useNetwork } from '@/hooks/queries/useNetwork';
import { useNotices } from '@/hooks/queries/useNotices';
import { useStop } from '@/hooks/queries/useStop';
import type { RequestFailure } from '@/services/backend/failure';
import { announce } from '@/utils/announce';

interface StopDetailState {
  stop: StopDetail | undefined;
  departures: UseQueryResult<Departure[]>;
  /** Why there is no stop to show. */
  failure: RequestFailure | null;
  refresh: () => Promise<void>;
}

/** Names the stop in a browser's tab and bookmarks, and leaves the header as it is. */
const usePageTitle = (stopName: string | undefined): void => {
  const navigation = useNavigation();
  const headerTitle = useTranslation().t('screens.StopDetail');
  useEffect(() => {
    navigation.setOptions({ headerTitle, title: stopName ?? headerTitle });
  }, [navigation, headerTitle, stopName]);
};

export const useStopDetail = (ref: StopRef): StopDetailState => {
  const { t } = useTranslation('stop');
  const stop = useStop(ref);
  const departures = useDepartures(ref);
  // The rows need these two. Asked for now, they cost no second round trip.
  const notices = useNotices();
  useNetwork();
  usePageTitle(stop.data?.label);

  // A saved stop may have left the timetable since.
  const gone = [stop.error, departures.error].find(
    (error) => error?.kind === 'stop_not_found',
  );

  const refresh = async (): Promise<void> => {
    const [board] = await Promise.all([
      departures.refetch(),
      stop.refetch(),
      notices.refetch(),
    ]);
    if (board.isSuccess) announce(t('refreshed'));
  };

  return {
    stop: stop.data,
    departures,
    failure: gone ?? (stop.data ? null : stop.error),
    refresh,
  };
};
