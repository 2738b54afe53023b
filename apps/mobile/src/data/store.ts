import type { InputOf, RecordKind } from '@planner/shared';
import { mirrorSettled } from './mirror';
import { retryMemory } from './outbox';
import { createRecord, deleteRecord, editRecord, restoreRecord } from './records';
import type { Stored } from './rows';
import { currentSession } from './session';

async function shown<Result>(write: Promise<Result>): Promise<Result> {
  const result = await write;
  await mirrorSettled();
  return result;
}

/** The signed-in account's records. Each write resolves once it is saved, queued and in the mirror. */
export const store = {
  create: <Kind extends RecordKind>(kind: Kind, input: InputOf<Kind>, id?: string) =>
    shown(createRecord(currentSession().database, kind, input, id)),
  edit: <Kind extends RecordKind>(
    kind: Kind,
    record: Stored<Kind>,
    changes: Partial<InputOf<Kind>>,
  ) => shown(editRecord(currentSession().database, kind, record, changes)),
  delete: (kind: RecordKind, id: string) =>
    shown(deleteRecord(currentSession().database, kind, id)),
  restore: (kind: 'children' | 'memories', id: string) =>
    shown(restoreRecord(currentSession().database, kind, id)),
  retry: (memoryId: string) => retryMemory(currentSession().database, memoryId),
};
