import { MAX_PLACE_QUERY_LENGTH } from '@badator/contract';
import type { TextInputProps } from 'react-native';

/** For any field that takes a place: no dictionary knows Basque place names. */
export const PLACE_INPUT = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  maxLength: MAX_PLACE_QUERY_LENGTH,
} as const satisfies TextInputProps;
