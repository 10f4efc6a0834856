import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { FavouriteList } from '@/hooks/favourites/useFavouriteLists';

interface Props<Item, Subject> {
  list: FavouriteList<Item, Subject>;
  subject: Subject;
  isOfSubject: (item: Item) => boolean;
}

export const Star = <Item, Subject>({
  list,
  subject,
  isOfSubject,
}: Props<Item, Subject>): ReactElement => {
  const { t } = useTranslation('favourites');
  const favourite = list.items.find(isOfSubject);
  return (
    <IconButton
      icon={favourite ? 'star' : 'star-outline'}
      label={t(favourite ? 'spoken.remove' : 'spoken.add')}
      onPress={() => (favourite ? list.remove(favourite) : list.add(subject))}
    />
  );
};
