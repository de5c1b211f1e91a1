import { expect, test } from 'vitest';
import { Caller, overHttp } from '../testing/caller';
import { useChain } from '../testing/chain';
import type { Fault } from './faults';

const chain = useChain();
const inject = (fault: Fault) => chain.standIn.app.inject().post('/stand-in/faults').body(fault);

test('a fault answers with its status and code, as often as asked', async () => {
  const guest = await chain.signUp();
  await inject({ route: 'GET /me', status: 502, code: 'unavailable', times: 2 });
  for (const status of [502, 502, 200]) expect((await guest.attempt('GET /me')).status).toBe(status);
});

test('a reply can be lost after the commit', async () => {
  const guest = await chain.signUp();
  const remote = new Caller(
    overHttp(await chain.standIn.app.listen({ host: '127.0.0.1', port: 0 })),
    guest.token,
  );
  const claim = { body: { code: (await chain.paidBill(1000)).claimCode }, key: 'lost' };
  await inject({ route: 'POST /claims', loseReply: true });
  await expect(remote.call('POST /claims', claim)).rejects.toThrow('terminated');
  expect(await chain.balanceOf(guest)).toBe(10);
  expect(await remote.call('POST /claims', claim)).toMatchObject({
    points: 10,
    member: { pointBalance: 10 },
  });
});

test('the OpenAPI document describes the routes, and nothing of the stand-in', async () => {
  const { paths } = (await chain.standIn.app.inject('/api/v1/openapi.json')).json();
  expect(Object.keys(paths['/api/v1/claims'].post.responses)).toEqual(
    expect.arrayContaining(['200', '404', '409', '410']),
  );
  expect(Object.keys(paths).filter((path) => !path.startsWith('/api/v1/') || path.includes('*'))).toEqual([]);
  expect((await chain.standIn.app.inject('/api/docs')).statusCode).toBe(200);
});
