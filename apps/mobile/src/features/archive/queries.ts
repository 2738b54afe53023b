import { foldText, type MemoryType } from '@planner/shared';
import { and, count, desc, eq, gte, lt, or, sql as fragment } from 'drizzle-orm';
import type { Sql } from '@/data/database';
import { queueColumns, type QueueState } from '@/data/outbox';
import { isLive } from '@/data/records';
import { storedColumns, toStored, type Stored } from '@/data/rows';
import { records } from '@/data/schema';
import { searchTerms } from './searchTerms';

/** Both ends are included. Each is a date or a whole month, and null leaves that end open. */
export interface DateRange {
  from: string | null;
  to: string | null;
}

export interface MemoryFilter extends Partial<DateRange> {
  /** Null is every child. */
  childId: string | null;
  search?: string;
  type?: MemoryType | null;
  tag?: string | null;
}

export type ListedMemory = Stored<'memories'> & {
  sortKey: string;
  queueState: QueueState;
  queueProblem: string | null;
};

// A sort key starts with its memory's date, and nothing that follows sorts after this.
const LAST_CHARACTER = '~';

const tagsOfRow = fragment`json_each(${records.fields}, '$.tags') as tag`;

const mentions = (folded: string) =>
  fragment`${records.searchText} like ${`%${folded.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

// The plus stops SQLite from reading child by child and then sorting the whole journal.
const ofLiveChild = fragment`+${records.childId} in
  (select id from records as child where child.kind = 'children' and child.deleted_at is null)`;

/** The memories of a child, or of all children, between two dates. An index answers it. */
export function inScope({ childId, from, to }: MemoryFilter) {
  return and(
    isLive('memories'),
    childId ? eq(records.childId, childId) : ofLiveChild,
    from ? gte(records.sortKey, from) : undefined,
    to ? lt(records.sortKey, to + LAST_CHARACTER) : undefined,
  );
}

function countTags(sql: Sql, where: ReturnType<typeof and>) {
  const tag = fragment<string>`tag.value`;
  return sql
    .select({ tag, uses: count() })
    .from(fragment`${records}, ${tagsOfRow}`)
    .where(where)
    .groupBy(tag)
    .orderBy(desc(count()));
}

/** Every tag in use, in alphabetical order. "Beach" and "beach" are one, spelt the commoner way. */
export async function listTags(sql: Sql, childId: string | null): Promise<string[]> {
  const rarestFirst = (await countTags(sql, inScope({ childId }))).reverse();
  const byFolded = new Map(rarestFirst.map(({ tag }) => [foldText(tag), tag]));
  return [...byFolded].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, tag]) => tag);
}

/** SQLite can't fold accents, so the tag's spellings are looked up first. */
async function hasTag(sql: Sql, filter: MemoryFilter, wanted: string) {
  const folded = foldText(wanted);
  const candidates = await countTags(sql, and(inScope(filter), mentions(folded)));
  const spellings = candidates.map(({ tag }) => tag).filter((tag) => foldText(tag) === folded);
  return and(
    mentions(folded),
    fragment`exists (select 1 from ${tagsOfRow} where tag.value in ${spellings})`,
  );
}

/** The condition for `readMemories`. It holds until a memory changes. */
export async function matching(sql: Sql, filter: MemoryFilter) {
  const { search = '', type, tag } = filter;
  return and(
    inScope(filter),
    ...searchTerms(search).map((spellings) => or(...spellings.map(mentions))),
    tag ? await hasTag(sql, filter, tag) : undefined,
    type ? eq(fragment`${records.fields} ->> '$.type'`, type) : undefined,
  );
}

export type MemoryCondition = ReturnType<typeof and>;

/** Newest first. `olderThan` is the sort key at which the page before ended. */
export async function readMemories(
  sql: Sql,
  condition: MemoryCondition,
  limit = -1,
  olderThan?: string,
): Promise<ListedMemory[]> {
  const rows = await sql
    .select({ stored: storedColumns, listed: { sortKey: records.sortKey, ...queueColumns } })
    .from(records)
    .where(and(olderThan ? lt(records.sortKey, olderThan) : undefined, condition))
    .orderBy(desc(records.sortKey))
    .limit(limit);
  return rows.map(({ stored, listed }) => ({ ...toStored<'memories'>(stored), ...listed }));
}
