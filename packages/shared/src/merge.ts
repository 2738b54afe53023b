import { recordSchemas, type FieldsOf, type RecordKind } from './schemas/records';

type Fields = Record<string, unknown>;

/** Fields that somebody wrote or recorded. When two edits of one meet, both must survive. */
const AUTHORED_FIELDS: Partial<Record<RecordKind, string[]>> = {
  memories: ['text', 'caption', 'mediaKeys'],
  activities: ['title', 'steps', 'materials'],
};

const sameValue = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export function sameFields(a: object, b: object): boolean {
  return Object.entries(a).every(([field, value]) => sameValue(value, (b as Fields)[field]));
}

export interface Merge<Kind extends RecordKind> {
  fields: FieldsOf<Kind>;
  /** The side whose words lost, to be saved as a record of its own. */
  copy: FieldsOf<Kind> | null;
}

/** Applies the edit from `before` to `mine` onto `theirs`. `before` is null when it isn't known. */
export function mergeEdit<Kind extends RecordKind>(
  kind: Kind,
  before: FieldsOf<Kind> | null,
  mine: FieldsOf<Kind>,
  theirs: FieldsOf<Kind>,
): Merge<Kind> {
  if (before && sameFields(before, theirs)) return { fields: mine, copy: null };
  const authored: string[] = AUTHORED_FIELDS[kind] ?? [];
  const merged: Fields = { ...theirs };
  let lostWords = false;

  for (const [field, myValue] of Object.entries(mine)) {
    const oldValue = (before as Fields | null)?.[field];
    const theirValue = merged[field];
    if (sameValue(myValue, oldValue) || sameValue(myValue, theirValue)) continue;
    if (sameValue(theirValue, oldValue)) merged[field] = myValue;
    else if (authored.includes(field)) lostWords ||= Boolean(myValue);
    else
      merged[field] = Array.isArray(myValue) ? mergeLists(oldValue, myValue, theirValue) : myValue;
  }

  // Two sound edits can add up to an unsound record, such as one with eleven interests.
  const unsound =
    recordSchemas[kind].safeParse(merged).error?.issues.map((issue) => String(issue.path[0])) ?? [];
  const keepApart = unsound.length > 0 && authored.length > 0;
  for (const field of unsound) merged[field] = (mine as Fields)[field];
  const fields = (keepApart ? theirs : merged) as FieldsOf<Kind>;
  const copy = lostWords || keepApart ? mine : null;
  if (!('onlyMe' in mine && 'onlyMe' in theirs)) return { fields, copy };
  return {
    fields: { ...fields, onlyMe: mine.onlyMe || theirs.onlyMe },
    copy: copy && { ...copy, onlyMe: true },
  };
}

/** Keeps what either side added, and drops what either removed. */
function mergeLists(before: unknown, mine: unknown[], theirs: unknown): unknown[] {
  const [old, other] = [(before ?? []) as unknown[], theirs as unknown[]];
  return [...new Set([...other, ...mine])].filter(
    (item) => !old.includes(item) || (mine.includes(item) && other.includes(item)),
  );
}
