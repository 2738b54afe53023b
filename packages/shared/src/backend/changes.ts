import type { ChangesPage, RecordMeta } from '../protocol';
import { invalid } from './refusal';
import { toServerRecord, type StoredRecord } from './stored';

export const CHANGES_PER_PAGE = 500;

export interface Position {
  epoch: string;
  after: number;
  reset: boolean;
}

/** A cursor is `EPOCH.SEQUENCE`. Restoring a backup changes the epoch. */
export function readCursor(cursor: string | null, epoch: string): Position {
  if (!cursor) return { epoch, after: 0, reset: false };
  const [, itsEpoch, sequence] = /^([\w-]{1,64})\.(\d{1,15})$/.exec(cursor) ?? [];
  if (!itsEpoch) throw invalid('That is not a cursor from this server');
  const reset = itsEpoch !== epoch;
  return { epoch, after: reset ? 0 : Number(sequence), reset };
}

export type ChangedRow = RecordMeta & Pick<StoredRecord, 'kind' | 'fields'> & { sequence: number };

/** `rows` are in sequence order, and run past the page when there are more. */
export function changesPage(
  rows: readonly ChangedRow[],
  from: Position,
  restoredTo: string | null,
): ChangesPage {
  const page = rows.slice(0, CHANGES_PER_PAGE);
  return {
    changes: page.map((row) => ({ kind: row.kind, record: toServerRecord(row) })),
    cursor: `${from.epoch}.${page.at(-1)?.sequence ?? from.after}`,
    hasMore: rows.length > page.length,
    reset: from.reset,
    ...(restoredTo && { restoredTo }),
  };
}
