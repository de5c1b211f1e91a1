import type { Branch, BranchDetail } from '@karaoke/domain/contract';
import { readCached } from '@/store/cache';
import { type Query, useQuery } from '../use-query';

/** A branch's page, and meanwhile or offline what the saved list knows of the branch. */
export function useBranch(id: string): { detail: Query<BranchDetail>; branch?: Branch } {
  const detail = useQuery('GET /branches/:id', { params: { id } });
  return {
    detail,
    branch: detail.data ?? readCached('GET /branches')?.items.find((branch) => branch.id === id),
  };
}
