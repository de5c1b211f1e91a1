// Lets this file import TypeScript.
import 'tsx/cjs';
import { colors } from '@karaoke/client/tokens';
import type { ExpoConfig } from 'expo/config';
import en from './assets/native-text/en.json';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const iosAppId = process.env.IOS_APP_ID;
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const DEFAULT_APP_ID = 'com.example.karaoke';

/** Phones open a receipt's link in the app only when it is served over HTTPS. */
const linkHost = apiUrl?.startsWith('https:') ? new URL(apiUrl).host : undefined;

const interFonts = Object.entries({ 400: 'Regular', 600: 'SemiBold', 700: 'Bold', 800: 'ExtraBold' }).map(
  ([weight, name]) => ({
    weight: Number(weight),
    path: require.resolve(`@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`),
  }),
);

/** What the template and the libraries ask for, and the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'READ_CALENDAR',
  'WRITE_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_SETTINGS',
];

const config: ExpoConfig = {
  name: en.ios.CFBundleDisplayName,
  slug: 'karaoke-members',
  scheme: 'karaoke',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  locales: { ja: './assets/native-text/ja.json', en: './assets/native-text/en.json' },
  ios: {
    // IOS_APP_ID is the team's id, a dot and the bundle id, as the server's association file holds it.
    appleTeamId: iosAppId?.split('.')[0],
    bundleIdentifier: iosAppId?.replace(/^[^.]+\./, '') ?? DEFAULT_APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: process.env.ANDROID_PACKAGE ?? DEFAULT_APP_ID,
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: colors.brand },
    // The cache holds personal data, which must not follow a backup onto another phone.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/claim/' }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', lang: 'ja', favicon: './public/icons/icon-192.png', themeColor: colors.card },
  extra: { hasAndroidMapsKey: Boolean(mapsKey) },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 240, backgroundColor: colors.brand },
    ],
    [
      'expo-font',
      {
        ios: { fonts: interFonts.map((font) => font.path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: interFonts }] },
      },
    ],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: en.ios.NSCalendarsUsageDescription,
        writeOnlyCalendarPermission: en.ios.NSCalendarsWriteOnlyAccessUsageDescription,
        remindersPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/mark.png', color: colors.brand }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
};

export default config;
