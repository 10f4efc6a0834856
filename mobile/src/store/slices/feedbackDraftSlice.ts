import type { FeedbackType, Line, Place } from '@badator/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Subject = { line: Line } | { stop: Place };

export interface FeedbackDraft {
  type: FeedbackType;
  message: string;
  subject: Subject | null;
  replyEmail: string;
  /** Null while the box is unticked; then those whom the form named for the e-mail. */
  consentedRecipients: string[] | null;
}

const initialState: FeedbackDraft = {
  type: 'question',
  message: '',
  subject: null,
  replyEmail: '',
  consentedRecipients: null,
};

/**
 * Lets the rider leave the form and come back. It is never stored, since it
 * may hold an e-mail address that has no consent.
 */
export const feedbackDraftSlice = createSlice({
  name: 'feedbackDraft',
  initialState,
  reducers: {
    draftEdited: (
      draft,
      { payload }: PayloadAction<Partial<FeedbackDraft>>,
    ) => ({ ...draft, ...payload }),
    draftSubmitted: () => initialState,
  },
});

export const { draftEdited, draftSubmitted } = feedbackDraftSlice.actions;
