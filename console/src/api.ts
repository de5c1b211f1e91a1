import { ApiError, createApi } from '@karaoke/client/api';
import { QueryClient } from '@tanstack/react-query';
import { noteAnswer, noteNoAnswer } from './connection';
import { SIGNED_OUT, useSession } from './session/store';

export const api = createApi({
  origin: '',
  getToken: () => useSession.getState().token,
  onAnswer: noteAnswer,
  onFailure: (error, token) => {
    if (error.status === null) noteNoAnswer();
    if (error.code === 'unauthorized' && token === useSession.getState().token)
      useSession.setState(SIGNED_OUT);
  },
});

// `always`: a write that waited for the network in silence would happen long after staff gave up on it.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.outcomeUnknown,
    },
    mutations: { networkMode: 'always' },
  },
});

useSession.subscribe((session, before) => {
  if (session.token !== before.token) queryClient.clear();
});

/** A key for one write. `crypto.randomUUID` is missing from a page on plain HTTP in a branch's network. */
export function newIdempotencyKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
