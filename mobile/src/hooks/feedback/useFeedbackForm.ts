import {
  isValidEmail,
  isValidMessage,
  type FeedbackSubmission,
} from '@badator/contract';
import { useRef, useState } from 'react';

import { APP_VERSION } from '@/constants/app';
import { useLanguage } from '@/hooks/common/useLanguage';
import { useDataLayer } from '@/store/dataLayer';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import {
  draftEdited,
  draftSubmitted,
  type FeedbackDraft,
  type Subject,
} from '@/store/slices/feedbackDraftSlice';
import { newId } from '@/utils/newId';

type Progress =
  { step: 'writing' | 'saving' | 'failed' } | { step: 'submitted'; id: string };

export interface FeedbackForm {
  draft: FeedbackDraft;
  progress: Progress;
  isMessageValid: boolean;
  isEmailValid: boolean;
  edit: (change: Partial<FeedbackDraft>) => void;
  submit: () => Promise<void>;
  writeAnother: () => void;
}

const idOf = (
  subject: Subject,
): Pick<FeedbackSubmission, 'lineId' | 'stopId'> =>
  'line' in subject ? { lineId: subject.line.id } : { stopId: subject.stop.id };

export const useFeedbackForm = (): FeedbackForm => {
  const dispatch = useStoreDispatch();
  const { submitFeedback } = useDataLayer();
  const draft = useStoreSelector((state) => state.feedbackDraft);
  const installId = useStoreSelector((state) => state.settings.installId);
  const language = useLanguage();
  const [progress, setProgress] = useState<Progress>({ step: 'writing' });
  // A second tap can land before the button is drawn as busy.
  const isSubmitting = useRef(false);

  const { type, message, subject, replyEmail, consentedRecipients } = draft;
  const consent = consentedRecipients !== null;

  const submit = async (): Promise<void> => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setProgress({ step: 'saving' });

    const id = newId();
    const isSafe = await submitFeedback({
      id,
      type,
      message: message.trim(),
      ...(subject && idOf(subject)),
      replyEmail,
      consent,
      consentedRecipients: consentedRecipients ?? undefined,
      language,
      installId,
      appVersion: APP_VERSION,
    });
    if (isSafe) dispatch(draftSubmitted());
    setProgress(isSafe ? { step: 'submitted', id } : { step: 'failed' });
    isSubmitting.current = false;
  };

  return {
    draft,
    progress,
    isMessageValid: isValidMessage(message),
    isEmailValid: !consent || isValidEmail(replyEmail.trim()),
    edit: (change) => {
      dispatch(draftEdited(change));
      if (progress.step === 'failed') setProgress({ step: 'writing' });
    },
    submit,
    writeAnother: () => setProgress({ step: 'writing' }),
  };
};
