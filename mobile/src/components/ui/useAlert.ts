import { useEffect } from 'react';
import { Platform } from 'react-native';

import { announce } from '@/utils/announce';

/**
 * Has a message on screen read out when it appears. Spread the result on its
 * element: a browser speaks an alert by itself, while a phone must be told.
 */
export const useAlert = (text?: string): { role?: 'alert' } => {
  useEffect(() => {
    if (text && Platform.OS !== 'web') announce(text);
  }, [text]);
  return text ? { role: 'alert' } : {};
};
