import { beforeAll, describe, expect, test } from 'vitest';
import type { Caller } from '../testing/caller';
import { PROFILE } from '../testing/chain';
import { audienceOf, newCaller, type Party } from './testing/audience';
import { requestFor } from './testing/operations';
import { ROUTE_NAMES, useStage } from './testing/scene';

const stage = useStage();
const { chain } = stage;

const SIGNED_IN: Party[] = ['verified', 'member', 'counter', 'manager', 'operator'];
const signedIn = new Map<Party, Caller>();
let signedOut: Record<string, Caller>;

async function after<C extends Caller>(making: Promise<C>, act: (caller: C) => Promise<unknown>) {
  const caller = await making;
  await act(caller);
  return caller;
}

beforeAll(async () => {
  for (const party of SIGNED_IN) signedIn.set(party, await newCaller(chain, party));
  signedOut = {
    nobody: chain.nobody,
    'a made-up token': chain.as('made-up'),
    'a member who signed out': await after(chain.signUp(), (guest) => guest.call('POST /auth/sign-out')),
    'a deleted member': await after(chain.signUp(), (guest) => guest.call('DELETE /me')),
    'a manager who signed out': await after(chain.staff('manager'), (staff) =>
      staff.call('POST /staff/sign-out'),
    ),
    'a disabled operator': await after(chain.staff('operator'), async (staff) => {
      const { id } = await staff.call('GET /staff/me');
      const login = (await staff.call('GET /office/staff')).items.find((each) => each.id === id)!;
      await chain.operator.call('PUT /office/staff/:id', {
        params: { id },
        body: { ...login, active: false },
      });
    }),
  };
});

test('the OpenAPI document has every route of the table, and no other', () => {
  expect([...stage.operations.keys()].sort()).toEqual(ROUTE_NAMES.toSorted());
});

describe.each(ROUTE_NAMES)('%s', (name) => {
  const audience = audienceOf(name);

  /** Calls the route with a new member's records, as that member or as `caller`. */
  async function callAs(caller?: Caller) {
    const scene = await stage.scene(name);
    const request = requestFor(name, scene.input, (caller ?? scene.owner).token);
    const before = await stage.fingerprint();
    return { ...scene, request, before, ...(await stage.send(request)) };
  }

  test.each(audience)('lets %s in', async (party) => {
    const { owner, status, body, text } = await callAs(
      party === 'member' ? undefined : await newCaller(chain, party),
    );
    if (!['wrong_code', 'wrong_login'].includes(body?.code)) {
      expect(status, text).toSatisfy((code) => code < 300 || code === 409 || code === 422);
    }
    if (name.includes(' /counter/')) {
      for (const personal of [owner.email, '9012345678', PROFILE.birthDate])
        expect(text).not.toContain(personal);
    }
  });

  if (audience[0] === 'nobody') return;

  test('refuses everyone else, and changes nothing', async () => {
    const { input } = await stage.scene(name);
    const statusOf = async ({ token }: Caller) => (await stage.send(requestFor(name, input, token))).status;
    const before = await stage.fingerprint();
    for (const [who, caller] of Object.entries(signedOut)) expect(await statusOf(caller), who).toBe(401);
    for (const [party, caller] of signedIn) {
      if (!audience.includes(party)) expect(await statusOf(caller), party).toBe(403);
    }
    expect(await stage.fingerprint()).toEqual(before);
  });

  const outsider = audience.findLast((party) => party === 'member' || party === 'manager');
  if (!outsider) return;

  test(`keeps its records from another ${outsider === 'member' ? 'member' : "branch's staff"}`, async () => {
    const { owner, records, request, before, status, text } = await callAs(
      await newCaller(chain, outsider, 'tokyo-04'),
    );
    for (const secret of [...records, owner.id, owner.email, owner.memberNo])
      expect(text).not.toContain(secret);
    if (records.some((id) => `${request.url} ${request.body}`.includes(id))) {
      expect(status).toBe(404);
      expect(await stage.fingerprint()).toEqual(before);
    }
  });
});
