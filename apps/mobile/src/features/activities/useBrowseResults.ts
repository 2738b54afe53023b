import {
  foldedWords,
  groupInterests,
  matchInterests,
  playAge,
  type Activity,
} from '@planner/shared';
import { useEffect, useMemo } from 'react';
import { useToday } from '@/components/useLocalTime';
import { useIsEntitled } from '../billing/useEntitlement';
import { useActiveChild } from '../children/useChildren';
import { useFavouriteIds } from './favourites';
import { passesFilters, type Filters } from './filters';
import { freeSampleIds } from './freeSample';
import { prepareSearch, searchActivities } from './search';
import { lookUp, type Library } from './useLibrary';

/** The family's own first, then what the child loves, then what has opened up most lately. */
function inBrowsingOrder(
  activities: Activity[],
  interests: readonly string[],
  newestFirst: boolean,
): Activity[] {
  const groups = groupInterests(interests);
  return activities
    .map((activity) => ({
      activity,
      rank: activity.source === 'custom' ? 2 : Math.min(1, matchInterests(activity, groups).length),
    }))
    .sort(
      (a, b) =>
        b.rank - a.rank ||
        (b.activity.minAgeMonths - a.activity.minAgeMonths) * (newestFirst ? 1 : -1),
    )
    .map(({ activity }) => activity);
}

export function useBrowseResults(
  library: Library,
  query: string,
  filters: Filters,
): { shown: Activity[]; lockedCount: number } {
  const child = useActiveChild();
  const today = useToday();
  const favouriteIds = useFavouriteIds();
  const entitled = useIsEntitled();

  useEffect(() => [library.catalogue.activities, library.own].forEach(prepareSearch), [library]);

  return useMemo(() => {
    const childAge = child ? playAge(child, today) : null;
    const passes = (activity: Activity) =>
      passesFilters(activity, filters, { childAge, favouriteIds });
    const matches =
      foldedWords(query).length > 0
        ? lookUp(
            library,
            searchActivities([library.own, library.catalogue.activities], query),
          ).filter(passes)
        : inBrowsingOrder(
            library.all.filter(passes),
            child?.interests ?? [],
            filters.age !== 'any',
          );
    if (entitled) return { shown: matches, lockedCount: 0 };
    const free = freeSampleIds(library.catalogue, childAge ?? 0);
    const shown = matches.filter(
      ({ id, source }) =>
        source === 'custom' || free.has(id) || (filters.favourites && favouriteIds.has(id)),
    );
    return { shown, lockedCount: matches.length - shown.length };
  }, [library, query, filters, child, today, favouriteIds, entitled]);
}
