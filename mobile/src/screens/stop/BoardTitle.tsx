import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useServerClock } from '@/hooks/common/useServerClock';
import { space } from '@/theme';

interface Props {
  /** Left out while the offline bar or a failure gives the times' age. */
  updatedAt?: number;
  onRefresh: () => void;
}

/** Its button stands in for the pull, which browsers and screen readers lack. */
export const BoardTitle = ({ updatedAt, onRefresh }: Props): ReactElement => {
  const { t } = useTranslation('stop');
  const { clock } = useNetworkTime();
  const { fromDevice } = useServerClock();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <SectionTitle>{t('departures')}</SectionTitle>
        {updatedAt ? (
          <AppText variant="caption" tone="muted" style={styles.updated}>
            {t('updatedAt', { time: clock(fromDevice(updatedAt)) })}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="refresh" label={t('refresh')} onPress={onRefresh} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: -space.sm,
    marginTop: -space.xs,
  },
  words: {
    alignItems: 'baseline',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: space.sm,
  },
  updated: { paddingLeft: space.xs },
});
