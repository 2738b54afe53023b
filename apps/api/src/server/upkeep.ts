import { runDailyJobIfDue } from '../lib/daily-job';
import { rootCause } from '../lib/operator-error';
import { clearStaleUploads } from './data-folder';
import type { OpenStorage } from './storage';

const CHECK_EVERY_MS = 10 * 60_000;

/** Checks at once, which catches up after downtime, and then regularly. Answers how to stop. */
export function startUpkeep(storage: OpenStorage): () => Promise<void> {
  const stopping = new AbortController();
  async function check(): Promise<void> {
    try {
      await clearStaleUploads(storage.settings.dataDir, new Date());
      if (await runDailyJobIfDue(storage, new Date(), stopping.signal)) await storage.tidy();
    } catch (error) {
      console.error(`The daily job failed and will be tried again: ${rootCause(error).message}`);
    }
  }
  let running = check();
  const timer = setInterval(() => (running = running.then(check)), CHECK_EVERY_MS);
  return () => {
    clearInterval(timer);
    stopping.abort();
    return running;
  };
}
