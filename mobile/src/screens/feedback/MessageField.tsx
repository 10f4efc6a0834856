import {
  MAX_MESSAGE_LENGTH,
  messageLength,
  MIN_MESSAGE_LENGTH,
} from '@badator/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';

interface Props {
  value: string;
  isValid: boolean;
  onChange: (message: string) => void;
}

/** It has no `maxLength`, which would cut a pasted text short without a word. */
export const MessageField = ({
  value,
  isValid,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation('feedback');
  const [isTyping, setIsTyping] = useState(false);

  const length = messageLength(value);
  const limits = { length, min: MIN_MESSAGE_LENGTH, max: MAX_MESSAGE_LENGTH };
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const problem = t(isTooLong ? 'message.tooLong' : 'message.tooShort', limits);
  const showsError = isTooLong || (!isValid && !isTyping && length > 0);

  return (
    <TextField
      multiline
      label={t('message.label')}
      placeholder={t('message.placeholder')}
      value={value}
      hint={isValid ? t('message.length', limits) : problem}
      error={showsError ? problem : undefined}
      onChangeText={onChange}
      onFocus={() => setIsTyping(true)}
      onBlur={() => setIsTyping(false)}
    />
  );
};
