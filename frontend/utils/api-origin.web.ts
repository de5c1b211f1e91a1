/** A built page is served by its API. Only Expo's dev server needs the setting. */
export const API_ORIGIN = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || location.origin;
