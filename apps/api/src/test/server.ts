import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jobs } from '@planner/db';
import { afterAll } from 'vitest';
import { runDailyJobIfDue } from '../lib/daily-job';
import { readSettings } from '../lib/settings';
import { startServer } from '../server/start';
import { makePhoto } from './files';

export const daysAhead = (days: number) => new Date(Date.now() + days * 86_400_000);

export const tempFolder = () => mkdtemp(join(tmpdir(), 'planner-test-'));
export const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true });

/** The real server on an embedded database, in this process. It runs the routes as last built. */
export async function serverForThisFile(env: Record<string, string> = {}) {
  const folder = await tempFolder();
  const folders = { DATA_DIR: join(folder, 'data'), WEB_DIR: join(folder, 'web') };
  const server = await startServer(readSettings({ PORT: '0', ...env }, folders));
  const { services } = server;
  afterAll(async () => {
    await server.stop();
    await removeFolder(folder);
  });

  const codes = new Map<string, string>();
  if (!env.SMTP_URL) services.sendCode = async (email, code) => void codes.set(email, code);

  async function runJobAt(now: Date): Promise<void> {
    do await services.db.delete(jobs);
    while (!(await runDailyJobIfDue(services, now)));
  }

  return {
    ...services,
    url: server.url,
    codeFor: (email: string) => codes.get(email.trim().toLowerCase()),
    photo: makePhoto,
    runJobAt,
    purge: () => runJobAt(daysAhead(31)),
    async storedFiles(): Promise<string[]> {
      const names = [];
      for await (const name of services.store.list()) names.push(name);
      return names.sort();
    },
  };
}
