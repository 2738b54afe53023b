import { buildRecap, monthAt, monthOf, type FieldsOf, type StoredRecap } from '@planner/shared';
import {
  applyWrite,
  changesPage,
  childIdOf,
  conflict,
  isRepeat,
  mediaKeysOf,
  nextRevision,
  owned,
  readCursor,
  toServerRecord,
  withWriteId,
  type LifecycleWrite,
  type StoredRecord,
  type Write,
} from '@planner/shared/backend';
import type { SignedInCall, State } from './state';

export const findRecord = (state: State, kind: string, id: string | null) =>
  state.records.get(`${kind}/${id}`);

const recordsOfChild = (state: State, childId: string) =>
  [...state.records.values()].filter((record) => childIdOf(record.fields) === childId);

function save(state: State, record: StoredRecord): StoredRecord {
  state.records.set(`${record.kind}/${record.id}`, { ...record, sequence: ++state.sequence });
  return record;
}

const revise = (state: State, record: StoredRecord, now: Date, change: Partial<StoredRecord>) =>
  save(state, { ...record, ...nextRevision(record, now), ...change });

export function putRecord({ state, user, now }: SignedInCall, write: Write) {
  const current = findRecord(state, write.kind, write.id);
  const child = findRecord(state, 'children', childIdOf(write.fields));
  const heldKeys = mediaKeysOf(write.fields).filter((key) => state.media.has(`${user.id}/${key}`));
  const next = applyWrite(write, { userId: user.id, current, child, heldKeys, now });
  return toServerRecord(next === current ? next : save(state, next));
}

function changeOnce(
  { state, user }: SignedInCall,
  { kind, id, writeId }: LifecycleWrite,
  change: (current: StoredRecord) => void,
) {
  const find = () => owned(findRecord(state, kind, id), user.id);
  if (!isRepeat(find(), writeId)) {
    change(find());
    find().writeIds = withWriteId(find(), writeId);
  }
  return toServerRecord(find());
}

export function deleteRecord(call: SignedInCall, write: LifecycleWrite) {
  const { state, now } = call;
  return changeOnce(call, write, (current) => {
    if (current.deletedAt) return void (current.deletedWithChild = false);
    const deletedAt = now.toISOString();
    revise(state, current, now, { deletedAt });
    if (current.kind !== 'children') return;
    for (const record of recordsOfChild(state, current.id)) {
      if (!record.deletedAt) revise(state, record, now, { deletedAt, deletedWithChild: true });
    }
    for (const link of state.links.values()) link.revoked ||= link.childId === current.id;
  });
}

export function restoreRecord(call: SignedInCall, write: LifecycleWrite) {
  const { state, now } = call;
  return changeOnce(call, write, (current) => {
    const child = findRecord(state, 'children', childIdOf(current.fields) ?? current.id);
    if (!current.fields || !child?.fields) throw conflict(current);
    const siblings = recordsOfChild(state, child.id).filter((record) => record.deletedWithChild);
    for (const record of new Set([child, ...siblings, current])) {
      if (record.deletedAt)
        revise(state, record, now, { deletedAt: null, deletedWithChild: false });
    }
  });
}

export function listChanges({ state, user }: SignedInCall, cursor: string | null) {
  const from = readCursor(cursor, `${state.epoch}-${user.id.slice(0, 8)}`);
  const rows = [...state.records.values()]
    .filter((record) => record.userId === user.id && record.sequence > from.after)
    .sort((a, b) => a.sequence - b.sequence);
  return changesPage(rows, from, state.restoredTo);
}

export function listRecaps({ state, user, now }: SignedInCall, childId: string): StoredRecap[] {
  owned(findRecord(state, 'children', childId), user.id);
  const memories = recordsOfChild(state, childId)
    .filter((record) => record.kind === 'memories' && !record.deletedAt)
    .map(({ id, fields }) => ({ id, ...(fields as FieldsOf<'memories'>) }));
  const thisMonth = monthAt(now, user.timezone);
  return [...new Set(memories.map((memory) => monthOf(memory.takenOn)))]
    .filter((month) => month < thisMonth)
    .sort()
    .reverse()
    .map((month) => ({
      ...buildRecap(month, memories),
      id: `${childId}-${month}`,
      childId,
      generatedAt: now.toISOString(),
    }));
}

export function purgeDeleted(state: State, now: Date): void {
  const inUse = new Set<string>();
  for (const record of [...state.records.values()]) {
    if (record.deletedAt && record.fields) revise(state, record, now, { fields: null });
    else for (const key of mediaKeysOf(record.fields)) inUse.add(`${record.userId}/${key}`);
  }
  for (const name of state.media.keys()) if (!inUse.has(name)) state.media.delete(name);
}
