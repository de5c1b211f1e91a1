import { ApiError } from '@karaoke/client/api';
import type { Bill, BranchDetail, Floor } from '@karaoke/domain/contract';
import { type Instant, SECOND_MS } from '@karaoke/domain/time';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api, queryClient } from '../api';
import { serverNow } from '../connection';
import { useSession } from '../session/store';

/** Totals grow with the clock and other tills edit too, so whatever is in front is asked for again. */
export const POLL_MS = 3 * SECOND_MS;

export function useBranchId(): string {
  return useSession((session) => session.staff?.branchId ?? '');
}

export function useBranch(): UseQueryResult<BranchDetail> {
  const id = useBranchId();
  return useQuery({ queryKey: ['branch', id], queryFn: () => api('GET /branches/:id', { params: { id } }) });
}

export function useFloor(): UseQueryResult<Floor> {
  return useQuery({
    queryKey: ['floor'],
    queryFn: ({ signal }) => api('GET /counter/floor', { signal }),
    refetchInterval: POLL_MS,
  });
}

export function isGone(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

export function useBill(id: string | undefined): UseQueryResult<Bill> {
  return useQuery({
    queryKey: ['bill', id],
    queryFn: id ? ({ signal }) => api('GET /counter/bills/:id', { params: { id }, signal }) : skipToken,
    refetchInterval: ({ state }) => !isGone(state.error) && state.data?.status !== 'voided' && POLL_MS,
  });
}

/** Shows the bill that a write answered with. A poll already on its way would bring back the older one. */
export async function showBill(bill: Bill): Promise<void> {
  const queryKey = ['bill', bill.id];
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, bill);
}

export function reloadBill(id: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['bill', id] });
}

export function billPath(id: string): string {
  return `/bills/${id}`;
}

/** The server's time, kept current. */
export function useNow(): Instant {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
