import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, type AppStateStatus } from 'react-native';

/** The phone under the app: what the native modules read and change. */

const FRESH = {
  brightness: 0.3,
  /** Android only: the app's window overrides the system's brightness. */
  windowBrightness: null as number | null,
  isKeptAwake: false,
  /** What the screen reader was asked to say. */
  spoken: [] as string[],
  keychain: {} as Record<string, string>,
  secretError: null as Error | null,
  camera: { status: 'granted', canAskAgain: true, answer: 'granted' },
};

export const device = structuredClone(FRESH);

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const networkListeners = new Set<(state: object) => void>();

function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export async function resetDevice() {
  Object.assign(device, structuredClone(FRESH));
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => ({
    remove: subscribe(type === 'change' ? appStateListeners : new Set(), listener),
  });
  AccessibilityInfo.announceForAccessibilityWithOptions = (text) => void device.spoken.push(text);
  await AsyncStorage.clear();
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export async function reportNetwork(isConnected: boolean) {
  await act(async () => networkListeners.forEach((listener) => listener({ isConnected })));
}

export const netInfo = {
  configure: jest.fn(),
  addEventListener: (listener: (state: object) => void) => subscribe(networkListeners, listener),
};

export const secureStore = {
  async getItemAsync(key: string) {
    if (device.secretError) throw device.secretError;
    return device.keychain[key] ?? null;
  },
  setItemAsync: async (key: string, value: string) => void (device.keychain[key] = value),
  deleteItemAsync: async (key: string) => void Reflect.deleteProperty(device.keychain, key),
};

export const brightness = {
  getBrightnessAsync: async () => shownBrightness(),
  setBrightnessAsync: async (level: number) =>
    void (device[process.env.EXPO_OS === 'android' ? 'windowBrightness' : 'brightness'] = level),
  restoreSystemBrightnessAsync: async () => void (device.windowBrightness = null),
};

export function shownBrightness() {
  return device.windowBrightness ?? device.brightness;
}

export const keepAwake = {
  activateKeepAwakeAsync: async () => void (device.isKeptAwake = true),
  deactivateKeepAwake: async () => void (device.isKeptAwake = false),
  useKeepAwake: () => undefined,
};
