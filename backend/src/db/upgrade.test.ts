import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../app';
import { auditDatabase } from '../audit/audit';
import { API_PREFIX } from '../http/routes';
import { runScheduledWork } from '../jobs';
import { Caller, inProcess } from '../testing/caller';
import { readRelease, upgradeFrom } from './testing/releases';

test.each(['1.0.0'])('the data of release %s gives the same answers, and takes writes', async (version) => {
  const release = readRelease(version);
  const db = await upgradeFrom(release);
  onTestFinished(() => db.close());
  const services = {
    db,
    now: () => Date.parse(release.now),
    mailer: { send: async () => undefined },
    publicUrl: 'http://127.0.0.1',
  };
  const app = await buildApp(services);

  for (const { token, path, answer } of release.reads) {
    const reply = await app.inject({ url: API_PREFIX + path, headers: { authorization: `Bearer ${token}` } });
    expect(reply.json(), path).toMatchObject(answer);
  }
  expect(await auditDatabase(db)).toEqual([]);

  const [manager, member] = ['manager', 'member'].map((token) => new Caller(inProcess(app), token));
  const { id, totalYen } = (await manager!.call('GET /counter/floor')).bills[0]!;
  const { memberNo, pointBalance } = await member!.call('GET /me');
  const items = [{ name: 'コース', priceYen: 1000, quantity: 1 }];
  await manager!.call('PATCH /counter/bills/:id', { params: { id }, body: { items } });
  await manager!.call('POST /counter/bills/:id/payment', {
    params: { id },
    body: { totalYen: totalYen + 1000, points: [{ memberNo, points: 100 }], tender: 'cash' },
  });
  await runScheduledWork(services);
  expect((await member!.call('GET /me')).pointBalance).toBe(pointBalance - 100);
  expect(await auditDatabase(db)).toEqual([]);
});
