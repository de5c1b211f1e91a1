import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/pglite';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { createLogger, RequestLog } from './logging';

function capture() {
  const lines: string[] = [];
  return { lines, log: createLogger('info', { write: (line) => void lines.push(line) }) };
}

test("a database error is logged with its code and constraint, and without the query's values", async () => {
  const pglite = new PGlite();
  await pglite.exec(
    `create table people (email text unique); insert into people values ('hanako@example.com')`,
  );
  const err = await drizzle(pglite)
    .execute(sql`insert into people values (${'hanako@example.com'}), (${'x\n    at 090-1234-5678'})`)
    .catch((error) => error);
  await pglite.close();
  expect(err.message).toContain('hanako@example.com');

  const { lines, log } = capture();
  log.error(err);
  log.error({ err });
  log.error({ err }, err.message);
  log.error({ err }, 'saving failed');

  expect(lines.join()).not.toMatch(/hanako|090-1234/);
  expect(lines.map((line) => JSON.parse(line).msg)).toEqual(['error', 'error', 'error', 'saving failed']);
  expect(JSON.parse(lines[0]!).err).toMatchObject({
    stack: expect.arrayContaining([expect.stringContaining('drizzle-orm')]),
    cause: { code: '23505', constraint: 'people_email_key' },
  });
});

test('each of several failures is logged, without its message', () => {
  const { lines, log } = capture();
  log.error(
    new AggregateError([Object.assign(new Error('hanako'), { code: '42P01' }), new TypeError('hanako')]),
  );
  expect(JSON.parse(lines[0]!).err.errors).toMatchObject([{ code: '42P01' }, { type: 'TypeError' }]);
  expect(lines.join()).not.toContain('hanako');
});

test('a request is logged by its route, without its URL, headers or address', async () => {
  const { lines, log } = capture();
  const app = Fastify({ loggerInstance: log, logController: new RequestLog() });
  app.get('/claim/:code', async () => 'ok');
  await app.inject({ url: '/claim/AB1C2D3E4FG0?q=hanako', headers: { authorization: 'Bearer secret' } });
  await app.inject({ url: '/claims/AB1C2D3E4FG0' });

  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'GET', route: '/claim/:code', status: 200 },
    { status: 404 },
  ]);
  expect(lines.join()).not.toMatch(/AB1C|hanako|secret|127\.0\.0\.1/);
});
