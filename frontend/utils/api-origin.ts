import Constants from 'expo-constants';

const DEMO_PORT = 3000;
const devServerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** Without a setting, a development build looks for the demo on the computer that runs Expo. */
export const API_ORIGIN =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '') ?? `http://${devServerHost}:${DEMO_PORT}`;
