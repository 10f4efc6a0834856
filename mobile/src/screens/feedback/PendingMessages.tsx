import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Pill } from '@/components/ui/Pill';
import { useDelivery } from '@/hooks/feedback/useDelivery';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import {
  feedbackDeleted,
  retryRequested,
  type PendingFeedback,
} from '@/store/slices/feedbackQueueSlice';
import { space } from '@/theme';

import { DELIVERY_LOOKS } from './deliveryLooks';

const RetryOrDelete = ({ id }: Pick<PendingFeedback, 'id'>): ReactElement => {
  const { t } = useTranslation(['feedback', 'common']);
  const dispatch = useStoreDispatch();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <View style={styles.row}>
      <ActionButton
        variant="secondary"
        icon="refresh"
        label={t('common:retry')}
        style={styles.action}
        onPress={() => dispatch(retryRequested(id))}
      />
      <ActionButton
        variant="danger"
        icon="trash-outline"
        label={t('delete.action')}
        style={styles.action}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('delete.question')}
        confirmLabel={t('delete.confirm')}
        onConfirm={() => dispatch(feedbackDeleted(id))}
        onCancel={() => setIsAsking(false)}
      />
    </View>
  );
};

const PendingMessage = ({ id, message }: PendingFeedback): ReactElement => {
  const { t } = useTranslation('feedback');
  const delivery = useDelivery(id);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Pill
          {...DELIVERY_LOOKS[delivery]}
          label={t(`delivery.${delivery}.title`)}
        />
      </View>
      {/* One that could not be sent shows whole, for the rider to copy. */}
      <AppText
        selectable
        numberOfLines={delivery === 'givenUp' ? undefined : 3}
      >
        {message}
      </AppText>
      <AppText variant="caption" tone="muted">
        {t(`delivery.${delivery}.body`)}
      </AppText>
      {delivery === 'givenUp' && <RetryOrDelete id={id} />}
    </Card>
  );
};

export const PendingMessages = (): ReactElement[] =>
  useStoreSelector((state) => state.feedbackQueue).map((pending) => (
    <PendingMessage key={pending.id} {...pending} />
  ));

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
