import { fireEvent, screen } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { launch, pass, press } from '@/testing/launch';
import { aMember, anEntry, listOf } from '@/testing/records';
import { server } from '@/testing/server';

async function reachEnd() {
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await pass();
}

test('an entry shows its branch, time in Japan, running balance and expiry', async () => {
  server.on(
    'GET /me/points',
    listOf([
      anEntry({ id: '3', type: 'adjust', cause: 'void', points: -525, balance: -25, expiresAt: null }),
      anEntry({ id: '2', at: '2027-01-06T15:30:00Z' }),
    ]),
  );
  await launch('/points');
  for (const text of [
    'Bill voided at 渋谷店',
    '−525 pt',
    'Balance −25 pt',
    '+25 pt',
    '7 Jan 2027 00:30',
    'Valid through 10 Jan 2028',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a page that fails keeps the rows above it, and can be tried again', async () => {
  let isFailing = true;
  server.on('GET /me/points', async ({ query }) => {
    if (!query.cursor) return listOf([anEntry({ id: '2', branchName: '渋谷店' })], '2');
    if (isFailing) throw { code: 'server_error' };
    return listOf([anEntry({ id: '1', branchName: '新宿店' })]);
  });
  await launch('/points');
  await reachEnd();
  expect(screen.getByText('Earned at 渋谷店')).toBeVisible();

  isFailing = false;
  await press('Try again');
  await reachEnd();
  expect(screen.getAllByText(/^Earned at/).map((row) => row.props.children)).toEqual([
    'Earned at 渋谷店',
    'Earned at 新宿店',
  ]);
});

test('a filter asks the server, since the phone holds only the newest page', async () => {
  server.on('GET /me/points', ({ query }) => listOf(query.type === 'spend' ? [] : [anEntry()]));
  await launch('/points');
  await press('Spent', 'tab');
  expect(screen.getByText('No entries yet')).toBeVisible();
});

test('Rank marks the own tier, lists perks, and dates the fall', async () => {
  server.on('GET /me', aMember({ rankId: 'silver', rankFall: { rankId: 'regular', on: '2027-06-02' } }));
  await launch('/rank');
  expect(screen.getByTestId('tier-silver')).toHaveTextContent(
    /Your rank.*From 1,000 pt.*×1\.2.*Coupon: Silver treat/,
  );
  expect(screen.getByTestId('tier-gold')).not.toHaveTextContent(/Your rank/);
  expect(screen.getByText('Unless you earn more, you go back to Regular on 2 Jun 2027.')).toBeVisible();
});
