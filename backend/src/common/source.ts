import { createHash } from 'node:crypto';
import {
  mkdtemp,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { InputError, reasonOf } from './errors.js';
import { secureFetch } from './secure-fetch.js';

export const MEGABYTE = 1024 * 1024;

const DEFAULT_TIMEOUT_MS = 10_000;
const NOT_MODIFIED = 304;

export interface SourceLimits {
  maxBytes: number;
  /** For a whole download, redirects included. */
  timeoutMs?: number;
}

export const isRemote = (location: string): boolean =>
  /^[a-z][a-z\d+.-]+:\/\//i.test(location);

const versionOfFile = async (path: string): Promise<string> => {
  const { ino, size, mtimeMs, ctimeMs } = await stat(path);
  return [path, ino, size, mtimeMs, ctimeMs].join();
};

const versionOfFolder = async (path: string): Promise<string> => {
  const names = (await readdir(path, { recursive: true })).sort();
  const versions = names.map((name) => versionOfFile(join(path, name)));
  return (await Promise.all(versions)).join();
};

const conditionsFrom = (headers: Headers): Record<string, string> => {
  const etag = headers.get('etag');
  if (etag) return { 'if-none-match': etag };
  const date = headers.get('last-modified');
  return date ? { 'if-modified-since': date } : {};
};

/**
 * A path or URL that is read again and again. A read gives null when nothing
 * has changed since the one before; the first, and the first after a failure,
 * never does.
 */
export class Source {
  /** For messages. It leaves out a URL's query, which may hold a key. */
  readonly name: string;
  private readonly url?: URL;
  private version?: string;
  private conditions: Record<string, string> = {};
  private download?: AbortController;

  constructor(
    private readonly location: string,
    private readonly limits: SourceLimits,
  ) {
    this.url = isRemote(location) ? new URL(location) : undefined;
    this.name = this.url ? this.url.origin + this.url.pathname : location;
  }

  read(): Promise<Buffer | null> {
    return this.attempt(async () => {
      if (this.url) return this.fetchChanged(this.url, buffer);
      return (await this.pathChanged()) ? readFile(this.location) : null;
    });
  }

  /** Hands `use` the local file or folder, or a download that lasts until it ends. */
  async withPath<T>(use: (path: string) => Promise<T>): Promise<T | null> {
    const { url } = this;
    if (!url) {
      const changed = await this.attempt(() => this.pathChanged());
      return changed ? use(this.location) : null;
    }
    const folder = await mkdtemp(join(tmpdir(), 'badator-'));
    const path = join(folder, 'download');
    try {
      const saved = await this.attempt(() =>
        this.fetchChanged(url, (body) => writeFile(path, body)),
      );
      return saved === null ? null : await use(path);
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  }

  /** Fails the download under way, so that it cannot hold up a shutdown. */
  cancel(): void {
    this.download?.abort(new Error('the download was cancelled'));
  }

  private async attempt<T>(read: () => Promise<T>): Promise<T> {
    try {
      return await read();
    } catch (error) {
      this.version = undefined;
      this.conditions = {};
      throw new InputError(`${this.name} cannot be read: ${reasonOf(error)}`);
    }
  }

  private async pathChanged(): Promise<boolean> {
    const entry = await stat(this.location);
    if (entry.isDirectory()) {
      return this.isNew(await versionOfFolder(this.location));
    }
    this.checkSize(entry.size);
    return this.isNew(await versionOfFile(this.location));
  }

  private async fetchChanged<T>(
    url: URL,
    save: (body: AsyncIterable<Uint8Array>) => Promise<T>,
  ): Promise<T | null> {
    const { timeoutMs = DEFAULT_TIMEOUT_MS } = this.limits;
    const download = (this.download = new AbortController());
    const timer = setTimeout(() => {
      download.abort(new Error(`it took more than ${timeoutMs / 1000} s`));
    }, timeoutMs);
    try {
      const response = await secureFetch(url, {
        headers: this.conditions,
        signal: download.signal,
      });
      if (response.status === NOT_MODIFIED && this.version) return null;
      if (!response.ok) throw new Error(`it answered HTTP ${response.status}`);

      // Some servers send the same bytes every time, with no validator.
      const hash = createHash('sha256');
      const saved = await save(this.chunksOf(response, hash));
      this.conditions = conditionsFrom(response.headers);
      return this.isNew(hash.digest('hex')) ? saved : null;
    } finally {
      clearTimeout(timer);
      download.abort();
    }
  }

  private async *chunksOf(
    response: Response,
    hash: ReturnType<typeof createHash>,
  ): AsyncIterable<Uint8Array> {
    this.checkSize(Number(response.headers.get('content-length')));
    let size = 0;
    for await (const chunk of response.body ?? []) {
      size += chunk.length;
      this.checkSize(size);
      hash.update(chunk);
      yield chunk;
    }
  }

  private checkSize(bytes: number): void {
    const { maxBytes } = this.limits;
    if (bytes > maxBytes) {
      throw new Error(`it is over the limit of ${maxBytes / MEGABYTE} MB`);
    }
  }

  private isNew(version: string): boolean {
    const changed = version !== this.version;
    this.version = version;
    return changed;
  }
}
