import { foldedWords, interestTagFor, singularKey, type Activity } from '@planner/shared';
import MiniSearch, { type QueryCombination } from 'minisearch';

const MOST_QUERY_WORDS = 8;
const INDEXED_PER_TURN = 20;
const FILLER_WORDS = new Set('a an and at for in of on the to with'.split(' '));

const FIELDS: Record<string, (activity: Activity) => string> = {
  title: (activity) => activity.title,
  subjects: (activity) => [...activity.interestTags, ...(activity.keywords ?? [])].join(' '),
  // A family's own activity has no summary, so its steps stand in.
  details: (activity) => [activity.summary ?? activity.steps, activity.materials].flat().join(' '),
};

type Collection = readonly Activity[];

interface Index {
  engine: MiniSearch<Activity>;
  waiting: Activity[];
}

const indexes = new WeakMap<Collection, Index>();

function indexOf(activities: Collection): Index {
  const index = indexes.get(activities) ?? {
    waiting: [...activities],
    engine: new MiniSearch<Activity>({
      fields: Object.keys(FIELDS),
      extractField: (activity, field) => FIELDS[field]?.(activity) ?? activity.id,
      tokenize: foldedWords,
      // "Cookies" is kept whole too, so that "cooki" finds it on the way there.
      processTerm: (word) => [...new Set([singularKey(word), word])],
      searchOptions: { processTerm: (word) => word, boost: { title: 4, subjects: 2 } },
    }),
  };
  indexes.set(activities, index);
  return index;
}

/** Builds the index a little at a time, so that it is ready by the first keystroke. */
export function prepareSearch(activities: Collection): void {
  const { engine, waiting } = indexOf(activities);
  if (waiting.length === 0) return;
  setTimeout(() => {
    engine.addAll(waiting.splice(0, INDEXED_PER_TURN));
    prepareSearch(activities);
  });
}

const withNeighboursSwapped = (word: string) =>
  [...word.slice(1)].map(
    (letter, place) => word.slice(0, place) + letter + word[place] + word.slice(place + 2),
  );

/** Ways to take a typed word, the most literal first. */
function readingsOf(word: string): QueryCombination[] {
  const key = singularKey(word);
  const tag = interestTagFor(word);
  const nearly = (fuzzy: number) => ({ queries: [word, key], fuzzy });
  // One letter begins a word in nearly every activity, so it looks only at titles.
  const fields = word.length === 1 ? ['title'] : Object.keys(FIELDS);
  return [
    // "Cars" finds "car", and only "car" goes on to find "cardboard".
    { queries: [key, { queries: [word], prefix: true }], fields },
    ...(tag ? [{ queries: [tag], fields: ['subjects'] }] : []),
    { queries: [...withNeighboursSwapped(word), ...(word.length > 3 ? [nearly(1)] : [])] },
    ...(word.length > 5 ? [nearly(2)] : []),
  ];
}

interface Hit {
  wordsInTitle: number;
  score: number;
}

/** The hits of the first reading that has any, so a real word is never taken for a typo. */
function findWord(engines: MiniSearch<Activity>[], word: string): Map<string, Hit> {
  for (const reading of readingsOf(word)) {
    const found = engines.flatMap((engine) => engine.search(reading));
    if (found.length === 0) continue;
    return new Map(
      found.map(({ id, score, match }) => {
        const inTitle = Object.values(match).some((fields) => fields.includes('title'));
        return [id, { score, wordsInTitle: Number(inTitle) }];
      }),
    );
  }
  return new Map();
}

/** Ids of the activities that have every word, best first, with title matches ahead of all others. */
export function searchActivities(collections: readonly Collection[], query: string): string[] {
  const engines = collections.map(indexOf).map(({ engine, waiting }) => {
    engine.addAll(waiting.splice(0));
    return engine;
  });
  const typed = foldedWords(query).slice(0, MOST_QUERY_WORDS);
  const telling = typed.filter((word) => !FILLER_WORDS.has(word));
  const hitsByWord = (telling.length > 0 ? telling : typed).map((word) => findWord(engines, word));
  const total = (id: string, part: keyof Hit) =>
    hitsByWord.reduce((sum, hits) => sum + (hits.get(id)?.[part] ?? 0), 0);
  return [...(hitsByWord[0]?.keys() ?? [])]
    .filter((id) => hitsByWord.every((hits) => hits.has(id)))
    .map((id) => ({ id, wordsInTitle: total(id, 'wordsInTitle'), score: total(id, 'score') }))
    .sort((a, b) => b.wordsInTitle - a.wordsInTitle || b.score - a.score)
    .map(({ id }) => id);
}
