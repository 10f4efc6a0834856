import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type TintedTone } from '@/theme';

import { ActionButton, type Action } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { useAlert } from './useAlert';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  action?: Action;
  tone?: TintedTone;
  /** Read out when it appears. */
  alert?: boolean;
  /** Further actions, under the main one. */
  children?: ReactNode;
}

/** Why there is nothing to show, and what to do next. */
export const StatusPanel = ({
  icon,
  title,
  body,
  action,
  tone,
  alert,
  children,
}: Props): ReactElement => {
  const alertProps = useAlert(alert ? title : undefined);
  return (
    <View style={styles.panel}>
      <IconDisc name={icon} tone={tone} size={72} />
      <View {...alertProps} style={styles.words}>
        <AppText variant="heading" maxScale={1.6} centred>
          {title}
        </AppText>
        {body ? (
          <AppText tone="muted" centred>
            {body}
          </AppText>
        ) : null}
      </View>
      {action && <ActionButton {...action} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxl,
  },
  words: { alignSelf: 'stretch', gap: space.sm },
});
