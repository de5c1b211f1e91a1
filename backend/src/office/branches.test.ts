import { HOUR_MS, toIso } from '@karaoke/domain/time';
import { describe, expect, it } from 'vitest';
import { useChain } from '../testing/chain';
import { bookFriday, branchEdit, logOf, newBranch, readBranch } from './testing/desk';

const chain = useChain();
const SAVE = 'PUT /office/branches/:id';

async function faultsOf(...edit: Parameters<typeof branchEdit>) {
  const { code, faults } = await chain.operator.refusal(SAVE, branchEdit(...edit));
  expect(code).toBe('edit_refused');
  expect(await readBranch(chain, edit[0].id)).toEqual(edit[0]);
  return faults;
}

describe('editing a branch', () => {
  it('shows in the app at once, and logs who changed what', async () => {
    const branch = await newBranch(chain);
    const prices = branch.prices.with(0, { ...branch.prices[0]!, memberYen: 220 });
    await chain.operator.call(
      SAVE,
      branchEdit(branch, { name: '新宿店', phone: '０３ー１２３４ー５６７８', prices }),
    );

    const shown = await chain.nobody.call('GET /branches/:id', { params: { id: branch.id } });
    expect(shown).toMatchObject({ name: '新宿店', phone: '+81312345678', prices });
    const [edit, creation] = await logOf(chain, branch.id);
    expect(creation!.action).toBe('branch.create');
    expect(edit).toMatchObject({
      action: 'branch.edit',
      at: toIso(chain.now),
      login: (await chain.operator.call('GET /staff/me')).login,
      subjectName: '新宿店',
      changes: [
        { field: 'name', from: '渋谷店', to: '新宿店' },
        { field: 'phone', to: '+81312345678' },
        { field: 'prices', from: { memberYen: 200 }, to: { memberYen: 220 } },
      ],
    });
  });

  it('refuses an id that is taken', async () => {
    const { body } = branchEdit(await readBranch(chain, 'shibuya'), { name: '別の店' });
    expect(await chain.operator.refusal('POST /office/branches', { body })).toMatchObject({
      code: 'already_exists',
      field: 'id',
    });
  });

  it('names a gap, an overlap and a repeated room', async () => {
    const branch = await newBranch(chain);
    const ending = (bandEnd: string) => ({
      prices: branch.prices.with(0, { ...branch.prices[0]!, bandEnd }),
    });
    expect(await faultsOf(branch, ending('17:30'))).toMatchObject([
      { kind: 'price_gap', dayType: 'weekday', time: '17:30', field: 'prices.0.bandEnd' },
    ]);
    expect(await faultsOf(branch, ending('19:00'))).toMatchObject([
      { kind: 'price_overlap', dayType: 'weekday', time: '18:00', field: 'prices.1.bandStart' },
    ]);
    expect(await faultsOf(branch, { rooms: [...branch.rooms, branch.rooms[0]!] })).toMatchObject([
      { kind: 'repeated', field: 'rooms.6.name', value: '101' },
    ]);
    expect(await faultsOf(branch, { prices: [] })).toMatchObject([{ kind: 'rooms_without_prices' }]);
  });

  it('keeps the room, seats and hours of a booking until it is cancelled', async () => {
    const branch = await newBranch(chain);
    const { guest, booking } = await bookFriday(chain, branch.id);
    const holder = { bookingNo: booking.bookingNo, room: '201', at: booking.startAt };
    const rooms = branch.rooms.filter(({ name }) => name !== '201');
    const closing = (close: string) => ({ hours: branch.hours.with(5, { day: 5, open: '11:00', close }) });

    expect(await faultsOf(branch, { rooms })).toMatchObject([{ kind: 'room_needed', ...holder }]);
    expect(
      await faultsOf(branch, { rooms: branch.rooms.with(3, { ...branch.rooms[3]!, capacity: 5 }) }),
    ).toMatchObject([{ kind: 'seats_needed', limit: 6, ...holder }]);
    expect(await faultsOf(branch, closing('00:45'))).toMatchObject([{ kind: 'hours_needed', ...holder }]);
    const shorter = await chain.operator.call(SAVE, branchEdit(branch, closing('01:00')));

    await guest.call('POST /bookings/:id/cancel', { params: { id: booking.id } });
    expect((await chain.operator.call(SAVE, branchEdit(shorter, { rooms }))).rooms).toEqual(rooms);
  });

  it('frees the room of a no-show that nothing has recorded yet', async () => {
    const branch = await newBranch(chain);
    await bookFriday(chain, branch.id);
    await chain.setClock('2027-01-15T23:15:00+09:00');
    expect((await chain.operator.call(SAVE, branchEdit(branch, { rooms: [] }))).rooms).toEqual([]);
  });

  it('keeps the room and hours of a seated party, even one past its time', async () => {
    const branch = await newBranch(chain);
    const till = await chain.staff('counter', branch.id);
    await till.call('POST /counter/bills', { body: { guests: 3, roomId: '101', plannedMinutes: 60 } });
    await chain.advance(2 * HOUR_MS);

    expect(await faultsOf(branch, { rooms: branch.rooms.slice(1) })).toEqual([
      { kind: 'room_needed', field: 'rooms', room: '101', at: expect.any(String), branchId: branch.id },
    ]);
    expect(await faultsOf(branch, { hours: branch.hours.toSpliced(3, 1) })).toMatchObject([
      { kind: 'hours_needed' },
    ]);
    // Three in a room for two was the counter's choice, and stands in the way of no other edit.
    expect((await chain.operator.call(SAVE, branchEdit(branch, { area: '原宿' }))).area).toBe('原宿');
  });

  it('lets one of two simultaneous edits through, and tells the other', async () => {
    const branch = await newBranch(chain);
    const edits = ['東口店', '西口店'].map((name) => branchEdit(branch, { name }));
    const answers = await Promise.all(edits.map((edit) => chain.operator.attempt(SAVE, edit)));
    expect(answers.map(({ body }) => body.code).sort()).toEqual(['edit_conflict', undefined]);

    const winner = edits[answers.findIndex(({ status }) => status === 200)]!;
    expect((await chain.operator.call(SAVE, winner)).name).toBe(winner.body.name);
    expect(await logOf(chain, branch.id)).toHaveLength(2);
  });

  it('never both books a room and removes it', async () => {
    for (let round = 0; round < 8; round++) {
      const [branch, guest] = [await newBranch(chain), await chain.signUp()];
      const body = { branchId: branch.id, startAt: '2027-01-15T19:00:00+09:00', minutes: 60, partySize: 2 };
      const answers = await Promise.all([
        chain.operator.attempt(SAVE, branchEdit(branch, { rooms: [] })),
        new Promise((resolve) => setTimeout(resolve, round * 2)).then(() =>
          guest.attempt('POST /bookings', { body }),
        ),
      ]);
      expect(answers.filter(({ status }) => status < 300)).toHaveLength(1);
    }
  });
});

describe('a branch that is not set up yet', () => {
  it('is not listed, and charges nothing rather than ¥0', async () => {
    const { id } = await newBranch(chain, { rooms: [], prices: [] });
    expect((await chain.nobody.call('GET /branches')).items.map((each) => each.id)).not.toContain(id);
    const till = await chain.staff('counter', id);
    const bill = await chain.openBill(500, { startedAt: toIso(chain.now - HOUR_MS) }, till);
    expect((await till.refusal('POST /counter/bills/:id/payment', chain.payment(bill))).code).toBe(
      'no_price',
    );
  });

  it('can be deleted until something refers to it', async () => {
    const [unused, booked] = [await newBranch(chain), await newBranch(chain)];
    await bookFriday(chain, booked.id);
    const DELETE = 'DELETE /office/branches/:id';
    await chain.operator.call(DELETE, { params: unused });
    expect((await chain.operator.refusal(DELETE, { params: unused })).code).toBe('not_found');
    expect((await logOf(chain, unused.id))[0]!.action).toBe('branch.delete');
    for (const id of [booked.id, 'hokkaido-01'])
      expect((await chain.operator.refusal(DELETE, { params: { id } })).faults).toEqual([
        { kind: 'branch_in_use' },
      ]);
  });
});
