import type { Line } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { space } from '@/theme';

import { LineName } from './LineName';

interface Props {
  line: Line;
}

/** A row for `<Card rows>` that opens the line. */
export const LineRow = memo(({ line }: Props): ReactElement => {
  const navigation = useNavigation();
  return (
    <Tappable
      testID="line-row"
      style={styles.row}
      onPress={() => navigation.navigate('LineDetail', { lineId: line.id })}
    >
      <LineName line={line} />
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
