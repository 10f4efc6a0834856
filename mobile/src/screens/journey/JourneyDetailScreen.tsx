import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBar } from '@/components/status/OfflineBar';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Pill } from '@/components/ui/Pill';
import { useServerClock } from '@/hooks/common/useServerClock';
import { useIsFresh } from '@/hooks/plan/useFreshness';
import { useJourneyWords } from '@/hooks/plan/useJourneyWords';
import { useOpenedJourney } from '@/hooks/plan/useOpenedJourney';
import { BackToPlanner } from '@/screens/plan/BackToPlanner';
import type { OpenedJourney } from '@/store/slices/plannerSlice';
import { space } from '@/theme';
import { hasBus, longestWait } from '@/utils/journeyFacts';

import { JourneyTimes } from './JourneyTimes';
import { Timeline } from './timeline/Timeline';

const JourneyDetail = ({ journey, foundAt }: OpenedJourney): ReactElement => {
  const { t } = useTranslation('journey');
  const words = useJourneyWords(journey, foundAt);
  const isFresh = useIsFresh(foundAt);
  const { toDevice } = useServerClock();

  return (
    <Page top={<OfflineBar updatedAt={foundAt && toDevice(foundAt)} />}>
      <Card style={styles.summary}>
        <JourneyTimes words={words} />
        <AppText variant="label" tone="muted">
          {words.effort}
        </AppText>
        {words.countdown && <Pill {...words.countdown} />}
      </Card>
      {journey.longWait && (
        <Banner
          icon="hourglass-outline"
          tone="incident"
          title={t('longWait', { count: longestWait(journey) })}
          body={t('longWaitBody')}
        />
      )}
      {!isFresh && hasBus(journey) && (
        <Banner
          icon="time-outline"
          tone="muted"
          title={t('aged')}
          body={t('agedBody')}
        />
      )}
      <Timeline sections={journey.sections} foundAt={foundAt} />
    </Page>
  );
};

export const JourneyDetailScreen = (): ReactElement => {
  const opened = useOpenedJourney();
  return opened ? <JourneyDetail {...opened} /> : <BackToPlanner />;
};

const styles = StyleSheet.create({
  summary: { gap: space.xs },
});
