import { once } from 'node:events';
import { createServer } from 'node:https';

import { WEB_APP_FOLDER } from '@badator/backend/config/project-files';
import { serveWebApp } from '@badator/backend/web/web-app';
import express from 'express';

import { createAuthority, issueCertificate } from '../../dev/certificate.js';
import { ANSWERS, NOW } from './answers.js';

type Behaviour = 'fixed' | 'slow' | 'busy';

const PAST_THE_TIMEOUT_MS = 12_000;
const BUSY = { statusCode: 429, code: 'rate_limited', message: 'Too many.' };

/** A fake backend that serves the real web build. */
export const startStandIn = async () => {
  let fault = { behaviour: 'fixed', path: '/' };
  const startedAt = Date.now();

  const answerWith = (json) => (request, response) => {
    const now = Date.parse(NOW) + Date.now() - startedAt;
    response.set({
      Date: new Date(now).toUTCString(),
      'Cache-Control': 'no-store',
    });
    const behaviour = request.path.startsWith(fault.path) && fault.behaviour;
    if (behaviour === 'busy') return void response.status(429).json(BUSY);
    const delay = behaviour === 'slow' ? PAST_THE_TIMEOUT_MS : 0;
    const timer = setTimeout(() => response.json(json), delay);
    response.on('close', () => clearTimeout(timer));
  };

  const app = express().use(serveWebApp(WEB_APP_FOLDER));
  for (const [method, routes] of Object.entries(ANSWERS)) {
    for (const [path, json] of Object.entries(routes)) {
      app[method](path, answerWith(json));
    }
  }
  const server = createServer(
    await issueCertificate(await createAuthority()),
    app,
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `https://127.0.0.1:${server.address().port}`,
    /** How it answers, from now on, the API paths that start with `path`. */
    behave: (behaviour: Behaviour, path = '/') => {
      fault = { behaviour, path };
    },
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
};

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
