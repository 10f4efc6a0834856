import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

interface Props {
  locating: boolean;
  onPress: () => void;
}

export const MyLocationOffer = ({ locating, onPress }: Props): ReactElement => {
  const { t } = useTranslation('plan');
  const state = t(locating ? 'location.finding' : 'location.offer');
  return (
    <Card rows>
      <ListRow
        icon="locate"
        title={t('location.name')}
        subtitle={state}
        label={t('location.name')}
        accessibilityHint={state}
        aria-busy={locating}
        disabled={locating}
        trailing={locating && <ActivityIndicator aria-hidden />}
        onPress={onPress}
      />
    </Card>
  );
};
