import type { Type } from '@nestjs/common';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { format } from 'node:util';
import supertest from 'supertest';
import { Clock } from '../../backend/src/common/clock.js';
import {
  readSettings,
  type Environment,
} from '../../backend/src/config/settings.js';
import { startServer } from '../../backend/src/start-server.js';
import { writeServerFiles } from './api-server-files.js';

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

export interface ApiOptions {
  feed?: { write(): Promise<{ env: Environment }> | { env: Environment } };
  /** Wins over the defaults. An empty value unsets one. */
  env?: Environment;
  /** ISO 8601 or epoch milliseconds. */
  now?: Moment;
  imports?: Type[];
  /** Fields of the owner file. */
  owner?: object;
  webAppFolder?: string;
}

/** The real app over real HTTPS. It has no database unless `env` names one. */
export const startApi = async (options: ApiOptions) => {
  const files = await writeServerFiles(options.owner);
  const feed = await options.feed?.write();
  const clock = new SettableClock();
  if (options.now !== undefined) clock.set(options.now);
  const logs: string[] = [];
  const keep = (...parts: unknown[]) => logs.push(format(...parts));

  const app = await startServer({
    settings: readSettings({ ...files.env, ...feed?.env, ...options.env }),
    clock,
    logger: { log: keep, warn: keep, error: keep },
    webAppFolder: options.webAppFolder ?? join(files.folder, 'no-web-app'),
    imports: options.imports,
  });
  const url = await app.getUrl();
  const connections = new Agent({ ca: files.ca, keepAlive: true });
  const agent = supertest.agent(url);
  if (url.startsWith('https'))
    agent.use((request) => request.agent(connections));

  return {
    agent,
    url,
    ca: files.ca,
    folder: files.folder,
    clock,
    app,
    logs,
    close: async () => {
      connections.destroy();
      await app.close();
      await files.remove();
    },
  };
};

export type Api = Awaited<ReturnType<typeof startApi>>;
