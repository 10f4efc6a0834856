import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { CameraObstacle } from '@/components/camera/cameraView';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconDisc } from '@/components/ui/IconDisc';
import { useAlert } from '@/components/ui/useAlert';
import { space } from '@/theme';

interface Props {
  obstacle: CameraObstacle;
  onRetry?: () => void;
}

/** No page may open a browser's settings, so there the button shows the way to them. */
const OpenSettings = ({ onRetry }: Pick<Props, 'onRetry'>): ReactElement => {
  const { t } = useTranslation(['scan', 'common']);
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <ActionButton
        icon="settings-outline"
        variant="secondary"
        label={t('openSettings')}
        onPress={() =>
          Platform.OS === 'web' ? setExplaining(true) : openSettings()
        }
      />
      <ConfirmDialog
        visible={explaining}
        title={t('browserSettings.title')}
        body={t('browserSettings.body')}
        confirmLabel={t('common:retry')}
        cancelLabel={t('common:close')}
        onCancel={() => setExplaining(false)}
        onConfirm={() => {
          setExplaining(false);
          onRetry?.();
        }}
      />
    </>
  );
};

/** Stands in the viewfinder's place, and is low enough to leave the code field in view. */
export const NoCamera = ({ obstacle, onRetry }: Props): ReactElement => {
  const { t } = useTranslation(['scan', 'common']);
  const title = t(`camera.${obstacle}.title`);
  const asking = obstacle === 'unasked';

  return (
    <Card>
      <View {...useAlert(title)} style={styles.words}>
        <IconDisc
          size={56}
          name={asking ? 'camera-outline' : 'videocam-off-outline'}
          tone={asking ? 'primary' : 'incident'}
        />
        <AppText variant="heading" maxScale={1.6} centred>
          {title}
        </AppText>
        <AppText tone="muted" centred>
          {t(`camera.${obstacle}.body`)}
        </AppText>
      </View>
      {obstacle === 'denied' && <OpenSettings onRetry={onRetry} />}
      {obstacle === 'failed' && onRetry && (
        <ActionButton
          icon="refresh"
          variant="secondary"
          label={t('common:retry')}
          onPress={onRetry}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  words: { alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
});
