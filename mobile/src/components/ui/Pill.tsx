import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette, type TintedTone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface PillProps {
  label: string;
  icon?: IconName;
  tone?: TintedTone;
}

/** A small fact. It is never pressed. */
export const Pill = ({
  label,
  icon,
  tone = 'muted',
}: PillProps): ReactElement => {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: corner.lg,
    flexDirection: 'row',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
