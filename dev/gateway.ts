import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Agent, createServer, type Server } from 'node:https';
import type { Socket } from 'node:net';

import { reasonOf } from '@badator/backend/common/errors';
import { createProxyServer } from 'httpxy';

import type { CertificateFiles } from './certificate.js';
import type { Child } from './child.js';

const API_PATH =
  /^\/(journeys|places|stops|boards|lines|notices|feedback|privacy|network|health|openapi)\b/;

/** Listens before anything else starts, so that a port in use is reported at once. */
export const openGateway = async (
  host: string,
  port: number,
  { certFile, keyFile }: CertificateFiles,
): Promise<Server> => {
  const gateway = createServer({
    cert: await readFile(certFile),
    key: await readFile(keyFile),
  });
  await once(gateway.listen(port, host), 'listening').catch(
    (error: unknown) => {
      throw new Error(`Set PORT to a free port: ${reasonOf(error)}`);
    },
  );
  return gateway;
};

/** Gives the API to the backend, and all else, hot reload's websockets included, to Metro. */
export const routeGateway = (
  gateway: Server,
  starting: Promise<{ backend: Child; metro: Child }>,
  ca: string,
): void => {
  const proxy = createProxyServer();
  const agent = new Agent({ ca });

  gateway.on('request', async (request, response) => {
    try {
      const { backend, metro } = await starting;
      const route = API_PATH.test(request.url ?? '')
        ? { target: backend.url, agent, secure: true, changeOrigin: true }
        : { target: metro.url };
      await proxy.web(request, response, route);
    } catch {
      response.destroy();
    }
  });
  gateway.on('upgrade', async (request, socket: Socket, head) => {
    socket.on('error', () => socket.destroy());
    try {
      const { metro } = await starting;
      await proxy.ws(request, socket, { target: metro.url }, head);
    } catch {
      socket.destroy();
    }
  });
};
