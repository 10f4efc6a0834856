import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import type { FavouriteBoards } from '@/hooks/favourites/useFavouriteBoards';
import { space, TOUCH_TARGET } from '@/theme';

/** What the Favourites tab adds to a card. */
interface Arranging {
  handle?: ReactNode;
  /** Takes the place of the departures. */
  controls?: ReactNode;
  disabled?: boolean;
}

export interface FavouriteProps<Item> extends Arranging {
  favourite: Item;
  boards: FavouriteBoards;
}

interface Props extends Arranging {
  header: ReactNode;
  /** Says that the timetable no longer has this favourite. */
  gone: string | false;
  onPress: () => void;
  children: ReactNode;
}

export const FavouriteCard = ({
  header,
  gone,
  handle,
  controls,
  children,
  ...pressing
}: Props): ReactElement => (
  <Card rows testID="favourite">
    <View>
      <Tappable {...pressing} style={styles.face}>
        <View style={[styles.header, Boolean(handle) && styles.besideHandle]}>
          {header}
        </View>
        {gone ? (
          <Banner tone="danger" icon="alert-circle" title={gone} />
        ) : (
          !controls && children
        )}
      </Tappable>
      {handle && <View style={styles.handle}>{handle}</View>}
    </View>
    {controls}
  </Card>
);

const styles = StyleSheet.create({
  face: { gap: space.md, padding: space.lg },
  header: { flexDirection: 'row' },
  besideHandle: { paddingRight: TOUCH_TARGET - space.md },
  handle: { position: 'absolute', right: space.xs, top: space.xs },
});
