import { prepared, records, shareLinks, users, type Db } from '@planner/db';
import { calendarDateSchema, type FieldsOf } from '@planner/shared';
import { isId, notFound } from '@planner/shared/backend';
import { and, between, desc, eq, gte, isNull, sql } from 'drizzle-orm';
import { recapSource, type RecapSource } from '../recaps';

// Everything that a relative can see is read here, through `covered`.

const given = sql.placeholder;

const findActiveLink = prepared((db) =>
  db
    .select({
      linkId: shareLinks.id,
      token: shareLinks.token,
      userId: shareLinks.userId,
      childId: shareLinks.childId,
      scopeFrom: shareLinks.scopeFrom,
      expiresAt: shareLinks.expiresAt,
      lastViewedAt: shareLinks.lastViewedAt,
      timezone: users.timezone,
      child: sql<FieldsOf<'children'>>`${records.fields} - 'hiddenIds'`,
    })
    .from(shareLinks)
    .innerJoin(users, eq(users.id, shareLinks.userId))
    .innerJoin(records, and(eq(records.kind, 'children'), eq(records.id, shareLinks.childId)))
    .where(
      and(
        eq(shareLinks.token, given('token')),
        eq(shareLinks.revoked, false),
        isNull(records.deletedAt),
      ),
    )
    .prepare('find_active_link'),
);

export type Visit = Awaited<ReturnType<typeof openLink>>;

/** Revoked, expired and unknown links are told apart for nobody. */
export async function openLink(db: Db, token: string | undefined) {
  const [link] = isId(token) ? await findActiveLink(db).execute({ token }) : [];
  if (!link || (link.expiresAt && Date.parse(link.expiresAt) <= Date.now())) throw notFound();
  return { ...link, db, from: link.scopeFrom ?? '0000-01-01' };
}

export async function noteViewed({ db, linkId, lastViewedAt }: Visit): Promise<void> {
  if (lastViewedAt && Date.now() - Date.parse(lastViewedAt) < 60_000) return;
  await db
    .update(shareLinks)
    .set({ lastViewedAt: new Date().toISOString() })
    .where(eq(shareLinks.id, linkId));
}

/** Only memories have a `takenOn`. */
const covered = and(
  eq(records.childId, given('childId')),
  gte(records.takenOn, given('from')),
  isNull(records.deletedAt),
  eq(records.onlyMe, false),
);

const memoryColumns = {
  id: records.id,
  createdAt: records.createdAt,
  fields: sql<FieldsOf<'memories'>>`${records.fields}`,
};
export type SharedMemory = FieldsOf<'memories'> & { id: string; createdAt: string };

/** A place in the timeline. It travels in the address as `DATE.MILLISECONDS.ID`. */
export type Place = Pick<SharedMemory, 'takenOn' | 'createdAt' | 'id'>;

export const writePlace = ({ takenOn, createdAt, id }: Place) =>
  `${takenOn}.${Date.parse(createdAt)}.${id}`;

export function readPlace(text: string | null): Place | undefined {
  const [takenOn = '', time = '', id] = text?.split('.') ?? [];
  if (!calendarDateSchema.safeParse(takenOn).success || !/^-?\d{1,13}$/.test(time) || !isId(id))
    return undefined;
  return { takenOn, createdAt: new Date(Number(time)).toISOString(), id };
}

const TOP: Place = { takenOn: '9999-12-31', createdAt: '9999-01-01T00:00:00Z', id: '' };

const olderThan = prepared((db) =>
  db
    .select(memoryColumns)
    .from(records)
    .where(
      and(
        covered,
        sql`(${records.takenOn}, ${records.createdAt}, ${records.id}) < (${given('takenOn')}, ${given('createdAt')}::timestamptz, ${given('id')})`,
      ),
    )
    .orderBy(desc(records.takenOn), desc(records.createdAt), desc(records.id))
    .limit(given('count'))
    .prepare('shared_timeline'),
);

export async function memoriesBefore(
  visit: Visit,
  place: Place | undefined,
  count: number,
): Promise<SharedMemory[]> {
  const rows = await olderThan(visit.db).execute({ ...visit, ...(place ?? TOP), count });
  return rows.map(({ fields, ...meta }) => ({ ...fields, ...meta }));
}

const inMonth = prepared((db) =>
  db
    .select({ memories: sql<RecapSource[] | null>`json_agg(${recapSource})` })
    .from(records)
    .where(and(covered, between(records.takenOn, given('first'), given('last'))))
    .prepare('shared_month'),
);

export async function memoriesInMonth(visit: Visit, month: string): Promise<RecapSource[]> {
  const [row] = await inMonth(visit.db).execute({
    ...visit,
    first: `${month}-01`,
    last: `${month}-31`,
  });
  return row?.memories ?? [];
}

const byId = prepared((db) =>
  db
    .select(memoryColumns)
    .from(records)
    .where(and(covered, eq(records.kind, 'memories'), eq(records.id, given('id'))))
    .prepare('shared_memory'),
);

/** The key of a covered memory's photo or voice note, by its place in that memory. */
export async function sharedMediaKey(visit: Visit, id: unknown, place: unknown): Promise<string> {
  const [memory] = isId(id) ? await byId(visit.db).execute({ ...visit, id }) : [];
  const key = memory?.fields.mediaKeys[Number(place)];
  if (!key) throw notFound();
  return key;
}
