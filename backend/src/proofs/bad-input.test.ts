import { Problem, type Route, routes } from '@karaoke/domain/contract';
import { describe, expect, test } from 'vitest';
import { auditDatabase } from '../audit/audit';
import { diceFor } from '../demo/dice';
import type { Request } from '../testing/caller';
import { audienceOf, newCaller } from './testing/audience';
import { type Input, requestFor } from './testing/operations';
import { ROUTE_NAMES, useStage } from './testing/scene';
import { badValues, edgeValues, fieldsOf, replaced, withRawJson } from './testing/spoilers';

const stage = useStage();
const SEED = process.env.BAD_INPUT_SEED ?? 'friday';
const ROUNDS = 24;
const USUAL_BODY_LIMIT = 128 * 1024;

const BROKEN_BODIES = ['{"code":', '\0', '{"__proto__":{"a":1}}', '['.repeat(50_000)];

/** Every route that reads anything from the request. */
const NAMES = ROUTE_NAMES.filter(
  (name) => !name.startsWith('GET') || name.includes(':') || 'query' in routes[name],
);

describe.each(NAMES)('%s', (name) => {
  const route: Route = routes[name];

  async function setUp() {
    const { owner, input } = await stage.scene(name);
    const [party] = audienceOf(name);
    const { token } = party === 'member' ? owner : await newCaller(stage.chain, party);
    const fields = fieldsOf(stage.operations.get(name)!.schema, input);
    const requestWith = (changed: Input): Request => {
      const request = requestFor(name, changed, token);
      return { ...request, body: withRawJson(request.body) };
    };
    return { input, fields, requestWith };
  }

  test('refuses bad input with a message, and changes nothing', async () => {
    const { input, fields, requestWith } = await setUp();
    const before = await stage.fingerprint();
    async function expectRefusal(request: Request, what: string, codes = ['invalid', 'too_large']) {
      const { status, body } = await stage.send(request);
      const label = `${what.slice(0, 150)} gave ${status}`;
      expect.soft(body?.code, label).toBeOneOf(codes);
      expect.soft(Problem.safeParse(body).data?.title, label).toBeTruthy();
      if (body?.code === 'invalid') expect.soft(body.detail, label).toMatch(/^\S+: \S/);
    }

    for (const field of fields) {
      const codes = field.path[0] === 'params' ? ['invalid', 'not_found'] : undefined;
      for (const value of badValues(field, diceFor(`${SEED} ${name} ${field.path}`))) {
        const what = `${field.path.join('.')} = ${JSON.stringify(value)}`;
        await expectRefusal(requestWith(replaced(input, field, value)), what, codes);
      }
    }
    const sound = requestWith(input);
    const withHeader = (header: string, value: string) => ({
      ...sound,
      headers: { ...sound.headers, [header]: value },
    });
    if (route.idempotencyKey)
      await expectRefusal(withHeader('idempotency-key', 'k'.repeat(5000)), 'a long key');
    if (sound.method !== 'GET') {
      for (const body of BROKEN_BODIES) await expectRefusal({ ...sound, body }, JSON.stringify(body));
      const oversized = (sound.body ?? '{}').padEnd((route.bodyLimitBytes ?? USUAL_BODY_LIMIT) + 1);
      await expectRefusal({ ...sound, body: oversized }, 'an oversized body', ['too_large']);
      await expectRefusal({ ...withHeader('content-type', 'application/xml'), body: '<a/>' }, 'XML');
    }
    expect(await stage.fingerprint()).toEqual(before);
  });

  if (!route.query && !route.body) return;

  test('never fails on values at the edge of what it takes', async () => {
    const { input, fields, requestWith } = await setUp();
    const inner = fields.filter(({ path }) => path.length > 1 && path[0] !== 'params');
    for (let round = 0; round < Math.min(ROUNDS, 4 * inner.length); round++) {
      const dice = diceFor(`${SEED} ${name} ${round}`);
      // Inner fields first, while what holds them is still there.
      const chosen = [dice.pick(inner), dice.pick(inner)]
        .slice(round % 2)
        .sort((a, b) => b.path.length - a.path.length);
      const odd = chosen.reduce(
        (changed, field) => replaced(changed, field, dice.pick(edgeValues(field))),
        input,
      );
      const { status } = await stage.send(requestWith(odd));
      expect.soft(status, JSON.stringify(odd).slice(0, 600)).toBeLessThan(500);
    }
  });
});

test('whatever of that was taken leaves a sound database', async () => {
  expect(await auditDatabase(stage.chain.db)).toEqual([]);
});
