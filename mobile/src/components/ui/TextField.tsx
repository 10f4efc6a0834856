import { useId, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type TextInput as NativeInput } from 'react-native';
import { TextInput } from 'react-native-paper';
import type { TextInputProps } from 'react-native-paper';

import {
  corner,
  makeStyles,
  space,
  TOUCH_TARGET,
  typeScale,
  useTextScale,
} from '@/theme';

import { AppText } from './AppText';
import { useAlert } from './useAlert';

interface Props extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  hint?: string;
  /** Takes the place of the hint, and is announced. */
  error?: string;
  /** An IconButton inside the field's far end. */
  trailing?: ReactNode;
  ref?: Ref<NativeInput>;
}

export const TextField = ({
  label,
  hint,
  error,
  trailing,
  style,
  ...rest
}: Props): ReactElement => {
  const styles = useStyles();
  const noteId = useId();
  const fontSize = typeScale.body.fontSize * useTextScale().applied;
  const alert = useAlert(error);
  const note = error || hint;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" tone="muted">
        {label}
      </AppText>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          error={Boolean(error)}
          outlineStyle={styles.outline}
          contentStyle={[
            rest.multiline && styles.multiline,
            Boolean(trailing) && styles.besideTrailing,
          ]}
          style={[styles.input, { fontSize }, style]}
          {...rest}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {note ? (
        <AppText
          // A new element, since a browser announces an alert as it appears.
          key={error}
          {...alert}
          id={noteId}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  field: { gap: space.xs },
  input: { backgroundColor: palette.card },
  outline: { borderRadius: corner.md },
  multiline: { minHeight: 140, paddingBottom: space.md, paddingTop: space.md },
  besideTrailing: { paddingRight: TOUCH_TARGET + space.xs },
  trailing: {
    bottom: 0,
    justifyContent: 'center',
    position: 'absolute',
    right: space.xs,
    top: 0,
  },
}));
