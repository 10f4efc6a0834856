import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette, type TintedTone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { useAlert } from './useAlert';

interface Props {
  title: string;
  body?: string;
  icon?: IconName;
  tone?: TintedTone;
  /** Read out when it appears. */
  alert?: boolean;
  /** Makes the banner a button, with a chevron. */
  onPress?: () => void;
  testID?: string;
}

export const Banner = ({
  title,
  body,
  icon = 'information-circle',
  tone = 'primary',
  alert,
  onPress,
  testID,
}: Props): ReactElement => {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const alertProps = useAlert(alert ? title : undefined);
  const shared = { testID, style: [styles.banner, { backgroundColor }] };
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View {...alertProps} style={styles.words}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        {body ? <AppText variant="caption">{body}</AppText> : null}
      </View>
    </>
  );

  return onPress ? (
    <Tappable {...shared} onPress={onPress}>
      {content}
      <Icon name="chevron-forward" size={18} tone={tone} />
    </Tappable>
  ) : (
    <View {...shared}>{content}</View>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: corner.md,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xs / 2 },
});
