import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { Server } from 'node:http';
import type { Socket } from 'node:net';

/** Longer than the app's 30 s refresh and a balancer's usual 60 s, which saves handshakes. */
const KEEP_ALIVE_MS = 75_000;
const RECEIVE_REQUEST_MS = 30_000;
/** Under the 10 s that container runtimes wait before they kill. */
const SHUTDOWN_GRACE_MS = 8000;

/** Keeps a slow or silent client from holding a connection, or a shutdown, for ever. */
@Injectable()
export class ConnectionLimits
  implements OnModuleInit, BeforeApplicationShutdown
{
  // The server's own list leaves out those still in the TLS handshake.
  private readonly sockets = new Set<Socket>();

  constructor(private readonly host: HttpAdapterHost) {}

  onModuleInit(): void {
    const server: Server = this.host.httpAdapter.getHttpServer();
    server.keepAliveTimeout = KEEP_ALIVE_MS;
    server.headersTimeout = server.requestTimeout = RECEIVE_REQUEST_MS;
    server.on('connection', (socket) => {
      this.sockets.add(socket);
      socket.once('close', () => this.sockets.delete(socket));
    });
  }

  beforeApplicationShutdown(): void {
    setTimeout(() => {
      for (const socket of this.sockets) socket.destroy();
    }, SHUTDOWN_GRACE_MS).unref();
  }
}
