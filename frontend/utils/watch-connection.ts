import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { useConnection } from '@/store/connection';
import { probeConnection } from './api';
import { API_ORIGIN } from './api-origin';

const OFFLINE_PROBE_MS = 3000;

/** Keeps the connection store true to the device. Returns the function that stops watching. */
export function watchConnection(): () => void {
  // Left alone, NetInfo tests the connection against Google.
  NetInfo.configure({ reachabilityUrl: `${API_ORIGIN}/healthz`, reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false || useConnection.getState().isOffline) probeConnection();
  });

  const appState = AppState.addEventListener('change', (state) => {
    useConnection.setState({ isForeground: state === 'active' });
    probeIfOffline();
  });
  const timer = setInterval(probeIfOffline, OFFLINE_PROBE_MS);

  return () => {
    stopNetInfo();
    appState.remove();
    clearInterval(timer);
  };
}

function probeIfOffline(): void {
  const { isOffline, isForeground } = useConnection.getState();
  if (isOffline && isForeground) probeConnection();
}
