import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBar } from '@/components/status/OfflineBar';
import { QueryStatus } from '@/components/status/QueryStatus';
import { Page } from '@/components/ui/Page';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { useNoticeBoard } from '@/hooks/notices/useNoticeBoard';
import type { ScreenProps } from '@/types/navigation';

import { NoticeText } from './NoticeText';

export const NoticeDetailScreen = ({
  route,
  navigation,
}: ScreenProps<'NoticeDetail'>): ReactElement => {
  const { t } = useTranslation('notices');
  const { query, all, now, stale } = useNoticeBoard();
  const notice = all.find(({ id }) => id === route.params.noticeId);

  // The saved notices may be older than the one asked for.
  const missing = query.isFetching ? (
    <SkeletonRows count={1} />
  ) : (
    <StatusPanel
      icon="checkmark-done"
      title={t('ended')}
      body={t('endedHint')}
      action={{
        label: t('showAll'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Notices' }),
      }}
    />
  );

  return (
    <Page top={<OfflineBar updatedAt={query.dataUpdatedAt} />}>
      <QueryStatus query={query} />
      {notice ? (
        <NoticeText notice={notice} now={now} stale={stale} />
      ) : (
        query.data && missing
      )}
    </Page>
  );
};
