import { useMemo } from 'react';
import { useMirror } from '@/data/mirror';
import { store } from '@/data/store';

export function useFavouriteIds(): ReadonlySet<string> {
  const favourites = useMirror((mirror) => mirror.favourites);
  return useMemo(() => new Set(favourites.map(({ activityId }) => activityId)), [favourites]);
}

export async function toggleFavourite(activityId: string): Promise<void> {
  // Two phones may each have made one while offline.
  const existing = useMirror
    .getState()
    .favourites.filter((favourite) => favourite.activityId === activityId);
  if (existing.length === 0) await store.create('favourites', { activityId });
  await Promise.all(existing.map(({ id }) => store.delete('favourites', id)));
}
