import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBar } from '@/components/status/OfflineBar';
import { RefreshFailure } from '@/components/status/QueryStatus';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useOnline } from '@/hooks/common/useOnline';
import { useFavouriteBoards } from '@/hooks/favourites/useFavouriteBoards';
import { useNotices } from '@/hooks/queries/useNotices';
import { useStoreSelector } from '@/store/hooks';
import { corner } from '@/theme';

import { FavouriteStopCard } from './FavouriteStopCard';

/** Home's section of favourite stops. */
export const FavouriteStopCards = (): ReactElement => {
  const { t } = useTranslation('favourites');
  const stops = useStoreSelector((state) => state.favourites.stops);
  const boards = useFavouriteBoards();
  const online = useOnline();
  const notices = useNotices();
  // With no stops, the count of notices is all that Home has saved.
  const { dataUpdatedAt } = stops.length > 0 ? boards.query : notices;

  return (
    <>
      {!online && (
        <View style={styles.rounded}>
          <OfflineBar updatedAt={dataUpdatedAt} />
        </View>
      )}
      <SectionTitle>{t('yourStops')}</SectionTitle>
      {stops.length === 0 ? (
        <Card rows>
          <ListRow icon="star-outline" title={t('homeHint')} />
        </Card>
      ) : (
        <RefreshFailure query={boards.query} />
      )}
      {stops.map((stop) => (
        <FavouriteStopCard key={stop.id} favourite={stop} boards={boards} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  rounded: { borderRadius: corner.md, overflow: 'hidden' },
});
