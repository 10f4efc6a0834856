import type { FeedbackRow } from '../../database/schema.js';
import { inertText } from '../inert-text.js';

const PREVIEW_LENGTH = 60;
const LABEL_WIDTH = 21;

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

export const fieldText = (value: FeedbackRow[keyof FeedbackRow]): string => {
  if (value instanceof Date) return value.toISOString();
  return inertText(
    Array.isArray(value) ? value.join(', ') : String(value ?? ''),
  );
};

const preview = (message: string): string => {
  const characters = Array.from(oneLine(inertText(message)));
  const start = characters.slice(0, PREVIEW_LENGTH).join('');
  return characters.length > PREVIEW_LENGTH ? `${start}…` : start;
};

export const summaryOf = (row: FeedbackRow): string =>
  [
    row.id,
    `${row.createdAt.toISOString().slice(0, 16)}Z`,
    row.status.padEnd('answered'.length),
    row.type.padEnd('suggestion'.length),
    preview(row.message),
  ].join('  ');

/** The message is indented, so that none of its lines can pass for a field. */
export const detailOf = ({ message, ...fields }: FeedbackRow): string =>
  [
    ...Object.entries(fields).map(
      ([name, value]) =>
        name.padEnd(LABEL_WIDTH) + (oneLine(fieldText(value)) || '-'),
    ),
    '',
    inertText(message).replace(/^/gm, '  '),
  ].join('\n');
