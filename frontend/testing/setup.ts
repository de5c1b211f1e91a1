import 'react-native-gesture-handler/jestSetup';
import { act, configure } from '@testing-library/react-native';
import { resetDevice } from './device';
import { resetNotifications } from './notifications';
import { resetServer } from './server';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(900),
    measureFirstChildLayout: measured(900),
    measureItemLayout: measured(100),
  };
});
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./device').netInfo);
jest.mock('expo-secure-store', () => jest.requireActual('./device').secureStore);
jest.mock('expo-brightness', () => jest.requireActual('./device').brightness);
jest.mock('expo-keep-awake', () => jest.requireActual('./device').keepAwake);
jest.mock('expo-camera', () => jest.requireActual('./camera').expoCamera);
jest.mock('expo-notifications', () => jest.requireActual('./notifications').expoNotifications);
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: jest.fn(),
  createEventInCalendarAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-13T19:00:00+09:00') });
  resetServer();
  resetNotifications();
  await resetDevice();
});

afterEach(async () => {
  await act(() => jest.advanceTimersByTimeAsync(0));
});
