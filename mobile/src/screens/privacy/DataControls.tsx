import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useErasure } from '@/hooks/privacy/useErasure';
import { useStoreDispatch } from '@/store/hooks';
import { recentsCleared } from '@/store/slices/recentsSlice';
import { showToast } from '@/utils/toast';

const LOOKS = {
  pending: { icon: 'time-outline', tone: 'incident' },
  done: { icon: 'checkmark-circle', tone: 'live' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

export const DataControls = (): ReactElement => {
  const { t } = useTranslation('privacy');
  const dispatch = useStoreDispatch();
  const { status, isErasing, erase } = useErasure();
  const [isAsking, setIsAsking] = useState(false);

  const clearRecents = (): void => {
    dispatch(recentsCleared());
    showToast(t('recents.cleared'));
  };

  const confirmErasure = (): void => {
    setIsAsking(false);
    erase();
  };

  return (
    <>
      <ActionButton
        variant="secondary"
        icon="time-outline"
        label={t('recents.clear')}
        onPress={clearRecents}
      />
      <ActionButton
        variant="danger"
        icon="trash-outline"
        label={t('erase.action')}
        busy={isErasing}
        onPress={() => setIsAsking(true)}
      />
      {status !== 'idle' && (
        <Banner
          alert
          {...LOOKS[status]}
          title={t(`erase.${status}.title`)}
          body={t(`erase.${status}.body`)}
        />
      )}
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('erase.question')}
        body={t('erase.consequence')}
        confirmLabel={t('erase.confirm')}
        onConfirm={confirmErasure}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
};
