import type { FieldsOf, MemoryType } from './schemas/records';
import { foldText } from './text';

const MOSAIC_SIZE = 9;
const TOP_TAGS = 5;

export type RecapMemory = Pick<
  FieldsOf<'memories'>,
  'type' | 'mediaKeys' | 'takenOn' | 'tags' | 'activityId' | 'starred'
> & { id: string };

export interface Recap {
  /** YYYY-MM */
  month: string;
  counts: Record<MemoryType, number>;
  coverMediaKeys: string[];
  activityIds: string[];
  topTags: string[];
  highlightIds: string[];
}

/** Sums up one month from whichever of a child's memories the reader may see. */
export function buildRecap(month: string, visible: readonly RecapMemory[]): Recap {
  const memories = visible
    .filter((memory) => memory.takenOn.startsWith(month))
    .sort((a, b) => compare(a.takenOn, b.takenOn) || compare(a.id, b.id));
  const counts = { photo: 0, voice: 0, text: 0 };
  for (const memory of memories) counts[memory.type] += 1;
  return {
    month,
    counts,
    coverMediaKeys: mosaicKeys(memories),
    activityIds: [...new Set(memories.flatMap((memory) => memory.activityId ?? []))],
    topTags: commonestTags(memories),
    highlightIds: memories.filter((memory) => memory.starred).map((memory) => memory.id),
  };
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Every memory's first photo comes before any memory's second, with starred ones leading. */
function mosaicKeys(memories: readonly RecapMemory[]): string[] {
  const photos = memories
    .filter((memory) => memory.type === 'photo')
    .flatMap(({ mediaKeys, starred }) => mediaKeys.map((key, place) => ({ key, place, starred })))
    .sort((a, b) => a.place - b.place || Number(b.starred) - Number(a.starred));
  return [...new Set(photos.map((photo) => photo.key))].slice(0, MOSAIC_SIZE);
}

function commonestTags(memories: readonly RecapMemory[]): string[] {
  const tally = new Map<string, { tag: string; count: number }>();
  for (const tag of memories.flatMap((memory) => memory.tags)) {
    const entry = tally.get(foldText(tag)) ?? { tag, count: 0 };
    tally.set(foldText(tag), { tag: entry.tag, count: entry.count + 1 });
  }
  return [...tally.values()]
    .sort((a, b) => b.count - a.count)
    .slice(0, TOP_TAGS)
    .map((entry) => entry.tag);
}
