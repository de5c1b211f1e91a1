import { screen } from '@testing-library/react-native';
import { device } from '@/testing/device';
import { launch, pass, press, relaunch, type } from '@/testing/launch';
import { aMember } from '@/testing/records';
import { server } from '@/testing/server';

async function reachCode(path = '/') {
  server.on('POST /auth/code', { resendAfterSeconds: 30 });
  await launch(path, { signedIn: false });
  await type('Email address', ' Ｈａｎａ＠Example.jp ');
  await press('Send me a code');
}

async function reachProfile(path?: string) {
  await reachCode(path);
  server.on('POST /auth/verify', { token: 'new-token', member: null });
  await type('Sign-in code', '123456');
}

async function submitProfile(phone = '090 1234 5678', birthDate = '19900401') {
  await type('Display name', 'Hana');
  await type('Phone number', phone);
  await type('Birth date', birthDate);
  await press('Create my card');
}

describe('Welcome', () => {
  test('mails a code to the cleaned address, in the chosen language', async () => {
    await reachCode();
    expect(server.callsTo('POST /auth/code')[0]?.body).toEqual({ email: 'hana@example.jp', language: 'en' });
    expect(screen.getByText('hana@example.jp')).toBeVisible();
  });

  test('refuses half an address without a call, and switches language', async () => {
    await launch('/', { signedIn: false });
    await press('日本語', 'radio');
    await type('メールアドレス', 'hana@');
    await press('認証コードを受け取る');
    expect(screen.getByText(/メールアドレスを正しく入力してください/)).toBeVisible();
    expect(server.callsTo('POST /auth/code')).toEqual([]);
  });

  test('says how long to wait after too many codes', async () => {
    server.refuse('POST /auth/code', 'too_many_requests', { retryAfterSeconds: 540 });
    await launch('/', { signedIn: false });
    await type('Email address', 'hana@example.jp');
    await press('Send me a code');
    expect(screen.getByText('Too many tries. Please try again in 9 minutes.')).toBeVisible();
  });
});

describe('the code', () => {
  test('is found in a pasted mail, submits itself, and the token goes to the keychain', async () => {
    await reachCode();
    server.on('POST /auth/verify', { token: 'new-token', member: aMember() });
    await type('Sign-in code', '10分以内に入力してください。コード：１２３４５６');
    expect(server.callsTo('POST /auth/verify').map((call) => call.body.code)).toEqual(['123456']);
    expect(await screen.findByText('Hello,')).toBeVisible();
    expect(device.keychain.session).toContain('new-token');
    expect(server.callsTo('GET /me/notices')[0]?.headers.Authorization).toBe('Bearer new-token');
  });

  test('is cleared when wrong, and kept when the call failed', async () => {
    await reachCode();
    server.refuse('POST /auth/verify', 'wrong_code');
    await type('Sign-in code', '111111');
    expect(screen.getByText('That code is wrong or has expired.')).toBeVisible();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');

    server.loseReply('POST /auth/verify');
    await type('Sign-in code', '123456');
    server.on('POST /auth/verify', { token: 'new-token', member: aMember() });
    await press('Try again');
    expect(await screen.findByText('Hello,')).toBeVisible();
  });

  test('can be sent again after 30 s', async () => {
    await reachCode();
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
    await pass(30_000);
    await press('Send a new code');
    expect(server.callsTo('POST /auth/code')).toHaveLength(2);
  });
});

describe('the profile', () => {
  test('names a foreign number and a day that does not exist, and keeps what was typed', async () => {
    await reachProfile();
    await submitProfile('+1 202 555 0100', '1990/2/30');
    expect(screen.getByText(/^Enter a Japanese phone number/)).toBeVisible();
    expect(screen.getByText(/^Enter a real date/)).toBeVisible();
    expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('1990/2/30');
    expect(server.callsTo('POST /me')).toEqual([]);
  });

  test('is asked for again after a restart, and a lost reply does not strand the member', async () => {
    await reachProfile();
    await relaunch();
    server.loseReply('POST /me');
    await submitProfile();
    expect(screen.getByText(/^Could not reach the server/)).toBeVisible();

    server.refuse('POST /me', 'already_member');
    server.on('PATCH /me', aMember());
    await press('Create my card');
    expect(await screen.findByText('Hello,')).toBeVisible();
  });

  test('leads back to the receipt whose link opened the app', async () => {
    await reachProfile('http://localhost:3000/claim/AB1C2D3E4FG0');
    server.on('POST /me', aMember());
    await submitProfile();
    expect(await screen.findByLabelText('Claim code')).toHaveDisplayValue('AB1C-2D3E-4FG0');
    expect(server.callsTo('POST /claims')).toEqual([]);
  });
});
