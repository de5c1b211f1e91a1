import type { BrowserContext } from '@playwright/test';

function isAnotherHost(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return /^(http|ws)s?:$/.test(protocol) && hostname !== '127.0.0.1';
}

/** Adds to `faults` whenever a page throws, contacts another host or breaks the Content-Security-Policy. */
export function watchForFaults(context: BrowserContext, faults: string[]): void {
  const checkHost = (address: string) => {
    if (isAnotherHost(address)) faults.push(`Contacted another host: ${address}`);
  };
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  context.on('weberror', (failure) =>
    faults.push(`Threw: ${failure.error().stack || failure.error().message}`),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && message.text().includes('Content Security Policy')) {
      faults.push(`Blocked: ${message.text()}`);
    }
  });
}
