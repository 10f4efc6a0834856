import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';

const GROUPS = [
  [
    { screen: 'Lines', icon: 'bus-outline' },
    { screen: 'Feedback', icon: 'chatbubble-ellipses-outline' },
    { screen: 'Help', icon: 'help-buoy-outline' },
  ],
  [
    { screen: 'Settings', icon: 'settings-outline' },
    { screen: 'Privacy', icon: 'shield-checkmark-outline' },
    { screen: 'About', icon: 'information-circle-outline' },
  ],
] as const;

export const MoreScreen = (): ReactElement => {
  const { t } = useTranslation(['more', 'common']);
  const navigation = useNavigation();

  return (
    <Page title={t('common:screens.More')}>
      {GROUPS.map((group) => (
        <Card key={group[0].screen} rows>
          {group.map(({ screen, icon }) => (
            <ListRow
              key={screen}
              icon={icon}
              title={t(`common:screens.${screen}`)}
              subtitle={t(screen)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Card>
      ))}
    </Page>
  );
};
