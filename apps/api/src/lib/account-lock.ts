import { users, type Db } from '@planner/db';
import { signedOut } from '@planner/shared/backend';
import { eq, sql } from 'drizzle-orm';

export interface Account {
  db: Db;
  userId: string;
}

/**
 * Runs `change` in a transaction that has the account to itself, on every copy of the server.
 * That is why its changes commit in sequence order, and a cursor can never step over one.
 */
export function withAccountLock<Result>(
  { db, userId }: Account,
  change: (tx: Db, user: typeof users.$inferSelect) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .update(users)
      .set({ version: sql`${users.version} + 1` })
      .where(eq(users.id, userId))
      .returning();
    if (!user) throw signedOut();
    return change(tx, user);
  });
}
