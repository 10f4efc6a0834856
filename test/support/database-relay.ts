import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { TLSSocket, type SecureContextOptions } from 'node:tls';
import { onTestFinished } from 'vitest';
import { connectionOptions } from '../../backend/src/database/connection-options.js';

type State = 'up' | 'away' | 'hung';

/**
 * A loopback port in front of the database at `url`, so that a test can take
 * PostgreSQL away, or give it a certificate, without touching the real server.
 */
export const startRelay = async (url: string, tls?: SecureContextOptions) => {
  const { host, port, user, password, database } = connectionOptions(url);
  const sockets = new Set<Socket>();
  let state: State = 'up';

  const track = (socket: Socket) => {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy());
  };
  const forward = (client: Socket) => {
    const server = host!.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port!, host);
    client.pipe(track(server)).pipe(client);
    client.on('close', () => server.destroy());
  };
  const acceptTls = (client: Socket) =>
    client.once('data', () => {
      client.write('S');
      forward(track(new TLSSocket(client, { isServer: true, ...tls })));
    });
  const relay = createServer((client) => {
    track(client);
    if (state === 'away') client.destroy();
    if (state === 'up') (tls ? acceptTls : forward)(client);
  });
  const become = (next: State) => {
    state = next;
    for (const socket of sockets) {
      if (next === 'hung') socket.unpipe();
      else socket.destroy();
    }
  };

  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    become('away');
    relay.close();
  });
  const login = [user, password]
    .map((part) => encodeURIComponent(`${part}`))
    .join(':');
  const address = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return { url: `postgresql://${login}@${address}/${database}`, become };
};
