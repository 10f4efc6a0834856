import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, makeStyles, space } from '@/theme';

import type { ToggleProps } from './CheckRow';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/**
 * The whole row is the switch. Its knob is only a picture, since a real Switch
 * inside would be a second, smaller control for keyboards and screen readers.
 */
export const SwitchRow = ({
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactElement => {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={disabled && styles.disabled}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.knob}>
            {value && <Icon name="checkmark" size={14} tone="primary" />}
          </View>
        </View>
      }
    />
  );
};

const useStyles = makeStyles((palette) => ({
  track: {
    backgroundColor: palette.outline,
    borderRadius: corner.pill,
    padding: space.xs,
    width: 52,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  knob: {
    alignItems: 'center',
    backgroundColor: palette.card,
    borderRadius: corner.pill,
    height: space.xl,
    justifyContent: 'center',
    width: space.xl,
  },
  disabled: { opacity: 0.5 },
}));
