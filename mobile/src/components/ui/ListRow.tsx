import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET, useTextScale, type TintedTone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Partial<Omit<TappableProps, 'children'>> {
  title: string;
  subtitle?: string;
  /** Decoration: it gives way to the words when text is huge. */
  icon?: IconName;
  tone?: TintedTone;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron, unless this is given or null. */
  trailing?: ReactNode;
  /** Goes under the subtitle. */
  children?: ReactNode;
}

/** A row for `<Card rows>`. */
export const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} tone="muted" />,
  style,
  children,
  ...rest
}: Props): ReactElement => {
  const { isHuge } = useTextScale();
  const content = (
    <>
      {leading}
      {icon && !isHuge && <IconDisc name={icon} tone={tone} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Tappable>
  ) : (
    <View testID={rest.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    minHeight: TOUCH_TARGET + space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xs / 2 },
});
