import type { BrowserContext } from '@playwright/test';

/** Collects page errors, and attempts to reach a host other than the page's own. */
export const watchForFaults = (context: BrowserContext) => {
  const faults: string[] = [];
  const checkHost = (url: string, pageUrl: string) => {
    const { host } = new URL(url);
    if (host && host !== new URL(pageUrl).host) faults.push(`Contacted ${url}`);
  };

  context.on('request', (request) => {
    const opensTheApp =
      request.isNavigationRequest() &&
      ['127.0.0.1', 'localhost'].includes(new URL(request.url()).hostname);
    if (!opensTheApp) checkHost(request.url(), request.frame().url());
  });
  context.on('page', (page) =>
    page.on('websocket', (socket) => checkHost(socket.url(), page.url())),
  );
  // What the page's policy stops is never a request here, but a phone would send it.
  context.on('console', (message) => {
    if (/Content Security Policy/i.test(message.text())) {
      faults.push(message.text());
    }
  });
  context.on('weberror', (event) => {
    faults.push(`Page error: ${event.error().stack || event.error()}`);
  });
  return faults;
};
