import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { FavouriteStop } from '@/store/slices/favouritesSlice';
import { joinFacts } from '@/utils/joinFacts';

import { FavouriteCard, type FavouriteProps } from './FavouriteCard';
import { NextBuses } from './NextBuses';

export const FavouriteStopCard = ({
  favourite: { stopId, stopCode, name },
  boards,
  ...arranging
}: FavouriteProps<FavouriteStop>): ReactElement => {
  const { t } = useTranslation(['favourites', 'plan']);
  const navigation = useNavigation();
  const board = boards.ofStop(stopId);
  const { label = name, code = stopCode, town } = board?.stop ?? {};

  return (
    <FavouriteCard
      {...arranging}
      onPress={() => navigation.navigate('StopDetail', { stopId })}
      gone={board?.stop === null && t('stopGone')}
      header={
        <View style={styles.name}>
          <AppText variant="heading" maxScale={1.5}>
            {label}
          </AppText>
          <AppText variant="caption" tone="muted">
            {joinFacts([town, code && t('plan:places.stopWithCode', { code })])}
          </AppText>
        </View>
      }
    >
      <NextBuses departures={board?.departures} query={boards.query} />
    </FavouriteCard>
  );
};

const styles = StyleSheet.create({
  name: { flex: 1 },
});
