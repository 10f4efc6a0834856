import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export const IconButton = ({
  icon,
  tone = 'primary',
  style,
  ...rest
}: Props): ReactElement => (
  <Tappable
    {...rest}
    style={[styles.button, rest.disabled && styles.disabled, style]}
  >
    <Icon name={icon} size={24} tone={tone} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: corner.pill,
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
