import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { FavouriteList } from '@/hooks/favourites/useFavouriteLists';
import { space } from '@/theme';

interface Props<Item> {
  list: FavouriteList<Item>;
  item: Item;
  index: number;
}

/** What dragging and swiping do, as buttons. */
export const EditControls = <Item,>({
  list,
  item,
  index,
}: Props<Item>): ReactElement => {
  const { t } = useTranslation('favourites');
  const name = list.nameOf(item);
  return (
    <View style={styles.controls}>
      <IconButton
        icon="arrow-up"
        label={t('spoken.moveUp', { name })}
        style={index === 0 && styles.spent}
        onPress={() => list.move(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('spoken.moveDown', { name })}
        style={index === list.items.length - 1 && styles.spent}
        onPress={() => list.move(index, index + 1)}
      />
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t('spoken.delete', { name })}
        style={styles.apart}
        onPress={() => list.remove(item)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', paddingHorizontal: space.xs },
  // Not disabled: that would take the focus away as the card reaches the end.
  spent: { opacity: 0.35 },
  apart: { marginLeft: 'auto' },
});
