import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles, space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface ChoiceProps<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface Props<Value extends string> extends ChoiceProps<Value> {
  style: StyleProp<ViewStyle>;
  optionStyle: StyleProp<ViewStyle>;
}

/**
 * What ChoiceChips and Segments share. Paper's own cut long labels off, and
 * tell a browser nothing of which one is chosen.
 */
export const RadioGroup = <Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
  optionStyle,
}: Props<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'onPrimary' : 'ink';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.option, optionStyle, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <AppText variant="label" tone={tone} centred>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  chosen: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
