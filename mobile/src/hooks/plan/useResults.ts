import { MINUTE_MS, wallTimeAt } from '@badator/contract';
import type { Journey, JourneyQuery } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useServerClock } from '@/hooks/common/useServerClock';
import { useStoreDispatch } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { journeyOpened } from '@/store/slices/lastJourneySlice';
import { journeyChosen } from '@/store/slices/plannerSlice';
import { announce } from '@/utils/announce';
import { followsRider } from '@/utils/myLocation';

import { useJourneyPages, type JourneyPages } from './useJourneyPages';
import { useJourneySearch } from './useJourneySearch';

const HOUR_MS = 60 * MINUTE_MS;

interface Results extends JourneyPages {
  open: (journey: Journey) => void;
  tryAnHourLater: () => void;
  changeSearch: () => void;
}

export const useResults = (query: JourneyQuery): Results => {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const clock = useServerClock();
  const { offsets } = useNetworkTime();
  const { search } = useJourneySearch();
  const store = useStore<RootState>();
  const pages = useJourneyPages(query, async () => {
    if (!followsRider(query)) return true;
    await search(query, store.getState().planner.timing);
    const latest = store.getState().planner.query;
    return (
      navigation.isFocused() && JSON.stringify(latest) === JSON.stringify(query)
    );
  });
  const { from, to, mode, dateTime } = query;
  const { journeys, foundAt = 0 } = pages.page ?? {};

  useEffect(() => {
    if (journeys?.length) announce(t('found', { count: journeys.length }));
  }, [journeys, t]);

  return {
    ...pages,
    open: (journey) => {
      dispatch(journeyChosen({ from, to, journey, foundAt }));
      dispatch(journeyOpened({ from, to, journey }));
      navigation.navigate('JourneyDetail');
    },
    tryAnHourLater: () => {
      const asked = dateTime ? Date.parse(dateTime) : clock.now();
      const later = asked - (asked % MINUTE_MS) + HOUR_MS;
      void search(query, {
        mode: mode === 'now' ? 'departAt' : mode,
        wallTime: wallTimeAt(offsets, later),
      });
    },
    changeSearch: () =>
      navigation.navigate('Planner', undefined, { pop: true }),
  };
};
