import { playAge } from '@planner/shared';
import { useEffect, useMemo } from 'react';
import { useToday } from '@/components/useLocalTime';
import { useIsEntitled } from '../billing/useEntitlement';
import { useActiveChild } from '../children/useChildren';
import { browseActivities, type BrowseResults } from './browse';
import { useFavouriteIds } from './favourites';
import type { Filters } from './filters';
import type { Library } from './library';
import { prepareSearch } from './search';

/** Indexes the library in the background, so that the first search waits for nothing. */
export function usePreparedSearch(library: Library | null, afterMs = 0): void {
  useEffect(() => {
    if (!library) return;
    const prepare = () => [library.catalogue.activities, library.own].forEach(prepareSearch);
    const timer = setTimeout(prepare, afterMs);
    return () => clearTimeout(timer);
  }, [library, afterMs]);
}

export function useBrowseResults(library: Library, query: string, filters: Filters): BrowseResults {
  const child = useActiveChild();
  const today = useToday();
  const favouriteIds = useFavouriteIds();
  const entitled = useIsEntitled();

  usePreparedSearch(library);

  return useMemo(
    () =>
      browseActivities(library, query, filters, {
        childAge: child ? playAge(child, today) : null,
        interests: child?.interests ?? [],
        favouriteIds,
        entitled,
      }),
    [library, query, filters, child, today, favouriteIds, entitled],
  );
}
