import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBar } from '@/components/status/OfflineBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { useDelivery } from '@/hooks/feedback/useDelivery';
import { useStoreDispatch } from '@/store/hooks';
import { retryRequested } from '@/store/slices/feedbackQueueSlice';

import { DELIVERY_LOOKS } from './deliveryLooks';

interface Props {
  feedbackId: string;
  onWriteAnother: () => void;
}

/** Follows the message, so that it says "sent" only once the server has it. */
export const Confirmation = ({
  feedbackId,
  onWriteAnother,
}: Props): ReactElement => {
  const { t } = useTranslation(['feedback', 'common']);
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const delivery = useDelivery(feedbackId);

  const action =
    delivery === 'givenUp'
      ? {
          label: t('common:retry'),
          onPress: () => dispatch(retryRequested(feedbackId)),
        }
      : { label: t('done'), onPress: () => navigation.goBack() };

  return (
    <Page top={<OfflineBar />} footer={<ActionButton {...action} />}>
      <StatusPanel
        alert
        {...DELIVERY_LOOKS[delivery]}
        title={t(`delivery.${delivery}.title`)}
        body={t(`delivery.${delivery}.body`)}
      >
        <ActionButton
          variant="secondary"
          label={t('writeAnother')}
          onPress={onWriteAnother}
        />
      </StatusPanel>
    </Page>
  );
};
