// On phones, expo-font's plugin builds Inter into the app, so there is nothing to load or to wait for.
export {};
