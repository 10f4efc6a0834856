import type { JourneyQuery } from '@badator/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { OfflineBar } from '@/components/status/OfflineBar';
import { Banner } from '@/components/ui/Banner';
import { Page } from '@/components/ui/Page';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { useServerClock } from '@/hooks/common/useServerClock';
import { useResults } from '@/hooks/plan/useResults';
import { BackToPlanner } from '@/screens/plan/BackToPlanner';
import { useStoreSelector } from '@/store/hooks';

import { JourneyCard } from './JourneyCard';
import { JourneySkeletons } from './JourneySkeletons';
import { PageTurner } from './PageTurner';
import { QuerySummary } from './QuerySummary';
import { SearchFailure } from './SearchFailure';

interface Props {
  query: JourneyQuery;
}

const Results = ({ query }: Props): ReactElement => {
  const { t } = useTranslation(['journey', 'plan']);
  const results = useResults(query);
  const { page, error, canTurn, isOverdue } = results;
  const { toDevice } = useServerClock();
  const scroll = useRef<ScrollView>(null);

  const firstDeparture = page?.journeys.at(0)?.departure;
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [firstDeparture]);

  return (
    <Page
      top={page && <OfflineBar updatedAt={toDevice(page.foundAt)} />}
      scrollRef={scroll}
      onRefresh={results.refresh}
      footer={
        (canTurn('earlier') || canTurn('later')) && (
          <PageTurner pages={results} />
        )
      }
    >
      <QuerySummary
        query={isOverdue ? { ...query, dateTime: undefined } : query}
        way={page?.way}
        onChange={results.changeSearch}
        onRefresh={results.refresh}
      />
      {isOverdue && <Banner alert tone="muted" title={t('plan:pastTime')} />}
      {error && (
        <SearchFailure
          error={error}
          query={query}
          isRefresh={firstDeparture !== undefined}
          onRetry={results.retry}
          onChangeSearch={results.changeSearch}
        />
      )}
      {!page && !error && <JourneySkeletons />}
      {page?.journeys.length === 0 && !error && (
        <StatusPanel
          alert
          icon="bus-outline"
          title={t('empty.title')}
          body={t(
            query.mode === 'arriveBy' ? 'empty.backwards' : 'empty.onwards',
          )}
          action={{ label: t('empty.action'), onPress: results.tryAnHourLater }}
        />
      )}
      {page?.journeys.map((journey, index) => (
        <JourneyCard
          // By position, so that a refresh keeps a screen reader's place.
          key={index}
          journey={journey}
          foundAt={page.foundAt}
          onPress={() => results.open(journey)}
        />
      ))}
    </Page>
  );
};

export const ResultsScreen = (): ReactElement => {
  const query = useStoreSelector((state) => state.planner.query);
  return query ? (
    <Results key={JSON.stringify(query)} query={query} />
  ) : (
    <BackToPlanner />
  );
};
