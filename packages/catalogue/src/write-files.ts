import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { CatalogueError } from './finding';

/** `null` stands for a file that doesn't exist. */
export interface FileEdit {
  file: string;
  before: string | null;
  after: string | null;
}

/** Exists only while files are being changed. It is both the lock and the way back. */
export const JOURNAL_FILE = '.import-in-progress.json';

const textAt = (path: string) => (existsSync(path) ? readFileSync(path, 'utf8') : null);

function put(path: string, text: string | null) {
  if (textAt(path) === text) return;
  if (text === null) return rmSync(path);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text, { flush: true });
}

export function refuseIfHalfWritten(folder: string) {
  if (!existsSync(join(folder, JOURNAL_FILE))) return;
  throw new CatalogueError(
    'An import is running, or was cut short. If none is running, undo it with "pnpm catalogue recover".',
  );
}

/** Puts back every file of an unfinished write, and says whether there was one. */
export function undoHalfWritten(folder: string): boolean {
  const journal = textAt(join(folder, JOURNAL_FILE));
  if (journal === null) return false;
  for (const { file, before } of JSON.parse(journal) as FileEdit[]) put(join(folder, file), before);
  rmSync(join(folder, JOURNAL_FILE));
  return true;
}

function startJournal(folder: string, edits: readonly FileEdit[]) {
  refuseIfHalfWritten(folder);
  const journal = join(folder, JOURNAL_FILE);
  const draft = `${journal}.${process.pid}`;
  try {
    writeFileSync(draft, JSON.stringify(edits), { flush: true });
    // A link appears whole, and fails if another import got there first.
    linkSync(draft, journal);
  } finally {
    rmSync(draft, { force: true });
  }
}

/** Makes every edit, or none. */
export function writeFiles(folder: string, edits: readonly FileEdit[]) {
  startJournal(folder, edits);
  const changed = edits.find(({ file, before }) => textAt(join(folder, file)) !== before);
  if (changed) {
    rmSync(join(folder, JOURNAL_FILE));
    throw new CatalogueError(
      `${changed.file} changed during the import. Nothing was written: run it again.`,
    );
  }
  try {
    for (const { file, after } of edits) put(join(folder, file), after);
  } catch (error) {
    undoHalfWritten(folder);
    throw error;
  }
  rmSync(join(folder, JOURNAL_FILE));
}
