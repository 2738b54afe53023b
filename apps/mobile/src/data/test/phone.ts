import { randomUUID } from 'node:crypto';
import type { FakeApi } from '@planner/fake-api';
import initSqlJs from 'sql.js';
import type { SqliteFile } from '@/device/sqlite';
import { createApi } from '../api';
import { openDatabase } from '../database';
import { listUnsent } from '../outbox';
import { listRecords } from '../records';
import { syncOnce } from '../sync/round';

const EMAIL = 'carer@example.com';

async function sqliteInMemory(): Promise<SqliteFile> {
  const sqlite = new (await initSqlJs()).Database();
  return {
    execute: async (statements) => void sqlite.exec(statements),
    query: async (statement, values) => sqlite.exec(statement, values)[0]?.values ?? [],
    close: async () => sqlite.close(),
  };
}

/** The app's own store and sync, signed in to the one account that every test phone shares. */
export async function openPhone(server: FakeApi, baseURL: string) {
  async function signIn() {
    const visitor = createApi({ baseURL, proxy: false });
    await visitor.requestCode(EMAIL);
    const { token } = await visitor.verifyCode(EMAIL, server.codeFor(EMAIL) ?? '');
    return createApi({ baseURL, proxy: false, token });
  }
  const database = await openDatabase(await sqliteInMemory(), randomUUID);
  const memories = () => database.read((sql) => listRecords(sql, 'memories'));
  let api = await signIn();

  return {
    database,
    memories,
    texts: async () => (await memories()).map(({ text }) => text).sort(),
    unsent: () => database.read(listUnsent),
    async signInAgain() {
      api = await signIn();
    },
    sync: (now = 0) =>
      syncOnce({
        database,
        api,
        media: { read: async () => null },
        now: () => now,
        onSending() {},
      }),
  };
}
export type Phone = Awaited<ReturnType<typeof openPhone>>;
