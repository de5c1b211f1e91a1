import { expect, test } from 'vitest';
import { useChain } from './testing/chain';

const chain = useChain();

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a call without a body may be labelled %s',
  async (type) => {
    const headers = { authorization: `Bearer ${(await chain.signUp()).token}`, 'content-type': type };
    const post = (url: string, body: string) =>
      chain.standIn.app.inject({ method: 'POST', url, headers, body });
    expect((await post('/api/v1/me/card-token', '')).statusCode).toBe(200);
    expect((await post('/api/v1/claims', 'code=ZZZZZZZZZZZZ')).json()).toMatchObject({
      status: 400,
      field: 'body',
    });
  },
);

test('an empty cursor asks for the first page', async () => {
  const guest = await chain.signUp();
  await chain.earn(guest, 1000);
  expect((await guest.call('GET /me/points', { query: { cursor: '' } })).items).toMatchObject([
    { points: 10 },
  ]);
});
