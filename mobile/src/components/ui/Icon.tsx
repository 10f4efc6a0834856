import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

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
  const scale = Math.min(useTextScale().total, MAX_SCALE);
  const glyph = (
    <Ionicons
      aria-hidden
      name={name}
      size={size * scale}
      color={palette[tone]}
    />
  );

  return label ? (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  ) : (
    glyph
  );
};
