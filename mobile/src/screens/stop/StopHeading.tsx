import type { Place } from '@badator/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StopStar } from '@/components/favourites/StopStar';
import { usePlaceWords } from '@/components/places/usePlaceWords';
import { AppText } from '@/components/ui/AppText';
import { Skeleton } from '@/components/ui/Skeleton';
import { space, typeScale } from '@/theme';

/** A longer name, set large, would push the first bus off the screen. */
const SHORT_NAME = 24;

interface Props {
  stop: Place | undefined;
}

export const StopHeading = ({ stop }: Props): ReactElement => {
  const { details } = usePlaceWords();
  return (
    <View style={styles.heading}>
      {stop ? (
        <>
          <View style={styles.words}>
            <AppText
              role="heading"
              variant={stop.label.length > SHORT_NAME ? 'heading' : 'title'}
              maxScale={1.4}
            >
              {stop.label}
            </AppText>
            <AppText tone="muted">{details(stop)}</AppText>
          </View>
          <StopStar stop={stop} />
        </>
      ) : (
        <View style={styles.words}>
          <Skeleton width="70%" height={typeScale.title.lineHeight} />
          <Skeleton width="45%" height={typeScale.body.lineHeight} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    paddingLeft: space.xs,
  },
  words: { flex: 1, gap: space.xs / 2 },
});
