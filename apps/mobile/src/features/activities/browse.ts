import { foldedWords, groupInterests, matchInterests, type Activity } from '@planner/shared';
import { passesFilters, type FilterContext, type Filters } from './filters';
import { freeSampleIds } from './freeSample';
import { lookUp, type Library } from './library';
import { searchActivities } from './search';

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

export interface BrowseContext extends FilterContext {
  interests: readonly string[];
  entitled: boolean;
}

export interface BrowseResults {
  shown: Activity[];
  /** Matches that need a trial or a plan. */
  lockedCount: number;
  /** Whether the filters, and not the words alone, keep anything out. */
  filteredOut: boolean;
}

export function browseActivities(
  library: Library,
  query: string,
  filters: Filters,
  context: BrowseContext,
): BrowseResults {
  const isSearch = foldedWords(query).length > 0;
  const found = isSearch
    ? lookUp(library, searchActivities([library.own, library.catalogue.activities], query))
    : library.all;
  const passing = found.filter((activity) => passesFilters(activity, filters, context));
  const matches = isSearch
    ? passing
    : inBrowsingOrder(passing, context.interests, filters.age !== 'any');
  const free = context.entitled ? null : freeSampleIds(library.catalogue, context.childAge ?? 0);
  const shown = matches.filter(
    ({ id, source }) => !free || source === 'custom' || free.has(id) || filters.favourites,
  );
  return {
    shown,
    lockedCount: matches.length - shown.length,
    filteredOut: found.filter(({ withdrawn }) => !withdrawn).length > matches.length,
  };
}
