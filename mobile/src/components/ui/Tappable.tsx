import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { TOUCH_TARGET } from '@/theme';

export interface TappableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'disabled' | `on${string}Press${string}`
> {
  /** What a screen reader says. Without it, the text inside is read. */
  label?: string;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of all that is pressed: a role, a thumb's room and a ripple. */
export const Tappable = ({
  label,
  role = 'button',
  style,
  children,
  ...rest
}: TappableProps): ReactElement => (
  <TouchableRipple
    borderless
    role={role}
    aria-label={label}
    style={[styles.target, style]}
    {...rest}
  >
    <>{children}</>
  </TouchableRipple>
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});
