import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { space } from '@/theme';

const CARDS = 3;

export const JourneySkeletons = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.list}
    >
      {Array.from({ length: CARDS }, (_, index) => (
        <Card key={index}>
          <View style={styles.times}>
            <Skeleton width="50%" height={space.xl} />
            <Skeleton width="20%" height={space.xl} />
          </View>
          <Skeleton width="40%" height={space.xl} />
          <Skeleton width="65%" />
          <Skeleton width="80%" />
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.md },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
