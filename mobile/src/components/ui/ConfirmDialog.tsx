import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';

import { COLUMN_WIDTH, makeStyles, space } from '@/theme';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Card } from './Card';

interface Props {
  visible: boolean;
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** In the platform's Modal, which holds the focus; Paper's Dialog lets it wander behind. */
export const ConfirmDialog = ({
  visible,
  title,
  body,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={visible}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="heading" maxScale={1.6}>
            {title}
          </AppText>
          {body ? <AppText tone="muted">{body}</AppText> : null}
          <ActionButton
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
          <ActionButton
            label={cancelLabel ?? t('cancel')}
            variant="quiet"
            onPress={onCancel}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
};

const useStyles = makeStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  centre: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 2 * space.xxl,
  },
  dialog: {
    maxWidth: COLUMN_WIDTH - 2 * space.xxl,
    padding: space.xl,
    width: '100%',
  },
}));
