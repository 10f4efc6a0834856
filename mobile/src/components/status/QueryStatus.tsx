import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { FailurePanel, useFailureWords } from '@/components/ui/FailurePanel';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useOnline } from '@/hooks/common/useOnline';

interface Props {
  query: UseQueryResult;
}

/** Why what is on screen could not be refreshed. Offline, the offline bar says so instead. */
export const RefreshFailure = ({ query }: Props): ReactElement | null => {
  const { t } = useTranslation(['common', 'device']);
  const { age } = useNetworkTime();
  const { title, icon } = useFailureWords(query.error);
  if (!useOnline() || !query.isError) return null;

  return (
    <>
      <Banner
        alert
        tone="incident"
        icon={icon}
        title={title}
        body={
          query.data
            ? t('device:updated', { age: age(query.dataUpdatedAt) })
            : undefined
        }
      />
      <ActionButton
        variant="secondary"
        icon="refresh"
        label={t('retry')}
        busy={query.isFetching}
        onPress={() => query.refetch()}
      />
    </>
  );
};

/** Goes above a query's data: its shape while it loads, or why it failed. */
export const QueryStatus = ({
  query,
  rows,
}: Props & { rows?: number }): ReactElement => {
  if (query.data !== undefined) return <RefreshFailure query={query} />;
  return query.isError ? (
    <FailurePanel error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonRows count={rows} />
  );
};
