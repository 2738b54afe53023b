import { foldedWords, interestTagFor, singularKey } from '@planner/shared';
import type { QueryCombination } from 'minisearch';
import { FIELD_NAMES, indexOf, type Collection, type SearchIndex } from './searchIndex';

const MOST_QUERY_WORDS = 8;
const FILLER_WORDS = new Set('a an and at for in of on the to with'.split(' '));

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
  const fields = word.length === 1 ? ['title'] : FIELD_NAMES;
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
function findWord(indexes: SearchIndex[], word: string): Map<string, Hit> {
  for (const reading of readingsOf(word)) {
    const found = indexes.flatMap((index) => index.search(reading));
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
  const indexes = collections.map(indexOf);
  const typed = foldedWords(query).slice(0, MOST_QUERY_WORDS);
  const telling = typed.filter((word) => !FILLER_WORDS.has(word));
  const hitsByWord = (telling.length > 0 ? telling : typed).map((word) => findWord(indexes, word));
  const total = (id: string, part: keyof Hit) =>
    hitsByWord.reduce((sum, hits) => sum + (hits.get(id)?.[part] ?? 0), 0);
  return [...(hitsByWord[0]?.keys() ?? [])]
    .filter((id) => hitsByWord.every((hits) => hits.has(id)))
    .map((id) => ({ id, wordsInTitle: total(id, 'wordsInTitle'), score: total(id, 'score') }))
    .sort((a, b) => b.wordsInTitle - a.wordsInTitle || b.score - a.score)
    .map(({ id }) => id);
}
