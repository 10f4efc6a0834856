import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, type Action } from '@/components/ui/ActionButton';
import { space } from '@/theme';

interface Props {
  actions: Action[];
}

export const WaysOn = ({ actions }: Props): ReactElement | null =>
  actions.length === 0 ? null : (
    <View style={styles.row}>
      {actions.map((action, index) => (
        <ActionButton
          key={action.label}
          {...action}
          variant={index === 0 ? 'primary' : 'secondary'}
          style={styles.button}
        />
      ))}
    </View>
  );

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
