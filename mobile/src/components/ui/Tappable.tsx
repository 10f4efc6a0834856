import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type PressableProps,
  type Role,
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
  /**
   * A label that rewords the text inside, for phones only: in a browser, voice
   * control finds a button by the words that it shows (WCAG 2.5.3).
   */
  phoneLabel?: string;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** In a browser, the space bar presses only a button unless it is told otherwise. */
const spaceBarFor = (role: Role, press: () => void): object | false =>
  Platform.OS === 'web' &&
  role !== 'button' && {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };

/** The base of all that is pressed: a role, a thumb's room and a ripple. */
export const Tappable = ({
  label,
  phoneLabel = label,
  role = 'button',
  style,
  children,
  ...rest
}: TappableProps): ReactElement => (
  <TouchableRipple
    borderless
    role={role}
    aria-label={Platform.OS === 'web' ? label : phoneLabel}
    style={[styles.target, style]}
    {...(!rest.disabled && spaceBarFor(role, rest.onPress))}
    {...rest}
  >
    <>{children}</>
  </TouchableRipple>
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});
