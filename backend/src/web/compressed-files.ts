import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** Higher settings keep the first rider waiting for a few per cent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const COMPRESSORS = {
  br: (bytes: Buffer) => promisify(brotliCompress)(bytes, BROTLI),
  gzip: (bytes: Buffer) => promisify(gzip)(bytes),
};

type Encoding = keyof typeof COMPRESSORS;

/** Best first. */
export const ENCODINGS = Object.keys(COMPRESSORS) as Encoding[];

/**
 * Files that never change, each compressed once and kept. Compressing the
 * bundle for every new rider would cost as much as hundreds of boards.
 */
export class CompressedFiles {
  private readonly kept = new Map<string, Promise<Buffer>>();

  /** Null when there is no such file. */
  async get(path: string, encoding: Encoding): Promise<Buffer | null> {
    const key = `${encoding} ${path}`;
    const bytes =
      this.kept.get(key) ?? readFile(path).then(COMPRESSORS[encoding]);
    this.kept.set(key, bytes);
    try {
      return await bytes;
    } catch {
      this.kept.delete(key);
      return null;
    }
  }
}
