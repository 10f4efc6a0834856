import { FEEDBACK_TYPES } from '@badator/contract';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { OfflineBar } from '@/components/status/OfflineBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Page } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { useFeedbackForm } from '@/hooks/feedback/useFeedbackForm';
import { useTextScale } from '@/theme';

import { Confirmation } from './Confirmation';
import { MessageField } from './MessageField';
import { PendingMessages } from './PendingMessages';
import { ReplyFields } from './ReplyFields';
import { SubjectPicker } from './SubjectPicker';

export const FeedbackScreen = (): ReactElement => {
  const { t } = useTranslation('feedback');
  const scroll = useRef<ScrollView>(null);
  const { isHuge } = useTextScale();
  const {
    draft,
    progress,
    isMessageValid,
    isEmailValid,
    edit,
    submit,
    writeAnother,
  } = useFeedbackForm();

  if (progress.step === 'submitted') {
    return (
      <Confirmation feedbackId={progress.id} onWriteAnother={writeAnother} />
    );
  }

  const footer = (
    <>
      {progress.step === 'failed' && (
        <Banner
          alert
          tone="danger"
          icon="alert-circle"
          title={t('failed.title')}
          // The footer does not scroll, and must leave room for the form.
          body={isHuge ? undefined : t('failed.body')}
        />
      )}
      <ActionButton
        label={t('send')}
        icon="send"
        disabled={!isMessageValid || !isEmailValid}
        busy={progress.step === 'saving'}
        onPress={submit}
      />
    </>
  );

  return (
    <Page top={<OfflineBar />} footer={footer} scrollRef={scroll}>
      <PendingMessages />
      <Segments
        label={t('type')}
        options={FEEDBACK_TYPES.map((value) => ({
          value,
          label: t(`types.${value}`),
        }))}
        value={draft.type}
        onChange={(type) => edit({ type })}
      />
      <MessageField
        value={draft.message}
        isValid={isMessageValid}
        onChange={(message) => edit({ message })}
      />
      <SubjectPicker
        value={draft.subject}
        onChange={(subject) => edit({ subject })}
        onSearchAt={(y) => scroll.current?.scrollTo({ y, animated: false })}
      />
      <ReplyFields draft={draft} isEmailValid={isEmailValid} edit={edit} />
    </Page>
  );
};
