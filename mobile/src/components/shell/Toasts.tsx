import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {
  ToastConfig,
  ToastConfigParams,
} from 'react-native-toast-message';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { corner, makeStyles, space } from '@/theme';
import type { ToastOptions } from '@/utils/toast';

/** Clears the tab bar, and a page's footer. */
const BOTTOM_CLEARANCE = 92;

const Message = ({
  text1,
  props: { action },
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.toast, !action && styles.passive]} testID="toast">
      <AppText tone="onPrimary" style={styles.text}>
        {text1}
      </AppText>
      {action && (
        <Tappable
          label={action.label}
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="strong" tone="onPrimary" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
};

// A hidden toast is only moved off screen, where a keyboard would still reach it.
const CONFIG: ToastConfig = {
  message: (params) => params.isVisible && <Message {...params} />,
};

export const Toasts = (): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      topOffset={top + space.sm}
      bottomOffset={bottom + BOTTOM_CLEARANCE}
    />
  );
};

const useStyles = makeStyles((palette) => ({
  toast: {
    alignItems: 'center',
    alignSelf: 'stretch',
    backgroundColor: palette.ink,
    borderRadius: corner.md,
    flexDirection: 'row',
    marginHorizontal: space.lg,
    padding: space.xs,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, padding: space.md },
  action: {
    borderRadius: corner.sm,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
