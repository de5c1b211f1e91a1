import { screen } from '@testing-library/react-native';
import { launch, press, type } from '@/testing/launch';
import { server } from '@/testing/server';

test('mails a code to the address as cleaned', async () => {
  server.on('POST /auth/code', { resendAfterSeconds: 30 });
  await launch('/', { signedIn: false });
  await type('Email address', ' Ｈａｎａ＠Example.jp ');
  await press('Send me a code');
  expect(await screen.findByText('hana@example.jp')).toBeVisible();
});
