import type { Translated } from './language.js';

export const SHARED_DATA = ['feedback', 'email', 'location'] as const;
export type SharedDatum = (typeof SHARED_DATA)[number];

export interface Recipient {
  name: string;
  receives: SharedDatum[];
  purpose: Translated;
}

/** `GET /privacy` */
export interface PrivacyStatement {
  controller: string;
  contact: string;
  retentionDays: number;
  recipients: Recipient[];
  /** The data protection authority that takes complaints, if the owner names one. */
  authority?: string;
}
