import { randomUUID } from 'node:crypto';
import type { InputOf } from '@planner/shared';
import { openDatabase } from '@/data/database';
import { createRecord } from '@/data/records';
import { emptyDisk } from '@/data/test/disk';

/** A phone's database with two children, whose ids are "ava" and "ben". */
export async function openJournal() {
  const { sqlite } = await emptyDisk();
  const database = await openDatabase(sqlite, randomUUID);
  for (const name of ['ava', 'ben'])
    await createRecord(database, 'children', { name, birthDate: '2025-01-01' }, name);
  const usual = { childId: 'ava', type: 'text', text: 'Words', takenOn: '2026-03-04' } as const;
  const add = (memory: Partial<InputOf<'memories'>>) =>
    createRecord(database, 'memories', { ...usual, ...memory });
  return { database, sqlite, add };
}
