import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStatus } from '@/components/status/QueryStatus';
import { Page } from '@/components/ui/Page';
import { RequestFailure } from '@/services/backend/failure';
import { preloaded } from '@/utils/preloaded';

// Its gesture libraries are a third of the app, and someone at a stop needs none of them.
const loadScreen = preloaded(() => import('./FavouritesScreen'));

export const FavouritesTab = (): ReactElement => {
  const { t } = useTranslation();
  const code = useQuery({
    queryKey: ['favouritesScreen'],
    queryFn: () =>
      loadScreen().catch(() => Promise.reject(new RequestFailure('offline'))),
    structuralSharing: false,
  });

  return code.data ? (
    <code.data.FavouritesScreen />
  ) : (
    <Page title={t('screens.Favourites')}>
      <QueryStatus query={code} />
    </Page>
  );
};
