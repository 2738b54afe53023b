import { jest } from '@jest/globals';
import type { BindParams, Database, SqlJsStatic, Statement } from 'sql.js';

// The build that has no file to fetch.
const engine = jest.requireActual<() => Promise<SqlJsStatic>>('sql.js/dist/sql-wasm-inline.js')();

jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));

export const databases = new Map<string, Database>();

class NativeStatement {
  prepared!: Statement;

  async runAsync(_database: NativeDatabase, values: Record<number, unknown>) {
    this.prepared.bind(Object.values(values) as BindParams);
    return { firstRowValues: this.prepared.step() ? this.prepared.get() : [] };
  }
  async getAllAsync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }
  getColumnNamesAsync = async () => this.prepared.getColumnNames();
  finalizeAsync = async () => this.prepared.free();
}

const openPaths = new Set<string>();

class NativeDatabase {
  private opened: Database | undefined;
  constructor(private path: string) {}

  private get database(): Database {
    if (!this.opened) throw new Error('Access to closed resource');
    return this.opened;
  }
  async initAsync() {
    this.opened = databases.get(this.path) ?? new (await engine).Database();
    databases.set(this.path, this.opened);
    openPaths.add(this.path);
  }
  async execAsync(source: string) {
    this.database.run(source);
  }
  async prepareAsync(statement: NativeStatement, source: string) {
    statement.prepared = this.database.prepare(source);
  }
  async closeAsync() {
    this.opened = undefined;
    openPaths.delete(this.path);
  }
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/SQLite',
  ensureDatabasePathExistsAsync: async () => undefined,
  async deleteDatabaseAsync(path: string) {
    if (openPaths.has(path)) throw new Error(`${path} is open`);
    if (!databases.delete(path)) throw new Error(`${path} was not found`);
  },
};
