import { execFileSync } from 'node:child_process';
import en from './assets/native-text/en.json';
import ja from './assets/native-text/ja.json';

/** What `expo prebuild` would write into the native projects. */
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: 'https://karaoke.example',
        IOS_APP_ID: 'ABCDE12345.jp.example.karaoke',
        ANDROID_PACKAGE: 'jp.example.karaoke',
      },
    },
  ),
);
const { ios, android } = config._internal.modResults;

test('iOS asks for the camera, the location and adding to the calendar, each in both languages', () => {
  const usagesIn = (keys: object) =>
    Object.keys(keys)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();
  expect(usagesIn(ios.infoPlist)).toEqual([
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  for (const text of [ja, en]) expect(usagesIn(text.ios)).toEqual(usagesIn(ios.infoPlist));
});

test('Android asks for nothing that the app does not use', () => {
  const kept = android.manifest.manifest['uses-permission'].filter(
    ({ $ }: any) => $['tools:node'] !== 'remove',
  );
  expect(kept.map(({ $ }: any) => $['android:name'].split('.').pop()).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test("a receipt's link opens the app on both", () => {
  expect(config.ios).toMatchObject({ bundleIdentifier: 'jp.example.karaoke', appleTeamId: 'ABCDE12345' });
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:karaoke.example']);
  const filters = android.manifest.manifest.application[0].activity[0]['intent-filter'];
  expect(filters.find(({ $ }: any) => $?.['android:autoVerify'] === 'true').data).toEqual([
    { $: { 'android:scheme': 'https', 'android:host': 'karaoke.example', 'android:pathPrefix': '/claim/' } },
  ]);
});
