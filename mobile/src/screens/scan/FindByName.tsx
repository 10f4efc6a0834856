import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

export const FindByName = (): ReactElement => {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  return (
    <Card rows>
      <ListRow
        icon="search"
        title={t('byName.action')}
        onPress={() => navigation.navigate('StopSearch')}
      />
    </Card>
  );
};
