import { isUtf8 } from 'node:buffer';
import { InputError } from './errors.js';

const firstBadLine = (bytes: Uint8Array): number =>
  Buffer.from(bytes)
    .toString('latin1')
    .split(/\r\n?|\n/)
    .findIndex((line) => !isUtf8(Buffer.from(line, 'latin1'))) + 1;

/** The text of the file called `name`, without its byte order mark. */
export const decodeText = (bytes: Uint8Array, name: string): string => {
  if (!isUtf8(bytes)) {
    throw new InputError(
      `${name} line ${firstBadLine(bytes)}: not UTF-8 text. Save the file as UTF-8.`,
    );
  }
  return new TextDecoder().decode(bytes);
};
