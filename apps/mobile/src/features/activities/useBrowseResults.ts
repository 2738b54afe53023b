import { playAge } from '@planner/shared';
import { useEffect, useMemo } from 'react';
import { useToday } from '@/components/useLocalTime';
import { readBundledText } from '@/device/bundledText';
import savedIndex from '../../../assets/generated/search-index.catalogue';
import { useIsEntitled } from '../billing/useEntitlement';
import { useActiveChild } from '../children/useChildren';
import { browseActivities, type BrowseResults } from './browse';
import { useFavouriteIds } from './favourites';
import type { Filters } from './filters';
import type { Library } from './library';
import { indexOf, loadSavedIndex } from './searchIndex';

/** Readies both indexes while the carer looks at the list, so that a search waits for neither. */
async function prepareSearch({ catalogue, own }: Library): Promise<void> {
  await loadSavedIndex(catalogue.activities, () => readBundledText(savedIndex));
  indexOf(own);
}

export function useBrowseResults(library: Library, query: string, filters: Filters): BrowseResults {
  const child = useActiveChild();
  const today = useToday();
  const favouriteIds = useFavouriteIds();
  const entitled = useIsEntitled();

  useEffect(() => void prepareSearch(library).catch(console.warn), [library]);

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
