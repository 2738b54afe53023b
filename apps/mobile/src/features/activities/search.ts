import { foldedWords, singularKey, type Activity } from '@planner/shared';
import MiniSearch, { type SearchOptions } from 'minisearch';

const MOST_QUERY_WORDS = 8;
const INDEXED_PER_TURN = 40;

const FIELDS: Record<string, (activity: Activity) => string> = {
  title: (activity) => activity.title,
  subjects: (activity) => [...activity.interestTags, ...(activity.keywords ?? [])].join(' '),
  // A family's own activity has no summary, so its steps stand in.
  details: (activity) => [activity.summary ?? activity.steps, activity.materials].flat().join(' '),
};

const AS_TYPED: SearchOptions = {
  combineWith: 'AND',
  prefix: true,
  boost: { title: 4, subjects: 2 },
};
// Two swapped letters count as two edits.
const WITH_A_TYPO: SearchOptions = {
  ...AS_TYPED,
  fuzzy: (word) => (word.length < 4 ? 0 : word.length < 5 ? 1 : 2),
};

interface Index {
  engine: MiniSearch<Activity>;
  waiting: Activity[];
}

const indexes = new WeakMap<readonly Activity[], Index>();

function indexOf(activities: readonly Activity[]): Index {
  const index = indexes.get(activities) ?? {
    waiting: [...activities],
    engine: new MiniSearch<Activity>({
      fields: Object.keys(FIELDS),
      extractField: (activity, field) => FIELDS[field]?.(activity) ?? activity.id,
      tokenize: foldedWords,
      // "Cookies" is kept whole too, so that "cooki" finds it on the way there.
      processTerm: (word) => [...new Set([singularKey(word), word])],
      searchOptions: {
        processTerm: singularKey,
        tokenize: (query) => foldedWords(query).slice(0, MOST_QUERY_WORDS),
      },
    }),
  };
  indexes.set(activities, index);
  return index;
}

/** Builds the index a little at a time, so that it is ready by the first keystroke. */
export function prepareSearch(activities: readonly Activity[]): void {
  const { engine, waiting } = indexOf(activities);
  if (waiting.length === 0) return;
  setTimeout(() => {
    engine.addAll(waiting.splice(0, INDEXED_PER_TURN));
    prepareSearch(activities);
  });
}

/** Ids, best first, with title matches ahead of all others. Typos are tried only if nothing matches. */
export function searchActivities(
  collections: readonly (readonly Activity[])[],
  query: string,
): string[] {
  const find = (options: SearchOptions) =>
    collections.flatMap((activities) => {
      const { engine, waiting } = indexOf(activities);
      engine.addAll(waiting.splice(0));
      return engine.search(query, options);
    });
  const asTyped = find(AS_TYPED);
  return (asTyped.length > 0 ? asTyped : find(WITH_A_TYPO))
    .map(({ id, score, match }) => ({
      id: id as string,
      score,
      inTitle: Object.values(match).some((fields) => fields.includes('title')),
    }))
    .sort((a, b) => Number(b.inTitle) - Number(a.inTitle) || b.score - a.score)
    .map(({ id }) => id);
}
