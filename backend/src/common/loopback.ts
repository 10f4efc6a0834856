import { isIPv4 } from 'node:net';

/** Traffic to such a host never leaves the machine, so it may go unencrypted. */
export const isLoopback = (host: string): boolean =>
  ['localhost', '::1', '[::1]'].includes(host.toLowerCase()) ||
  (isIPv4(host) && host.startsWith('127.'));
