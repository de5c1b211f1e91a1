import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { useChain } from '../testing/chain';
import { logOf } from './testing/desk';

const chain = useChain();
const SAVE = 'PUT /office/staff/:id';
const password = 'correct horse';
const post = { role: 'counter', branchId: 'shibuya' } as const;

function signIn(login: string, typed = password) {
  return chain.nobody.attempt('POST /staff/sign-in', { body: { login, password: typed } });
}

async function signedIn() {
  const staff = await chain.operator.call('POST /office/staff', {
    body: { login: randomUUID(), password, ...post },
  });
  return { staff, till: chain.as((await signIn(staff.login)).body.token) };
}

it.each([
  [{ password: 'another password' }, 401],
  [{ role: 'manager' as const }, 200],
  [{ branchId: 'tokyo-01' }, 200],
  [{ active: false }, 401],
])('ends the sessions of a login after %j', async (change, oldPasswordStatus) => {
  const { staff, till } = await signedIn();
  await chain.operator.call(SAVE, { params: staff, body: staff });
  expect((await till.attempt('GET /staff/me')).status).toBe(200);

  await chain.operator.call(SAVE, { params: staff, body: { ...staff, ...change } });
  expect((await till.attempt('GET /staff/me')).status).toBe(401);
  expect((await signIn(staff.login)).status).toBe(oldPasswordStatus);
  const log = await logOf(chain, staff.id);
  expect(log[0]).toMatchObject({ subjectName: staff.login, changes: [{ field: Object.keys(change)[0] }] });
  expect(JSON.stringify(log)).not.toMatch(/horse|another|scrypt/);
});

it('refuses a taken login, a short password and a branch that does not fit the role', async () => {
  const refusal = (fields: object) =>
    chain.operator.refusal('POST /office/staff', { body: { login: 'new', password, ...post, ...fields } });
  expect((await refusal({ login: 'ＣＯＵＮＴＥＲ' })).code).toBe('already_exists');
  expect((await refusal({ password: 'short' })).field).toBe('password');
  expect((await refusal({ branchId: null })).faults).toMatchObject([{ kind: 'required' }]);
  expect((await refusal({ branchId: 'atlantis' })).faults).toMatchObject([{ kind: 'unknown_branch' }]);
  expect((await refusal({ role: 'operator' })).faults).toMatchObject([{ kind: 'operator_with_branch' }]);
});

it('keeps one operator, even when the last two switch each other off at once', async () => {
  const callers = [chain.operator, await chain.staff('operator')];
  const ids = await Promise.all(callers.map(async (caller) => (await caller.call('GET /staff/me')).id));
  const operators = (await chain.operator.call('GET /office/staff')).items.filter(
    ({ role }) => role === 'operator',
  );
  const editOf = (id: string, change: object = { active: false }) => ({
    params: { id },
    body: { ...operators.find((each) => each.id === id)!, ...change },
  });
  for (const { id } of operators.filter(({ id }) => !ids.includes(id)))
    await chain.operator.call(SAVE, editOf(id));

  const answers = await Promise.all(
    callers.map((caller, index) => caller.attempt(SAVE, editOf(ids[1 - index]!))),
  );
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  const last = answers.findIndex(({ status }) => status === 200);
  for (const change of [{ active: false }, post])
    expect((await callers[last]!.refusal(SAVE, editOf(ids[last]!, change))).faults).toEqual([
      { kind: 'last_operator' },
    ]);
});
