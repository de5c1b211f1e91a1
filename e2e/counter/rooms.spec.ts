import type { SignedInMember } from '../support/chain';
import { cardOf, expect, friday, ringUp, test } from './scene';

function book({ api }: SignedInMember, time: string) {
  return api('POST /bookings', {
    body: { branchId: 'shibuya', startAt: friday(time), minutes: 60, partySize: 2 },
  });
}

test('the rooms show guests, time left and the running total by the server’s clock', async ({
  chain,
  till,
}) => {
  await till.openBill({ guests: 3, room: '102' });
  await till.goTo('Rooms');
  const room = till.page.getByRole('link', { name: /^102/ });
  await expect(room).toContainText('3 guests · 19:00–20:00');

  await chain.setClock(friday('19:52'));
  await expect(room).toContainText('8 min left');
  await expect(room).toContainText('¥3,360');
  await chain.setClock(friday('20:05'));
  await expect(room).toContainText('5 min over');
});

test('four stay from 19:00 to 23:00 and two more from 22:00: ¥15,120 and six places', async ({
  chain,
  till,
}) => {
  const aiko = await chain.signUp({ displayName: 'Aiko' });
  await till.openBill({ guests: 4, room: '201', minutes: 240 });
  await chain.setClock(friday('22:00'));
  await expect(till.page.getByText('1 h left')).toBeVisible();
  await till.press('Guests and times');
  await till.press('Add late joiners');
  await till.dialog
    .getByRole('group', { name: 'Group 2' })
    .getByRole('button', { name: 'More: Guests' })
    .click();
  await till.press('Save');
  await expect(till.dialog).toBeHidden();

  await chain.setClock(friday('23:00'));
  await till.press('Check out');
  await expect(till.page.getByText('A member card would save ¥5,040')).toBeVisible();
  await chain.setClock(friday('23:20'));
  await till.scanMember(await cardOf(aiko), 'Aiko');

  const charge = till.page.getByRole('region', { name: 'Room charge' });
  await expect(charge).toContainText('¥420 × 8 half hours × 4 guests');
  await expect(charge).toContainText('¥420 × 2 half hours × 2 guests (stay 22:00–23:00)');
  await expect(charge).toContainText('Membership saved ¥5,040');
  await expect(till.figure('Total')).toHaveText('¥15,120');
  await till.pay();
  await expect(till.page.getByText('0 of 6')).toBeVisible();
  await till.goTo('Rooms');
  await expect(till.page.getByRole('button', { name: '201 Free' })).toBeVisible();
});

test('an early leaver stops paying, also after a check-out is undone', async ({ chain, till }) => {
  await till.openBill({ guests: 3, minutes: 120 });
  await chain.setClock(friday('19:30'));
  await expect(till.figure('Total')).toHaveText('¥1,680');
  await till.press('Guests and times');
  await till.press('One leaves now');
  await till.press('Save');
  await expect(till.dialog).toBeHidden();

  await chain.setClock(friday('20:00'));
  await till.press('Check out');
  await expect(till.figure('Total')).toHaveText('¥2,800');
  await till.press('Undo check-out');
  await chain.setClock(friday('20:30'));
  await expect(till.figure('Total')).toHaveText('¥3,920');
});

test('free time is applied unasked, and says so', async ({ chain, till }) => {
  await chain.setClock(friday('12:00'));
  await till.openBill({ guests: 2, minutes: 300 });
  await chain.setClock(friday('17:00'));
  await expect(till.page.getByText('Free time, Weekday 11:00–18:00')).toBeVisible();
  await expect(till.figure('Total')).toHaveText('¥3,400');
});

test('extending into a booking names it, and the party can move instead', async ({ chain, till }) => {
  const { bookingNo } = await book(await chain.signUp(), '20:15');
  await till.openBill({ guests: 2, room: '101' });
  await till.press('Extend');
  await till.press('Save');
  await expect(till.dialog).toContainText(`Booking ${bookingNo} has the room from 20:15`);
  await till.press('Cancel');

  await till.press('Move room');
  await till.dialog.getByLabel('Room').selectOption('103');
  await till.press('Move');
  await till.press('Extend');
  await till.press('Save');
  await expect(till.page.getByRole('heading', { name: 'Room 103' })).toBeVisible();
  await expect(till.page.getByText('19:00–20:30')).toBeVisible();
});

test('items come from the menu or are typed, and two tills keep each other’s', async ({
  chain,
  till,
  managerTill,
}) => {
  const [dish] = (await chain.api()('GET /branches/:id', { params: { id: 'shibuya' } })).menu;
  await managerTill.showBill(await ringUp(till, chain, 1000));
  await till.press('Menu');
  await till.dialog.getByLabel('Search by name').fill(dish!.name);
  await till.dialog.getByRole('button', { name: dish!.name }).first().click({ clickCount: 3 });
  await expect(till.dialog).toContainText('×3');
  await till.press('Close');
  await managerTill.addItem('<b>Cake</b> {{name}}', '１，２００円');
  await till.press(`Less: ${dish!.name}`);

  await expect(till.page.getByText('<b>Cake</b> {{name}}')).toBeVisible();
  await expect(till.figure('Total')).toHaveText(`¥${(2200 + 2 * dish!.priceYen).toLocaleString('en')}`);
});

test('only a manager takes an amount off, with a reason', async ({ chain, till, managerTill }) => {
  await managerTill.showBill(await ringUp(till, chain, 1000));
  await expect(till.page.getByRole('button', { name: 'Take an amount off' })).toBeHidden();
  await managerTill.press('Take an amount off');
  await managerTill.answer({ 'Yen off': 'ten' }, 'Save');
  await expect(managerTill.dialog).toContainText('Enter a whole number from 0 to 1,000.');
  await expect(managerTill.dialog).toContainText('Please fill this in.');
  await managerTill.answer({ 'Yen off': 250, Reason: 'Broken microphone' }, 'Save');
  await expect(till.figure('Total')).toHaveText('¥750');
});

test('a bill needs no room, and discarding it asks first and tells the other till', async ({
  till,
  managerTill,
}) => {
  await till.press('New bill');
  await till.dialog.getByLabel('Room').selectOption('No room');
  await till.press('Open bill');
  await managerTill.page.getByRole('link', { name: /^No room/ }).click();
  await till.press('Discard bill');
  await till.press('Discard');
  await expect(till.page.getByRole('heading', { name: 'Rooms' })).toBeVisible();
  await expect(managerTill.page.getByText('Another till may have discarded it')).toBeVisible();
});

test('a booking is checked in from the day’s list, by its number or by the card, once', async ({
  chain,
  till,
}) => {
  const [aiko, ben, chie, dai] = await Promise.all(
    ['Aiko', 'Ben', 'Chie', 'Dai'].map((displayName) => chain.signUp({ displayName })),
  );
  const bookings = [];
  for (const member of [aiko!, ben!, chie!, dai!]) bookings.push(await book(member, '19:15'));
  await chain.setClock(friday('19:15'));
  const row = (name: string) => till.page.getByRole('listitem').filter({ hasText: name });

  await till.goTo('Bookings');
  await row('Aiko').getByRole('button', { name: 'Check in' }).click();
  await expect(till.member('Aiko')).toBeVisible();
  for (const [code, name] of [
    [bookings[1]!.bookingNo, 'Ben'],
    [await cardOf(chie!), 'Chie'],
  ] as const) {
    await till.goTo('Rooms');
    await till.scan(code);
    await expect(till.verdict).toContainText('Checked in');
    await expect(till.member(name)).toBeVisible();
  }

  await chain.setClock(friday('19:31'));
  await till.goTo('Bookings');
  await expect(row('Dai')).toContainText('No-show');
  await till.scan(bookings[3]!.bookingNo);
  await expect(till.verdict).toContainText('Take the party as a walk-in');
  await row('Aiko').getByRole('button', { name: 'Show bill' }).click();
  await expect(till.verdict).toContainText('Already checked in');
  await till.pay();
  await till.goTo('Bookings');
  await expect(row('Aiko')).toContainText('Paid');
});
