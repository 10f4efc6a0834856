import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { corner, space, usePalette } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const LOOKS = {
  primary: { tone: 'onPrimary', ground: 'primary' },
  secondary: { tone: 'primary', ground: 'primaryTint' },
  danger: { tone: 'danger', ground: 'dangerTint' },
  quiet: { tone: 'primary', ground: null },
} as const;

const DISABLED = { tone: 'muted', ground: 'mutedTint' } as const;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface Props extends Action {
  variant?: keyof typeof LOOKS;
  /** For a screen reader, when `label` alone says too little. */
  spokenLabel?: string;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Not Paper's Button, which cuts its label off at one line. */
export const ActionButton = ({
  label,
  icon,
  variant = 'primary',
  spokenLabel = label,
  disabled,
  busy,
  style,
  ...rest
}: Props): ReactElement => {
  const palette = usePalette();
  const { tone, ground } = disabled ? DISABLED : LOOKS[variant];

  return (
    <Tappable
      {...rest}
      label={spokenLabel}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        ground && { backgroundColor: palette[ground] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={20} color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <AppText variant="strong" tone={tone} centred>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: corner.md,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
