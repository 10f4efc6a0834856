import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import type { Planner } from '@/hooks/plan/usePlanner';
import { ENDS } from '@/store/slices/plannerSlice';
import { space } from '@/theme';

import { EndField } from './EndField';

interface Props {
  planner: Planner;
}

export const EndsCard = ({ planner }: Props): ReactElement => {
  const { t } = useTranslation('plan');
  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        {ENDS.map((end) => (
          <EndField
            key={end}
            end={end}
            value={planner.ends[end]}
            isActive={planner.active === end}
            onFocus={() => planner.activate(end)}
            onType={(text) => planner.type(end, text)}
            onConfirm={() => planner.confirm(end)}
          />
        ))}
      </View>
      <IconButton
        icon="swap-vertical"
        label={t('swap')}
        onPress={planner.swap}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 0,
    padding: space.sm,
    paddingRight: 0,
  },
  fields: { flex: 1, gap: space.sm },
});
