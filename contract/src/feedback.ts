import type { Language } from './language.js';

export const FEEDBACK_TYPES = ['question', 'opinion', 'suggestion'] as const;
export type FeedbackType = (typeof FEEDBACK_TYPES)[number];

export const FEEDBACK_STATUSES = ['new', 'read', 'answered'] as const;
export type FeedbackStatus = (typeof FEEDBACK_STATUSES)[number];

export const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;

/** `POST /feedback`. Sending the same `id` again stores nothing new. */
export interface FeedbackSubmission {
  id: string;
  type: FeedbackType;
  message: string;
  lineId?: string;
  stopId?: string;
  replyEmail?: string;
  consent: boolean;
  /** The recipients that the form named when consent was ticked. */
  consentedRecipients?: string[];
  language: Language;
  installId: string;
  appVersion: string;
}

/** The answer to `POST /feedback`. It repeats nothing that the rider wrote. */
export interface FeedbackReceipt {
  id: string;
  createdAt: string;
  status: FeedbackStatus;
}

/** `POST /feedback/erasure` */
export interface ErasureRequest {
  installId: string;
}

export interface ErasureReceipt {
  erased: number;
}

/** Counts code points, so an emoji is one, and leaves out the outer white space. */
export const messageLength = (message: string): number =>
  Array.from(message.trim()).length;

export const isValidMessage = (message: string): boolean => {
  const length = messageLength(message);
  return length >= MIN_MESSAGE_LENGTH && length <= MAX_MESSAGE_LENGTH;
};

const EMAIL_WORD = String.raw`[^\s\x00-\x1f\x7f@.,;:<>()[\]\\"]`;
const EMAIL = new RegExp(
  `^${EMAIL_WORD}+(\\.${EMAIL_WORD}+)*@(${EMAIL_WORD}+\\.)+${EMAIL_WORD}{2,}$`,
);

export const isValidEmail = (email: string): boolean =>
  email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email);

type ConsentFields = Pick<
  FeedbackSubmission,
  'consent' | 'replyEmail' | 'consentedRecipients'
>;

/** Without consent, the e-mail and the list of who may see it are dropped. */
export const honourConsent = <T extends ConsentFields>(feedback: T): T =>
  feedback.consent
    ? { ...feedback, replyEmail: feedback.replyEmail?.trim() || undefined }
    : { ...feedback, replyEmail: undefined, consentedRecipients: undefined };
