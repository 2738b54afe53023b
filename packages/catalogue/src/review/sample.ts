import type { Filed } from '../load';
import type { WrittenActivity } from '../schema';
import { hashOf } from '../sign-offs';

/** A random draw that depends only on the seed and the ids, so that anyone can repeat it. */
export function drawSample(entries: readonly Filed<WrittenActivity>[], size: number, seed: string) {
  return entries
    .map((entry) => ({ entry, ticket: hashOf([seed, entry.value.id]) }))
    .sort((a, b) => (a.ticket < b.ticket ? -1 : 1))
    .slice(0, size)
    .map(({ entry }) => entry);
}
