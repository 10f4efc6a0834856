import {
  FEEDBACK_STATUSES,
  FEEDBACK_TYPES,
  type Language,
} from '@badator/contract';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const feedbackType = pgEnum('feedback_type', FEEDBACK_TYPES);
export const feedbackStatus = pgEnum('feedback_status', FEEDBACK_STATUSES);

export const feedback = pgTable(
  'feedback',
  {
    id: uuid('id').primaryKey(),
    type: feedbackType('type').notNull(),
    message: text('message').notNull(),
    lineId: text('line_id'),
    stopId: text('stop_id'),
    replyEmail: text('reply_email'),
    consent: boolean('consent').notNull(),
    consentedRecipients: text('consented_recipients')
      .array()
      .notNull()
      .default([]),
    language: text('language').$type<Language>().notNull(),
    installId: text('install_id').notNull(),
    appVersion: text('app_version').notNull(),
    createdAt: timestamp('created_at', { withTimezone: true })
      .notNull()
      .defaultNow(),
    status: feedbackStatus('status').notNull().default('new'),
  },
  (table) => [index().on(table.installId), index().on(table.createdAt)],
);

export type FeedbackRow = typeof feedback.$inferSelect;
