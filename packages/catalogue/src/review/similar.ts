import { foldedWords, singularKey } from '@planner/shared';
import { groupBy } from '../group-by';
import type { Filed } from '../load';
import type { WrittenActivity } from '../schema';

type Entry = Filed<WrittenActivity>;

export interface SimilarPair {
  /** The cosine of the two activities' TF-IDF vectors, from 0 to 1. */
  score: number;
  pair: [Entry, Entry];
}

function unitVectors(entries: readonly Entry[]) {
  const counts = entries.map(({ value: { title, summary, steps } }) =>
    groupBy(foldedWords([title, summary, ...steps].join(' ')), (word) => [singularKey(word)]),
  );
  const users = groupBy(counts, (words) => words.keys());
  return counts.map((words, place) => {
    const terms = [...words].map(([word, uses]) => {
      const rarity = Math.log((entries.length + 1) / (users.get(word)?.length ?? 1));
      return { word, weight: (1 + Math.log(uses.length)) * rarity };
    });
    const length = Math.hypot(...terms.map(({ weight }) => weight));
    return terms.map(({ word, weight }) => ({ place, word, weight: weight / length }));
  });
}

/** The pairs whose title, summary and steps are most alike, closest first. */
export function closestPairs(entries: readonly Entry[], top: number): SimilarPair[] {
  const vectors = unitVectors(entries);
  const byWord = groupBy(vectors.flat(), ({ word }) => [word]);
  const best: SimilarPair[] = [];
  entries.forEach((entry, place) => {
    const scores = new Float64Array(place);
    for (const { word, weight } of vectors[place] ?? []) {
      for (const other of byWord.get(word) ?? []) {
        if (other.place >= place) break;
        scores[other.place] = (scores[other.place] ?? 0) + weight * other.weight;
      }
    }
    const bar = best[top - 1]?.score ?? 0;
    scores.forEach((score, other) => {
      if (score > bar) best.push({ score, pair: [entries[other] as Entry, entry] });
    });
    best.sort((a, b) => b.score - a.score).splice(top);
  });
  return best;
}
