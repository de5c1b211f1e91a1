import { ApiError } from '@karaoke/client/api';
import type { Bill, RouteInput } from '@karaoke/domain/contract';
import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { api, newIdempotencyKey } from '../api';
import { showBill } from './queries';

/** A till's scans and edits run one after another, in the order in which staff made them. */
export const IN_ORDER = { mutationKey: ['till'], scope: { id: 'till' } };

export type BillChange = RouteInput<'PATCH /counter/bills/:id'>['body'];

export function useIsWriting(): boolean {
  return useIsMutating({ mutationKey: IN_ORDER.mutationKey }) > 0;
}

/** Runs any call that answers with a bill, and shows that bill. */
export type BillWrite = UseMutationResult<Bill, Error, () => Promise<Bill>>;

export function useBillWrite(): BillWrite {
  return useMutation({ ...IN_ORDER, mutationFn: (call) => call(), onSuccess: showBill });
}

export function patchBill(id: string, body: BillChange): Promise<Bill> {
  return api('PATCH /counter/bills/:id', { params: { id }, body });
}

/** An edit replaces a whole list, so it starts from the bill as it is now, with what other tills added. */
export async function reviseBill(id: string, change: (current: Bill) => BillChange): Promise<Bill> {
  const current = await api('GET /counter/bills/:id', { params: { id } });
  return patchBill(id, { ...change(current), itemsBefore: current.items }).catch((error: unknown) => {
    if (error instanceof ApiError && error.code === 'edit_conflict') return reviseBill(id, change);
    throw error;
  });
}

/** One key for as long as a dialog is open, so that pressing again after a lost reply does nothing twice. */
export function useIdempotencyKey(): string {
  return useState(newIdempotencyKey)[0];
}
