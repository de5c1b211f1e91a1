import { readCached, setCached } from '@/store/cache';
import { sessionToken } from '@/store/session';
import { api } from '../api';
import { useQuery } from '../use-query';

export function useFavouriteIds(): string[] {
  return useQuery('GET /me/favourites').data?.items.map(({ branchId }) => branchId) ?? [];
}

export async function setFavourite(branchId: string, isFavourite: boolean): Promise<void> {
  const token = sessionToken();
  await api(isFavourite ? 'PUT /me/favourites/:id' : 'DELETE /me/favourites/:id', {
    params: { id: branchId },
  });
  if (token !== sessionToken()) return;
  const others = readCached('GET /me/favourites')?.items.filter((item) => item.branchId !== branchId) ?? [];
  setCached('GET /me/favourites', { items: isFavourite ? [{ branchId }, ...others] : others, next: null });
}
