import { birthDateProblem } from '../age';
import { daysAfter } from '../dates';
import { writeEnvelopeSchema } from '../protocol';
import { recordSchemas, type FieldsOf, type RecordKind } from '../schemas/records';
import { invalid, owned, parseInput, Refusal } from './refusal';
import { normalInstant, type RecordAddress } from './requests';
import { childIdOf, conflict, mediaKeysOf, nextRevision, type StoredRecord } from './stored';

const REMEMBERED_WRITES = 16;

export const isRepeat = (current: StoredRecord, writeId?: string) =>
  writeId !== undefined && current.writeIds.includes(writeId);

export const withWriteId = (current: StoredRecord | null | undefined, writeId?: string) =>
  (current?.writeIds ?? []).concat(writeId ?? []).slice(-REMEMBERED_WRITES);

/** A delete or a restore. Without its id, a repeat could undo what another phone did meanwhile. */
export function parseLifecycleWrite(
  address: RecordAddress,
  query: { get(name: string): string | null },
) {
  const { writeId } = parseInput(writeEnvelopeSchema, {
    writeId: query.get('writeId') ?? undefined,
  });
  return { ...address, writeId };
}
export type LifecycleWrite = ReturnType<typeof parseLifecycleWrite>;

export function parseWrite(address: RecordAddress, body: unknown) {
  const fields: FieldsOf<RecordKind> = parseInput(recordSchemas[address.kind], body);
  return { ...address, ...parseInput(writeEnvelopeSchema, body), fields };
}
export type Write = ReturnType<typeof parseWrite>;

/** What the server holds that bears on one write. */
export interface WriteContext {
  userId: string;
  current: StoredRecord | null | undefined;
  child: Pick<StoredRecord, 'userId' | 'deletedAt'> | null | undefined;
  /** Those of the write's media keys that the account has uploaded. */
  heldKeys: readonly string[];
  now: Date;
}

/** The record as it should stand after a PUT. That is `current` itself when nothing changes. */
export function applyWrite(write: Write, context: WriteContext): StoredRecord {
  const { userId, current, now } = context;
  const { kind, id, fields, writeId } = write;
  if (current) {
    owned(current, userId);
    if (isRepeat(current, writeId)) return current;
    if (current.deletedAt) throw conflict(current);
    if (sameFields(fields, current.fields)) return current;
    if (write.baseRevision !== current.revision) throw conflict(current);
  }
  const createdAt = current?.createdAt ?? normalInstant(write.createdAt ?? now.toISOString());
  if ('birthDate' in fields && !sameFields({ birthDate: fields.birthDate }, current?.fields)) {
    checkBirthDate(fields.birthDate, createdAt, now);
  }
  const deletedWithChild = Boolean(childIdOf(fields) && owned(context.child, userId).deletedAt);
  checkMedia(mediaKeysOf(fields), context.heldKeys);
  return {
    kind,
    id,
    userId,
    fields,
    createdAt,
    ...nextRevision(current, now),
    deletedAt: deletedWithChild ? now.toISOString() : null,
    deletedWithChild,
    writeIds: withWriteId(current, writeId),
  };
}

/** Key by key, because the database keeps keys in an order of its own. */
function sameFields(fields: object, stored: Record<string, unknown> | null | undefined): boolean {
  return Object.entries(fields).every(
    ([name, value]) => JSON.stringify(value) === JSON.stringify(stored?.[name]),
  );
}

/**
 * The date may have been typed on any day since the child was added, by a phone that was offline
 * or is refilling a restored server. It passes if it was valid on one of them, in any time zone.
 */
function checkBirthDate(birthDate: string, createdAt: string, now: Date): void {
  const [added, today] = [createdAt.slice(0, 10), now.toISOString().slice(0, 10)];
  const firstDay = daysAfter(added < today ? added : today, -1);
  const lastDay = daysAfter(added < today ? today : added, 1);
  const problem = birthDateProblem(birthDate, birthDate < firstDay ? firstDay : lastDay);
  const bornBetween = birthDate >= firstDay && birthDate <= lastDay;
  if (problem && !bornBetween) throw invalid(problem);
}

function checkMedia(keys: readonly string[], heldKeys: readonly string[]): void {
  const missing = [...new Set(keys)].filter((key) => !heldKeys.includes(key));
  if (missing.length > 0) {
    throw new Refusal(409, 'missing_media', 'Upload this memory’s files first', { missing });
  }
}
