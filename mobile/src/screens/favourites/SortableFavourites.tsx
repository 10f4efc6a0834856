import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import type { FavouriteProps } from '@/components/favourites/FavouriteCard';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { FavouriteBoards } from '@/hooks/favourites/useFavouriteBoards';
import type { FavouriteList } from '@/hooks/favourites/useFavouriteLists';
import { space, TOUCH_TARGET } from '@/theme';

import { EditControls } from './EditControls';
import { SwipeToDelete } from './SwipeToDelete';

interface Props<Item> {
  title: string;
  list: FavouriteList<Item>;
  card: ComponentType<FavouriteProps<Item>>;
  boards: FavouriteBoards;
  editing: boolean;
  /** The page, which scrolls when a card is dragged to its edge. */
  scrollRef: AnimatedRef<ScrollView>;
}

export const SortableFavourites = <Item extends { id: string }>({
  title,
  list,
  card: ItemCard,
  boards,
  editing,
  scrollRef,
}: Props<Item>): ReactElement | null => {
  const { t } = useTranslation('favourites');
  if (list.items.length === 0) return null;

  const renderItem: SortableGridRenderItem<Item> = ({ item, index }) => (
    <SwipeToDelete onDelete={() => list.remove(item)}>
      {(swiping) => (
        <ItemCard
          favourite={item}
          boards={boards}
          disabled={swiping}
          controls={
            editing && <EditControls list={list} item={item} index={index} />
          }
          handle={
            list.items.length > 1 && (
              <Sortable.Handle>
                <View style={styles.handle}>
                  <Icon
                    name="reorder-three"
                    size={24}
                    tone="muted"
                    label={t('spoken.drag', { name: list.nameOf(item) })}
                  />
                </View>
              </Sortable.Handle>
            )
          }
        />
      )}
    </SwipeToDelete>
  );

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Sortable.Grid
        customHandle
        data={list.items}
        renderItem={renderItem}
        onDragEnd={({ fromIndex, toIndex }) => list.move(fromIndex, toIndex)}
        scrollableRef={scrollRef}
        rowGap={space.md}
        overDrag="vertical"
        dragActivationDelay={0}
        dragActivationFailOffset={Infinity}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={0.7}
      />
    </>
  );
};

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET,
    width: TOUCH_TARGET,
    // A browser would take a quick finger for a scroll before the drag began.
    ...(Platform.OS === 'web' && { touchAction: 'none' }),
  },
});
