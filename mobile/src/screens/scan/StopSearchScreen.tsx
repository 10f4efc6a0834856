import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSearch } from '@/components/places/PlaceSearch';
import { OfflineBar } from '@/components/status/OfflineBar';
import { Page } from '@/components/ui/Page';
import type { ScreenProps } from '@/types/navigation';

export const StopSearchScreen = ({
  navigation,
}: ScreenProps<'StopSearch'>): ReactElement => {
  const { t } = useTranslation('scan');
  return (
    <Page top={<OfflineBar />}>
      <PlaceSearch
        autoFocus
        label={t('byName.label')}
        hint={t('byName.hint')}
        kinds={['stop']}
        onPick={({ id }) => navigation.navigate('StopDetail', { stopId: id })}
      />
    </Page>
  );
};
