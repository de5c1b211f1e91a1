import { create } from 'zustand';

export const useConnection = create(() => ({ isOffline: false, isForeground: true }));

/** Offline means that the API does not answer. What the system says about the network is only a hint. */
export function useIsOffline(): boolean {
  return useConnection((connection) => connection.isOffline);
}

export function setOffline(isOffline: boolean): void {
  if (isOffline !== useConnection.getState().isOffline) useConnection.setState({ isOffline });
}
