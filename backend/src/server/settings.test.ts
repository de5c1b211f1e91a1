import { expect, test } from 'vitest';
import { readSettings, ServeSettings, webOptionsOf } from './settings';

const GOOD = {
  DATABASE_URL: 'postgres://karaoke:secret@127.0.0.1/karaoke',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  PUBLIC_URL: 'https://members.example.jp',
};

test('everything that is missing is named at once, and an empty value is missing', () => {
  expect(() => readSettings(ServeSettings, { SMTP_URL: ' ' })).toThrow(
    /^DATABASE_URL is missing.*\nSMTP_URL is missing.*\nPUBLIC_URL is missing.*$/,
  );
});

test('by default only loopback is listened on', () => {
  expect(readSettings(ServeSettings, GOOD)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test('the public address is tidied', () => {
  const { PUBLIC_URL } = readSettings(ServeSettings, {
    ...GOOD,
    PUBLIC_URL: ' HTTPS://Members.example.jp/ ',
  });
  expect(PUBLIC_URL).toBe(GOOD.PUBLIC_URL);
});

test.each([
  ['DATABASE_URL', 'mysql://karaoke:secret@127.0.0.1/karaoke'],
  ['SMTP_URL', 'user:secret@127.0.0.1'],
  ['PUBLIC_URL', 'members.example.jp'],
  ['PUBLIC_URL', 'https://example.jp/members'],
  ['PORT', '80a'],
  ['PORT', '65536'],
  ['MAIL_FROM', 'Karaoke'],
  ['TRUST_PROXY', 'true'],
  ['IOS_APP_ID', 'jp.example.karaoke'],
  ['ANDROID_CERT_SHA256', '14:6D'],
])('%s=%s is refused by name, without being repeated', (name, value) => {
  const read = () => readSettings(ServeSettings, { ...GOOD, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must be [^\n]+$`));
  expect(read).not.toThrow(/secret/);
});

test("half of Android's pair of settings is refused", () => {
  const settings = readSettings(ServeSettings, { ...GOOD, ANDROID_PACKAGE: 'jp.example.karaoke' });
  expect(() => webOptionsOf(settings)).toThrow('ANDROID_CERT_SHA256');
});
