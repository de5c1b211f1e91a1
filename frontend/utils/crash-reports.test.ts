import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import * as Sentry from '@sentry/react-native';
import { startSession } from '@/store/session';
import { server } from '@/testing/server';
import { api } from './api';
import { reportCrash, startCrashReports } from './crash-reports';

/** The real SDK, without its native half, posting to a receiver on loopback. */
async function startReceiver() {
  const receiver = createServer().listen(0, '127.0.0.1');
  await once(receiver, 'listening');
  const nextEnvelope = async () => {
    const [request, response] = await once(receiver, 'request');
    const envelope = await text(request);
    response.setHeader('connection', 'close').end('{}');
    return envelope;
  };
  const dsn = `http://public@127.0.0.1:${(receiver.address() as AddressInfo).port}/1`;
  return { dsn, nextEnvelope, close: () => once(receiver.close(), 'close') };
}

beforeEach(() => {
  // Sockets need the real event loop, and so does the Promise that Sentry swaps in off Hermes.
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  // The preset replaces fetch with a stub; this is Node's own.
  globalThis.fetch = runInThisContext('fetch');
});

afterEach(() => Sentry.close());

test('without a DSN, Sentry never starts', async () => {
  await startCrashReports(undefined);
  reportCrash(new Error('Unseen'));
  expect(Sentry.getClient()).toBeUndefined();
});

test('an unhandled error arrives with the failed calls before it, and nothing private', async () => {
  const secrets = [
    'kT9xQ2mVb7LpZr4WnY8cHs3DfJ6uGa1EoX5iNq0MvBw',
    'hana@example.jp',
    'AB1C2D3E4FG0',
    '482913',
    '090-1234-5678',
    '1990-04-01',
    '1234567890',
  ];
  const [token = '', email = '', code = ''] = secrets;
  const receiver = await startReceiver();
  const handleByDefault = jest.fn();
  ErrorUtils.setGlobalHandler(handleByDefault);
  await startCrashReports(receiver.dsn);
  await startSession({ token, email, hasProfile: true });

  server.refuse('POST /claims', 'unknown_code');
  await api('POST /claims', { body: { code } }).catch(() => undefined);
  Sentry.addBreadcrumb({ category: 'touch', message: 'Hana Yamada' });
  const arriving = receiver.nextEnvelope();
  ErrorUtils.getGlobalHandler()(new TypeError(`Cannot draw ${secrets.join(' or ')}`), false);

  const envelope = await arriving;
  await receiver.close();
  const event = JSON.parse(envelope.split('\n')[2]!);
  expect(event.exception.values[0]).toMatchObject({
    type: 'TypeError',
    value: expect.stringContaining('Cannot draw'),
  });
  expect(event.breadcrumbs).toMatchObject([
    { message: 'POST /claims', data: { code: 'unknown_code', status: 404 } },
  ]);
  // Sentry's own ids and times are random digits, so the short numbers are looked for in the message.
  expect(event.exception.values[0].value).not.toMatch(/\d/);
  for (const secret of [token, email, code, 'Yamada']) expect(envelope).not.toContain(secret);

  // With the receiver gone, the app goes on as before.
  reportCrash(new Error('Undeliverable'));
  await expect(api('GET /chain')).resolves.toEqual({ name: 'Test Karaoke' });
});
