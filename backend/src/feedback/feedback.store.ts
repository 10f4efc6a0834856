import {
  DAY_MS,
  honourConsent,
  type FeedbackStatus,
  type FeedbackSubmission,
} from '@badator/contract';
import { and, asc, eq, gt, inArray, lte, type SQL } from 'drizzle-orm';
import type { Clock } from '../common/clock.js';
import type { Database } from '../database/database.js';
import { feedback, type FeedbackRow } from '../database/schema.js';

export interface FeedbackFilter {
  ids?: string[];
  status?: FeedbackStatus;
  installId?: string;
}

/** PostgreSQL's text cannot hold NUL. Refusing would lose a message over a pasted byte. */
const storable = (text: string): string => text.replaceAll('\0', '\uFFFD');

const optional = (text?: string): string | null =>
  text ? storable(text) : null;

const toRow = (sent: FeedbackSubmission): typeof feedback.$inferInsert => ({
  id: sent.id,
  type: sent.type,
  message: storable(sent.message.trim()),
  lineId: optional(sent.lineId),
  stopId: optional(sent.stopId),
  replyEmail: optional(sent.replyEmail),
  consent: sent.consent,
  consentedRecipients: sent.consentedRecipients?.map(storable),
  language: sent.language,
  installId: storable(sent.installId),
  appVersion: storable(sent.appVersion),
});

/** The feedback table, for the server and for the owner's commands. */
export class FeedbackStore {
  constructor(
    private readonly database: Database,
    private readonly retentionDays: number,
    private readonly clock: Clock,
  ) {}

  /** Gives the time at which a message with this id first arrived. */
  async add(sent: FeedbackSubmission): Promise<Date> {
    const createdAt = new Date(this.clock.now());
    const [row] = await this.database.run((orm) =>
      orm
        .insert(feedback)
        .values({ ...toRow(honourConsent(sent)), createdAt })
        // Changes nothing, but unlike "do nothing" it returns the stored row.
        .onConflictDoUpdate({ target: feedback.id, set: { id: sent.id } })
        .returning({ createdAt: feedback.createdAt }),
    );
    return row.createdAt;
  }

  /** Oldest first. A message past its time is left out, even if no server has deleted it yet. */
  find({ ids, status, installId }: FeedbackFilter): Promise<FeedbackRow[]> {
    const condition = and(
      gt(feedback.createdAt, this.cutOff()),
      ids && inArray(feedback.id, ids),
      status && eq(feedback.status, status),
      installId === undefined ? undefined : eq(feedback.installId, installId),
    );
    return this.database.run((orm) =>
      orm
        .select()
        .from(feedback)
        .where(condition)
        .orderBy(asc(feedback.createdAt), asc(feedback.id)),
    );
  }

  async mark(ids: string[], status: FeedbackStatus): Promise<void> {
    await this.database.run((orm) =>
      orm.update(feedback).set({ status }).where(inArray(feedback.id, ids)),
    );
  }

  erase(ids: string[]): Promise<number> {
    return this.delete(inArray(feedback.id, ids));
  }

  eraseInstall(installId: string): Promise<number> {
    return this.delete(eq(feedback.installId, storable(installId)));
  }

  eraseExpired(): Promise<number> {
    return this.delete(lte(feedback.createdAt, this.cutOff()));
  }

  private cutOff(): Date {
    return new Date(this.clock.now() - this.retentionDays * DAY_MS);
  }

  private async delete(condition: SQL): Promise<number> {
    const { rowCount } = await this.database.run((orm) =>
      orm.delete(feedback).where(condition),
    );
    return rowCount ?? 0;
  }
}
