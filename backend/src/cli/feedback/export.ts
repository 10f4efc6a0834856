import { Encrypter } from 'age-encryption';
import { stringify } from 'csv-stringify/sync';
import { getTableColumns } from 'drizzle-orm';
import { InputError } from '../../common/errors.js';
import type { Owner, OwnerRecipient } from '../../config/owner-file.js';
import { feedback, type FeedbackRow } from '../../database/schema.js';
import { fieldText } from './display.js';

type Column = keyof FeedbackRow;

/** What `receives: [feedback]` means: nothing that ties one message to another. */
const MESSAGE_COLUMNS: Column[] = [
  'id',
  'createdAt',
  'type',
  'language',
  'lineId',
  'stopId',
  'message',
];

/**
 * A spreadsheet set to Spanish or Basque splits at semicolons and so overlooks
 * our quotes. There a cell can also start in the middle of a message.
 */
const INNER_FORMULA = /(?<=[;\n\t])(?=[ "]*[=+@-])/g;

const toCsv = (rows: FeedbackRow[], columns: Column[]): string =>
  stringify(
    rows.map((row) =>
      columns.map((column) =>
        fieldText(row[column]).trim().replace(INNER_FORMULA, "'"),
      ),
    ),
    { columns, header: true, bom: true, escape_formulas: true },
  );

export const ownerExport = (rows: FeedbackRow[]): string =>
  toCsv(rows, Object.keys(getTableColumns(feedback)) as Column[]);

export const findRecipient = (
  { recipients }: Owner,
  name: string,
): OwnerRecipient => {
  const recipient = recipients.find((listed) => listed.name === name);
  if (recipient) return recipient;
  const names = recipients.map((listed) => `"${listed.name}"`).join(', ');
  throw new InputError(
    `OWNER_FILE has no recipient "${name}". It lists ${names || 'none'}.`,
  );
};

const shareOf = (
  rows: FeedbackRow[],
  { name, receives }: OwnerRecipient,
): string => {
  const allowed = rows.map((row) =>
    row.consent && row.consentedRecipients.includes(name)
      ? row
      : { ...row, replyEmail: null },
  );
  const emailColumn: Column[] = receives.includes('email')
    ? ['replyEmail']
    : [];
  if (receives.includes('feedback')) {
    return toCsv(allowed, [...MESSAGE_COLUMNS, ...emailColumn]);
  }
  if (receives.includes('email')) {
    return toCsv(
      allowed.filter((row) => row.replyEmail),
      emailColumn,
    );
  }
  throw new InputError(
    `By OWNER_FILE, "${name}" receives neither feedback nor email.`,
  );
};

const encrypterFor = ({ name, publicKey = '' }: OwnerRecipient): Encrypter => {
  const encrypter = new Encrypter();
  try {
    encrypter.addRecipient(publicKey);
  } catch {
    throw new InputError(
      `OWNER_FILE has no valid age publicKey for "${name}", and an export for a recipient is always encrypted.`,
    );
  }
  return encrypter;
};

/** Only what this recipient may receive, encrypted to its key. */
export const recipientExport = (
  rows: FeedbackRow[],
  recipient: OwnerRecipient,
): Promise<Uint8Array> => {
  const csv = shareOf(rows, recipient);
  return encrypterFor(recipient).encrypt(csv);
};
