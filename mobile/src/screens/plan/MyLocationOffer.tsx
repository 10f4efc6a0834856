import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { corner, space } from '@/theme';

interface Props {
  locating: boolean;
  onPress: () => void;
}

export const MyLocationOffer = ({ locating, onPress }: Props): ReactElement => {
  const { t } = useTranslation('plan');
  return (
    <View style={styles.row}>
      <ActionButton
        variant="secondary"
        icon="locate"
        label={t('location.name')}
        busy={locating}
        onPress={onPress}
        style={styles.button}
      />
      <AppText
        aria-live="polite"
        variant="caption"
        tone="muted"
        style={styles.state}
      >
        {t(locating ? 'location.finding' : 'location.offer')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
  },
  button: { borderRadius: corner.pill },
  state: { flexBasis: 120, flexGrow: 1 },
});
