import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@karaoke/domain/vocabulary';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/app/app';
import { useConnection } from '@/store/connection';
import { setLanguage } from '@/store/language';
import { endSession, useSession } from '@/store/session';
import { useSignIn } from '@/store/sign-in';
import { hideToast } from '@/store/toast';
import { sessionVault } from '@/utils/session-vault';
import { startApp } from '@/utils/start-app';
import { device } from './device';

export const SESSION = { token: 'session-token', email: 'hana@example.jp', hasProfile: true };

/** Lets this much of the fake clock pass, a step at a time so that React keeps up. */
export async function pass(ms = 0) {
  for (let left = ms; left >= 0; left -= 500) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(left, 500)));
  }
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pass();
}

/** Empties what the app holds in memory, as the end of its process would. The disk and the keychain stay. */
async function forgetMemory() {
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const keychain = { ...device.keychain };
  await endSession();
  hideToast();
  useSession.setState(useSession.getInitialState());
  useConnection.setState(useConnection.getInitialState());
  device.keychain = keychain;
  await AsyncStorage.multiSet(disk as [string, string][]);
}

async function start(path: string) {
  await forgetMemory();
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path.includes('://') ? path : `karaoke://${path.slice(1)}`);
  render(<App />);
  await act(async () => void startApp());
  await pass();
}

/** Starts the whole app at an address, such as `/card`. */
export async function launch(path = '/', { signedIn = true, language = 'en' as Language } = {}) {
  if (signedIn) await sessionVault.write(JSON.stringify(SESSION));
  useSignIn.setState({ mailed: null, isEnteringCode: false, claimLinkCode: undefined });
  setLanguage(language);
  await start(path);
}

/** A cold start that finds what the last run saved. */
export async function relaunch(path = '/') {
  screen.unmount();
  await start(path);
}
