import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, makeStyles, space } from '@/theme';

import { Icon } from './Icon';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The deep teal panel, under a drawing of a bus on its way to a stop. */
export const BrandPanel = ({ style, children }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      <View aria-hidden style={styles.route}>
        <View style={styles.stop} />
        <View style={styles.road} />
        <View style={styles.stop} />
        <View style={styles.road} />
        <View style={styles.bus}>
          <Icon name="bus" size={24} tone="onBrand" />
        </View>
        <View style={[styles.road, styles.ahead]} />
        <View style={[styles.stop, styles.goal]} />
      </View>
      {children}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  panel: {
    backgroundColor: palette.brand,
    borderRadius: corner.lg + space.xs,
    gap: space.md,
    padding: space.lg,
  },
  route: { alignItems: 'center', flexDirection: 'row' },
  stop: {
    borderColor: palette.brandLine,
    borderRadius: corner.pill,
    borderWidth: 3,
    height: space.md,
    width: space.md,
  },
  road: { backgroundColor: palette.brandLine, flex: 1, height: 3 },
  ahead: { opacity: 0.35 },
  bus: { paddingHorizontal: space.sm },
  goal: {
    borderColor: palette.brandSpot,
    borderWidth: 5,
    height: 20,
    width: 20,
  },
}));
