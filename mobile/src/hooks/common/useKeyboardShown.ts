import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import type { Unsubscribe } from '@/services/deviceEvents';

/** A browser tells of its keyboard only by leaving the page this little height. */
const SHORT_WINDOW = 480;

const onKeyboardChange = (listener: () => void): Unsubscribe => {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

export const useKeyboardShown = (): boolean => {
  const { height } = useWindowDimensions();
  const isVisible = useSyncExternalStore(onKeyboardChange, () =>
    Keyboard.isVisible(),
  );
  return isVisible || height < SHORT_WINDOW;
};
