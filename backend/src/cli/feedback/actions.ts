import type { FeedbackStatus } from '@badator/contract';
import { isUUID } from 'class-validator';
import { writeFile } from 'node:fs/promises';
import { Clock } from '../../common/clock.js';
import { InputError, reasonOf } from '../../common/errors.js';
import { readOwnerFile, type Owner } from '../../config/owner-file.js';
import { readSettings } from '../../config/settings.js';
import { Database } from '../../database/database.js';
import type { FeedbackRow } from '../../database/schema.js';
import { FeedbackStore } from '../../feedback/feedback.store.js';
import { detailOf, summaryOf } from './display.js';
import { findRecipient, ownerExport, recipientExport } from './export.js';

/** Nobody waits at a stop for these, and an export may read years of messages. */
const DEADLINE_MS = 60_000;

interface Selection {
  status?: FeedbackStatus;
  install?: string;
}

const withStore = async (
  work: (store: FeedbackStore, owner: Owner) => Promise<string>,
): Promise<void> => {
  const settings = readSettings(process.env, ['DATABASE_URL', 'OWNER_FILE']);
  const owner = await readOwnerFile(settings.OWNER_FILE);
  const database = new Database(settings.DATABASE_URL, DEADLINE_MS);
  try {
    const store = new FeedbackStore(database, owner.retentionDays, new Clock());
    console.log(await work(store, owner));
  } finally {
    await database.close();
  }
};

/** One unknown id fails the whole command, before anything is changed. */
const findEach = async (
  store: FeedbackStore,
  ids: string[],
): Promise<FeedbackRow[]> => {
  const rows = await store.find({
    ids: ids.filter((id) => isUUID(id, 'loose')),
  });
  const found = new Set(rows.map((row) => row.id));
  const unknown = ids.find((id) => !found.has(id.toLowerCase()));
  if (unknown !== undefined)
    throw new InputError(`No message has the id "${unknown}".`);
  return rows;
};

const messages = (count: number): string =>
  `${count} ${count === 1 ? 'message' : 'messages'}`;

export const list = ({ status, install }: Selection): Promise<void> =>
  withStore(async (store) => {
    const rows = await store.find({ status, installId: install });
    return [...rows.map(summaryOf), messages(rows.length)].join('\n');
  });

export const show = (ids: string[]): Promise<void> =>
  withStore(async (store) =>
    (await findEach(store, ids)).map(detailOf).join('\n\n'),
  );

export const mark = (status: FeedbackStatus, ids: string[]): Promise<void> =>
  withStore(async (store) => {
    const rows = await findEach(store, ids);
    await store.mark(ids, status);
    return `Marked ${messages(rows.length)} as ${status}.`;
  });

export const erase = (ids: string[], { install }: Selection): Promise<void> =>
  withStore(async (store) => {
    if (ids.length > 0 === Boolean(install)) {
      throw new InputError('Give either message ids or --install.');
    }
    await findEach(store, ids);
    const count = await (install
      ? store.eraseInstall(install)
      : store.erase(ids));
    return `Erased ${messages(count)}.`;
  });

export const exportToFile = ({
  status,
  install,
  recipient,
  out,
}: Selection & { recipient?: string; out: string }): Promise<void> =>
  withStore(async (store, owner) => {
    const rows = await store.find({ status, installId: install });
    // An empty name, as from an unset shell variable, must not give the owner's own export.
    const content =
      recipient === undefined
        ? ownerExport(rows)
        : await recipientExport(rows, findRecipient(owner, recipient));
    await writeFile(out, content, { mode: 0o600 }).catch((error: unknown) => {
      throw new InputError(`The export cannot be saved: ${reasonOf(error)}`);
    });
    return recipient === undefined
      ? `Wrote ${messages(rows.length)} to ${out}. It is not encrypted, and is for the owner only.`
      : `Wrote ${out}, encrypted for "${recipient}".`;
  });
