import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { corner, makeStyles, space } from '@/theme';

/** A shorter swipe springs back. */
const DELETING_DISTANCE = 96;

interface Props {
  onDelete: () => void;
  /** Nothing inside may be pressed during a swipe, which a mouse ends with a click. */
  children: (swiping: boolean) => ReactNode;
}

const Backdrop = (): ReactElement => {
  const { t } = useTranslation('favourites');
  return (
    <View aria-hidden style={useStyles().backdrop}>
      <Icon name="trash" tone="danger" />
      <AppText variant="label" tone="danger" maxScale={1.3}>
        {t('delete')}
      </AppText>
    </View>
  );
};

export const SwipeToDelete = ({ onDelete, children }: Props): ReactElement => {
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      containerStyle={useStyles().container}
      rightThreshold={DELETING_DISTANCE}
      renderRightActions={() => <Backdrop />}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={onDelete}
    >
      {children(swiping)}
    </Swipeable>
  );
};

const useStyles = makeStyles((palette) => ({
  container: { overflow: 'visible' },
  backdrop: {
    alignItems: 'center',
    backgroundColor: palette.dangerTint,
    borderRadius: corner.lg,
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
  },
}));
