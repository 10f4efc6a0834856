import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, useTextScale, type Tone } from '@/theme';

const MAX_SCALE = 1.3;

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Leave out when the words beside the icon, or its button, already say it. */
  label?: string;
}

export const Icon = ({
  name,
  size = 22,
  tone = 'ink',
  label,
}: Props): ReactElement => {
  const palette = usePalette();
  const side = size * Math.min(useTextScale().total, MAX_SCALE);

  // The box keeps the icon's room while its font is still loading.
  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.box, { height: side, width: side }]}
    >
      <Ionicons aria-hidden name={name} size={side} color={palette[tone]} />
    </View>
  );
};

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
