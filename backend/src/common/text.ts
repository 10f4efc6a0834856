import { isUtf8 } from 'node:buffer';
import { InputError } from './errors.js';

const goodLines = (bytes: Uint8Array): number =>
  Buffer.from(bytes)
    .toString('latin1')
    .split(/\r\n?|\n/)
    .findIndex((line) => !isUtf8(Buffer.from(line, 'latin1')));

/** The text of the file called `name`, from `firstLine` on, without its byte order mark. */
export const decodeText = (
  bytes: Uint8Array,
  name: string,
  firstLine = 1,
): string => {
  if (!isUtf8(bytes)) {
    throw new InputError(
      `${name} line ${firstLine + goodLines(bytes)}: not UTF-8 text. Save the file as UTF-8.`,
    );
  }
  return new TextDecoder().decode(bytes);
};
