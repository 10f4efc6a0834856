import type { Type } from '@nestjs/common';
import { join } from 'node:path';
import { format } from 'node:util';
import { Clock } from '../../backend/src/common/clock.js';
import { readSettings } from '../../backend/src/config/settings.js';
import { startServer } from '../../backend/src/start-server.js';
import { writeServerFiles, type ServerInputs } from './api-server-files.js';

type Moment = string | number | Date;

/** Tells the real time until it is set, and then stands still. */
class SettableClock extends Clock {
  private fixed?: number;

  override now() {
    return this.fixed ?? super.now();
  }

  set(moment: Moment) {
    this.fixed = new Date(moment).getTime();
  }
}

export interface ApiOptions extends ServerInputs {
  /** ISO 8601 or epoch milliseconds. */
  now?: Moment;
  imports?: Type[];
  webAppFolder?: string;
}

/** The real app over real HTTPS. It has no database unless `env` names one. */
export const startApi = async (options: ApiOptions) => {
  const files = await writeServerFiles(options);
  const clock = new SettableClock();
  if (options.now !== undefined) clock.set(options.now);
  const logs: string[] = [];
  const keep = (...parts: unknown[]) => logs.push(format(...parts));

  const app = await startServer({
    settings: readSettings(files.env),
    clock,
    logger: { log: keep, warn: keep, error: keep },
    webAppFolder: options.webAppFolder ?? join(files.folder, 'no-web-app'),
    imports: options.imports,
  });
  const url = await app.getUrl();
  return {
    agent: files.agentFor(url),
    url,
    ca: files.ca,
    folder: files.folder,
    env: files.env,
    clock,
    app,
    logs,
    close: async () => {
      await app.close();
      await files.remove();
    },
  };
};

export type Api = Awaited<ReturnType<typeof startApi>>;
