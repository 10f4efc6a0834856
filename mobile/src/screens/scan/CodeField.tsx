import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { TextField } from '@/components/ui/TextField';
import { useRefusal } from '@/hooks/scan/useRefusal';
import type { CodeEntry } from '@/hooks/scan/useScanner';
import { corner, makeStyles, usePalette } from '@/theme';

import { WaysOn } from './WaysOn';

export const CodeField = ({
  text,
  lookup,
  onChangeText,
  onSubmit,
}: CodeEntry): ReactElement => {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { onPrimary } = usePalette();
  const refusal = useRefusal(lookup);
  const busy = lookup?.status === 'looking';

  return (
    <>
      <TextField
        label={t('code.label')}
        hint={t('code.hint')}
        error={refusal?.words.title}
        value={text}
        inputMode="numeric"
        enterKeyHint="go"
        autoComplete="off"
        selectTextOnFocus
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        trailing={
          <Tappable
            label={t('code.submit')}
            aria-busy={busy}
            style={styles.submit}
            onPress={onSubmit}
          >
            {busy ? (
              <ActivityIndicator aria-hidden size={20} color={onPrimary} />
            ) : (
              <Icon name="arrow-forward" tone="onPrimary" />
            )}
          </Tappable>
        }
      />
      {refusal && <WaysOn actions={refusal.actions} />}
    </>
  );
};

const useStyles = makeStyles((palette) => ({
  submit: {
    alignItems: 'center',
    backgroundColor: palette.primary,
    borderRadius: corner.sm,
    justifyContent: 'center',
  },
}));
