import initSqlJs, { type Statement } from 'sql.js';
import type { MediaFolder } from '@/device/mediaFolder';
import type { SqliteFile } from '@/device/sqlite';

const engine = initSqlJs();

/** What one account keeps on a phone. It outlives a restart of the app. */
export async function emptyDisk() {
  const database = new (await engine).Database();
  const statements = new Map<string, Statement>();
  const sqlite: SqliteFile = {
    execute: async (source) => void database.run(source),
    async query(source, values) {
      const statement = statements.get(source) ?? database.prepare(source);
      statements.set(source, statement);
      statement.bind(values as never);
      const rows = [];
      while (statement.step()) rows.push(statement.get());
      return rows;
    },
    close: async () => database.close(),
  };

  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  const opened = new Set<{ uri: string }>();
  const folder: MediaFolder = {
    write: async (name, bytes) => void files.set(name, bytes),
    read: async (name) => files.get(name) ?? null,
    async open(name) {
      if (!files.has(name)) return null;
      const file = { uri: name, release: () => void opened.delete(file) };
      opened.add(file);
      return file;
    },
    list: async () => [...files.keys()],
    remove: async (name) => void files.delete(name),
    removeAll: async () => files.clear(),
  };
  return { sqlite, folder, files, opened };
}
export type Disk = Awaited<ReturnType<typeof emptyDisk>>;
