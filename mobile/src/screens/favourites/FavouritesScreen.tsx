import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';

import { FavouriteLineCard } from '@/components/favourites/FavouriteLineCard';
import { FavouriteStopCard } from '@/components/favourites/FavouriteStopCard';
import { OfflineBar } from '@/components/status/OfflineBar';
import { RefreshFailure } from '@/components/status/QueryStatus';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Page } from '@/components/ui/Page';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { useFavouriteBoards } from '@/hooks/favourites/useFavouriteBoards';
import {
  useFavouriteLines,
  useFavouriteStops,
} from '@/hooks/favourites/useFavouriteLists';

import { SortableFavourites } from './SortableFavourites';

const Favourites = (): ReactElement => {
  const { t } = useTranslation(['favourites', 'common']);
  const navigation = useNavigation();
  const scrollRef = useAnimatedRef<ScrollView>();
  const stops = useFavouriteStops();
  const lines = useFavouriteLines();
  const boards = useFavouriteBoards();
  const [editing, setEditing] = useState(false);

  const isEmpty = stops.items.length + lines.items.length === 0;
  if (isEmpty && editing) setEditing(false);
  const shared = { boards, editing, scrollRef };

  return (
    <Page
      title={t('common:screens.Favourites')}
      titleAction={
        !isEmpty && (
          <ActionButton
            variant={editing ? 'primary' : 'secondary'}
            label={t(editing ? 'done' : 'edit')}
            onPress={() => setEditing(!editing)}
          />
        )
      }
      top={<OfflineBar updatedAt={boards.query.dataUpdatedAt} />}
      onRefresh={() => isEmpty || boards.query.refetch()}
      scrollRef={scrollRef}
    >
      {isEmpty ? (
        <StatusPanel
          icon="star-outline"
          title={t('empty')}
          action={{
            label: t('browseLines'),
            onPress: () => navigation.navigate('Lines'),
          }}
        />
      ) : (
        <>
          <RefreshFailure query={boards.query} />
          <SortableFavourites
            {...shared}
            title={t('stops')}
            list={stops}
            card={FavouriteStopCard}
          />
          <SortableFavourites
            {...shared}
            title={t('lines')}
            list={lines}
            card={FavouriteLineCard}
          />
          <AppText variant="caption" tone="muted" centred>
            {t('gestureHint')}
          </AppText>
        </>
      )}
    </Page>
  );
};

/** The only screen with gestures of its own. */
export const FavouritesScreen = (): ReactElement => (
  <GestureHandlerRootView>
    <Favourites />
  </GestureHandlerRootView>
);
