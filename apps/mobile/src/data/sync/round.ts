import { readValue, writeValue } from '../keyValues';
import type { Database } from '../database';
import type { SyncContext } from './context';
import { pull } from './pull';
import { push } from './push';

const CAUGHT_UP = 'sync.caughtUp';

/** Restoring a backup ends every sign-in, so a new sign-in must look at the server before it writes. */
export const noteNewSignIn = (database: Database) =>
  database.write(({ sql }) => writeValue(sql, CAUGHT_UP, false));

/** One exchange with the server. It resolves with the time at which a write wants its next try. */
export async function syncOnce(context: SyncContext): Promise<number | null> {
  const { database } = context;
  if (!(await database.read((sql) => readValue<boolean>(sql, CAUGHT_UP)))) {
    await pull(context);
    await database.write(({ sql }) => writeValue(sql, CAUGHT_UP, true));
  }
  const retryAt = await push(context);
  if (retryAt === null) await pull(context);
  return retryAt;
}
