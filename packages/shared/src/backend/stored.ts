import type { RecordMeta, ServerRecord } from '../protocol';
import type { FieldsOf, RecordKind } from '../schemas/records';
import { Refusal } from './refusal';

export interface StoredRecord extends RecordMeta {
  kind: RecordKind;
  userId: string;
  /** Null once purged. */
  fields: FieldsOf<RecordKind> | null;
  /** It went when its child did, and comes back when its child does. */
  deletedWithChild: boolean;
  writeIds: string[];
}

export function toServerRecord(stored: RecordMeta & Pick<StoredRecord, 'fields'>): ServerRecord {
  const { id, createdAt, updatedAt, revision, deletedAt, fields } = stored;
  return { id, createdAt, updatedAt, revision, deletedAt, ...(fields ?? { purged: true }) };
}

export const childIdOf = (fields: StoredRecord['fields']) =>
  fields && 'childId' in fields ? fields.childId : null;

export const mediaKeysOf = (fields: StoredRecord['fields']) =>
  fields && 'mediaKeys' in fields ? fields.mediaKeys : [];

/** `updatedAt` moves on even within one millisecond, or if the clock steps back. */
export function nextRevision(previous: RecordMeta | null | undefined, now: Date) {
  const earliest = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return {
    revision: (previous?.revision ?? 0) + 1,
    updatedAt: new Date(Math.max(now.getTime(), earliest)).toISOString(),
  };
}

export function conflict(current: StoredRecord): Refusal {
  const message = current.deletedAt
    ? 'This has been deleted'
    : 'This was changed on another device';
  return new Refusal(409, 'conflict', message, { current: toServerRecord(current) });
}
