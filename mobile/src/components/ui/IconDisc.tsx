import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, usePalette, type TintedTone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  tone?: TintedTone;
  size?: number;
}

/** An icon on a round patch of its own tint. */
export const IconDisc = ({
  name,
  tone = 'primary',
  size = 40,
}: Props): ReactElement => {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View style={[styles.disc, { backgroundColor, height: size, width: size }]}>
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: corner.pill,
    justifyContent: 'center',
  },
});
