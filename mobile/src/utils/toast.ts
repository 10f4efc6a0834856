import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { announce } from './announce';

const READING_MS = 5000;
const DECIDING_MS = 8000;

export interface ToastOptions {
  action?: { label: string; onPress: () => void };
}

export const showToast = (text: string, options: ToastOptions = {}): void => {
  Toast.show({
    type: 'message',
    text1: text,
    props: options,
    // On Android the keyboard would cover one at the bottom.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: options.action ? DECIDING_MS : READING_MS,
  });
  announce(text);
};
