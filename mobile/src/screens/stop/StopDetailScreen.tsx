import type { ReactElement } from 'react';

import { StopNotices } from '@/components/notices/StopNotices';
import { OfflineBar } from '@/components/status/OfflineBar';
import { FailurePanel } from '@/components/ui/FailurePanel';
import { Page } from '@/components/ui/Page';
import { useStopDetail } from '@/hooks/stop/useStopDetail';
import { FindByName } from '@/screens/scan/FindByName';
import type { ScreenProps } from '@/types/navigation';

import { Board } from './Board';
import { StopHeading } from './StopHeading';
import { StopLines } from './StopLines';

export const StopDetailScreen = ({
  route: { params },
}: ScreenProps<'StopDetail'>): ReactElement => {
  const { stop, departures, failure, refresh } = useStopDetail(
    'stopId' in params ? { id: params.stopId } : { code: params.code },
  );

  if (failure) {
    return (
      <Page top={<OfflineBar />}>
        <FailurePanel error={failure} onRetry={refresh} />
        {failure.kind === 'stop_not_found' && <FindByName />}
      </Page>
    );
  }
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
