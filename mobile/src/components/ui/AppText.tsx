import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  typeScale,
  usePalette,
  useTextScale,
  type TextVariant,
  type Tone,
} from '@/theme';

import { breakable } from './breakable';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centred?: boolean;
  /** Caps the enlargement, for text that is large already or cannot wrap. */
  maxScale?: number;
}

export const AppText = ({
  variant = 'body',
  tone = 'ink',
  centred,
  maxScale = Infinity,
  style,
  children,
  ...rest
}: Props): ReactElement => {
  const palette = usePalette();
  const { applied, total } = useTextScale();
  const scale = applied * Math.min(1, maxScale / total);
  const { fontFamily, fontSize, lineHeight } = typeScale[variant];

  return (
    <Text
      {...rest}
      style={[
        styles.text,
        centred && styles.centred,
        {
          color: palette[tone],
          fontFamily,
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
        },
        style,
      ]}
    >
      {breakable(children)}
    </Text>
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
