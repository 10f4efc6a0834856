import { isLoopback } from './loopback.js';

const MAX_REDIRECTS = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export const isSecureUrl = ({ protocol, hostname }: URL): boolean =>
  protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));

/** `fetch` that follows redirects itself, so that none leads down to plain http. */
export const secureFetch = async (
  start: URL,
  init: RequestInit,
): Promise<Response> => {
  let url = start;
  for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
    if (!isSecureUrl(url))
      throw new Error('it leads to a URL that is not https');
    const response = await fetch(url, { ...init, redirect: 'manual' });
    const location = response.headers.get('location');
    if (!location || !REDIRECT_STATUSES.includes(response.status)) {
      return response;
    }
    await response.body?.cancel();
    const next = new URL(location, url);
    if (url.protocol === 'https:' && next.protocol !== 'https:') {
      throw new Error('it redirects from https down to http');
    }
    url = next;
  }
  throw new Error(`it redirects more than ${MAX_REDIRECTS} times`);
};
