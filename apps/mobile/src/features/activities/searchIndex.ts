import { foldedWords, singularKey, type Activity } from '@planner/shared';
import MiniSearch, { type Options } from 'minisearch';

export type Collection = readonly Activity[];
export type SearchIndex = MiniSearch<Activity>;

const FIELDS: Record<string, (activity: Activity) => string> = {
  title: (activity) => activity.title,
  subjects: (activity) => [...activity.interestTags, ...(activity.keywords ?? [])].join(' '),
  // A family's own activity has no summary, so its steps stand in.
  details: (activity) => [activity.summary ?? activity.steps, activity.materials].flat().join(' '),
};
export const FIELD_NAMES = Object.keys(FIELDS);

const OPTIONS: Options<Activity> = {
  fields: FIELD_NAMES,
  extractField: (activity, field) => FIELDS[field]?.(activity) ?? activity.id,
  tokenize: foldedWords,
  // "Cookies" is kept whole too, so that "cooki" finds it on the way there.
  processTerm: (word) => [...new Set([singularKey(word), word])],
  searchOptions: { processTerm: (word) => word, boost: { title: 4, subjects: 2 } },
};

const indexes = new WeakMap<Collection, SearchIndex>();

export function indexOf(activities: Collection): SearchIndex {
  let index = indexes.get(activities);
  if (!index) {
    index = new MiniSearch(OPTIONS);
    index.addAll(activities);
    indexes.set(activities, index);
  }
  return index;
}

/** Loading an index that was saved as JSON takes a fraction of the time of building it. */
export async function loadSavedIndex(activities: Collection, read: () => Promise<string>) {
  if (indexes.has(activities)) return;
  const saved = await read();
  if (!indexes.has(activities)) indexes.set(activities, MiniSearch.loadJSON(saved, OPTIONS));
}
