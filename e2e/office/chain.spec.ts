import { expect } from '../support/test';
import { test } from './desk';

test.slow();

test('a new coupon becomes a perk, and thresholds out of order are refused', async ({ desk, chain }) => {
  await desk.goTo('Coupons');
  await desk.follow('Add a coupon');
  await desk.fill({
    ID: 'spring',
    Title: '春の割引',
    Discount: '120',
    'First day': '2027/1/1',
    'Last day': '2027年3月31日',
  });
  await desk.choose('Kind of discount', 'Percent off');
  await desk.page.getByLabel('Every branch').uncheck();
  await desk.choose('Branches', '(shibuya)', { search: 'shibu' });
  await desk.press('Save');
  await expect(desk.refusal).toContainText('Discount: Enter 100 or less.');
  await desk.fill({ Discount: '20' });
  await desk.save();
  await desk.follow('春の割引');
  await desk.fill({ Terms: '平日のみ' });
  await desk.save();
  await desk.expectScreen('Coupons');

  await desk.goTo('Ranks and perks');
  const silver = desk.page.getByRole('group', { name: 'Silver' });
  await desk.fill({ 'Points needed': '3,000', Multiplier: '1.25' }, silver);
  await desk.choose('Perk coupons', '春の割引', { search: '春', within: silver });
  await desk.press('Save');
  await expect(desk.refusal).toContainText('Gold, Points needed: This must be more than the 3,000 points');
  await desk.fill({ 'Points needed': '500' }, silver);
  await desk.save();
  expect((await chain.api()('GET /ranks')).items[1]).toMatchObject({
    minLifetimePoints: 500,
    earnMultiplier: 1.25,
    perks: [
      {},
      { id: 'spring', terms: '平日のみ', value: 20, branchIds: ['shibuya'], validTo: '2027-03-31' },
    ],
  });
});

test('extra holidays are added and removed', async ({ desk, chain }) => {
  const saved = async () => (await (await chain.staff('operator')).api('GET /office/holidays')).holidays;
  await desk.goTo('Extra holidays');
  await desk.press('Add a row');
  await desk.fill({ Date: '2027/8/13', Name: 'お盆' });
  await desk.save();
  expect(await saved()).toEqual([{ date: '2027-08-13', name: 'お盆' }]);
  await desk.press('Remove this row');
  await desk.save();
  expect(await saved()).toEqual([]);
});

test('a login is switched off, but never the last of the back office', async ({ desk, chain }) => {
  await desk.goTo('Staff');
  await desk.follow('counter');
  await desk.page.getByLabel('May sign in').uncheck();
  await desk.save();
  await expect(desk.page.getByRole('row', { name: 'counter' })).toContainText('Switched off');
  await expect(chain.signInStaff('counter')).rejects.toThrow('wrong_login');

  await desk.follow('operator');
  await desk.page.getByLabel('May sign in').uncheck();
  await desk.press('Save');
  await expect(desk.refusal).toContainText('Nobody would be left');
});

test('a member is found, adjusted once despite a lost reply, and given a new address', async ({
  desk,
  chain,
}) => {
  const guest = await chain.signUp({ displayName: 'Hana', phone: '080-2222-3333' });
  await chain.earn(guest, 10_000);
  await desk.goTo('Members');
  await desk.fill({ 'Member number, email or phone': '０８０ー２２２２ー３３３３' });
  await desk.press('Search');
  await desk.follow('Hana');
  expect(desk.page.url()).toMatch(new RegExp(`/members/${guest.member.id}$`));

  await desk.press('Adjust points');
  await desk.fill({ Points: '-101', Reason: 'Broken microphone' });
  await desk.press('Save');
  await expect(desk.refusal).toContainText('more than the balance');
  await desk.fill({ Points: '1,000' });
  await chain.injectFault({ route: 'POST /office/members/:id/adjustments', loseReply: true, times: 100 });
  await desk.press('Save');
  await expect(desk.refusal).toContainText('Could not reach the server');
  await chain.clearFaults();
  await desk.save();
  await expect(desk.figure('Balance')).toHaveText('1,100');
  await expect(desk.page.getByRole('row', { name: 'Adjusted' })).toContainText('+1,000');

  await desk.press('Change email');
  await desk.fill({ 'New email': 'hana@new.example', Reason: 'Changed carrier' });
  await desk.save();
  await expect(desk.figure('Email')).toHaveText('hana@new.example');
  await expect(guest.api('GET /me')).rejects.toThrow('unauthorized');
  await desk.follow('History');
  await expect(desk.page.getByRole('row', { name: 'Adjusted points' })).toContainText('Broken microphone');
  await desk.goTo('Points outstanding');
  await expect(desk.page.getByRole('row', { name: 'January 2028' })).toContainText('1,100');
});

test('a list that cannot be read offers a retry, and does not look empty', async ({ desk, chain }) => {
  await chain.injectFault({ route: 'GET /office/coupons', status: 503, code: 'unavailable', times: 100 });
  await desk.goTo('Coupons');
  await expect(desk.page.getByText('The service is busy')).toBeVisible();
  await chain.clearFaults();
  await desk.press('Try again');
  await expect(desk.page.getByRole('row', { name: 'Ended' })).toBeVisible();
});
