import { and, gte, lte, sql as fragment } from 'drizzle-orm';
import type { Sql } from '@/data/database';
import { records } from '@/data/schema';
import { inScope, readMemories, type MemoryFilter } from '../archive/queries';

/** A PDF is laid out whole in memory, so a longer journal comes as several. */
export const VOLUME_LIMITS = { photos: 150, memories: 500 };

export interface ExportScope extends MemoryFilter {
  childId: string;
  withOnlyMe: boolean;
}

/** One PDF's worth: the memories from one sort key to another. */
export interface Volume {
  first: string;
  last: string;
  memories: number;
  photos: number;
}

export function splitIntoVolumes(
  oldestFirst: readonly { sortKey: string; photos: number }[],
): Volume[] {
  const volumes: Volume[] = [];
  for (const { sortKey, photos } of oldestFirst) {
    const open = volumes.at(-1);
    if (
      open &&
      open.memories < VOLUME_LIMITS.memories &&
      open.photos + photos <= VOLUME_LIMITS.photos
    ) {
      open.last = sortKey;
      open.memories += 1;
      open.photos += photos;
    } else volumes.push({ first: sortKey, last: sortKey, memories: 1, photos });
  }
  return volumes;
}

export async function planExport(sql: Sql, scope: ExportScope) {
  const { fields, sortKey } = records;
  const all = await sql
    .select({
      sortKey,
      onlyMe: fragment<0 | 1>`${fields} ->> '$.onlyMe'`,
      photos: fragment<number>`iif(${fields} ->> '$.type' = 'photo',
        json_array_length(${fields}, '$.mediaKeys'), 0)`,
    })
    .from(records)
    .where(inScope(scope))
    .orderBy(sortKey);
  const shareable = all.filter(({ onlyMe }) => !onlyMe);
  return {
    volumes: splitIntoVolumes(scope.withOnlyMe ? all : shareable),
    onlyMeCount: all.length - shareable.length,
  };
}

/** Oldest first, as a book is read. */
export async function readVolume(sql: Sql, scope: ExportScope, { first, last }: Volume) {
  const within = and(inScope(scope), gte(records.sortKey, first), lte(records.sortKey, last));
  const memories = await readMemories(sql, within);
  return memories.filter(({ onlyMe }) => scope.withOnlyMe || !onlyMe).reverse();
}

export const datesOf = ({ first, last }: Volume) => ({
  from: first.slice(0, 10),
  to: last.slice(0, 10),
});
