import type { StopRef } from '@badator/contract';
import type { ReactElement } from 'react';

import { StopNotices } from '@/components/notices/StopNotices';
import { OfflineBar } from '@/components/status/OfflineBar';
import { FailurePanel } from '@/components/ui/FailurePanel';
import { Page } from '@/components/ui/Page';
import { useStopDetail } from '@/hooks/stop/useStopDetail';
import { FindByName } from '@/screens/scan/FindByName';
import { RequestFailure } from '@/services/backend/failure';
import type { ScreenProps } from '@/types/navigation';

import { Board } from './Board';
import { StopHeading } from './StopHeading';
import { StopLines } from './StopLines';

interface NoStopProps {
  error: RequestFailure;
  onRetry?: () => unknown;
}

const NoStop = ({ error, onRetry }: NoStopProps): ReactElement => (
  <Page top={<OfflineBar />}>
    <FailurePanel error={error} onRetry={onRetry} />
    {error.kind === 'stop_not_found' && <FindByName />}
  </Page>
);

const Stop = ({ stopRef }: { stopRef: StopRef }): ReactElement => {
  const { stop, departures, failure, refresh } = useStopDetail(stopRef);
  if (failure) return <NoStop error={failure} onRetry={refresh} />;

  return (
    <Page
      top={<OfflineBar updatedAt={departures.dataUpdatedAt} />}
      onRefresh={refresh}
    >
      <StopHeading stop={stop} />
      {/* A notice that names the stop may say it is closed, so it goes first. */}
      {stop && <StopNotices stopId={stop.id} lineIds={[]} />}
      <Board stopId={stop?.id} query={departures} onRefresh={refresh} />
      {stop && <StopLines stop={stop} />}
    </Page>
  );
};

export const StopDetailScreen = ({
  route,
}: ScreenProps<'StopDetail'>): ReactElement => {
  // An address typed into a browser can lack both.
  const { stopId, code }: { stopId?: string; code?: string } = {
    ...route.params,
  };
  if (stopId) return <Stop key={stopId} stopRef={{ id: stopId }} />;
  if (code) return <Stop key={code} stopRef={{ code }} />;
  return <NoStop error={new RequestFailure('stop_not_found')} />;
};
