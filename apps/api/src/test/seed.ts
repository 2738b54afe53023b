import { randomUUID } from 'node:crypto';
import { records, type Db } from '@planner/db';
import { memorySchema } from '@planner/shared';

/** Puts memories straight into the database, for when there are too many to send one by one. */
export async function seedMemories(
  db: Db,
  userId: string,
  count: number,
  make: (place: number) => object,
) {
  const updatedAt = new Date().toISOString();
  const rows = Array.from({ length: count }, (_, place) => ({
    kind: 'memories' as const,
    id: randomUUID(),
    userId,
    revision: 1,
    updatedAt,
    fields: memorySchema.parse(make(place)),
  }));
  while (rows.length > 0) await db.insert(records).values(rows.splice(0, 1000));
}
