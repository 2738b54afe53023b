import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { incomingFolder } from '../lib/media/upload';
import { OperatorError, rootCause } from '../lib/operator-error';

export async function prepareDataFolder(dataDir: string): Promise<void> {
  try {
    await mkdir(incomingFolder(dataDir), { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new OperatorError(`DATA_DIR can’t be used (${rootCause(error).message}).`);
  }
}

/** The folder's secret, made on first use. Copies that start together all get the same one. */
export async function folderSecret(dataDir: string): Promise<string> {
  const path = join(dataDir, 'secret');
  if (!existsSync(path)) {
    const draft = await draftSecret(dataDir, randomBytes(32).toString('base64url'));
    await link(draft, path).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(draft);
  }
  return (await readFile(path, 'utf8')).trim();
}

export async function replaceFolderSecret(dataDir: string, secret: string): Promise<void> {
  await rename(await draftSecret(dataDir, secret), join(dataDir, 'secret'));
}

async function draftSecret(dataDir: string, secret: string): Promise<string> {
  const draft = join(incomingFolder(dataDir), randomUUID());
  await writeFile(draft, `${secret}\n`, { mode: 0o600, flush: true });
  return draft;
}

/** Clears what a killed server left half-received. Newer uploads may be another copy's. */
export async function clearStaleUploads(dataDir: string, now: Date): Promise<void> {
  const folder = incomingFolder(dataDir);
  for (const name of await readdir(folder)) {
    const [info] = await Promise.allSettled([stat(join(folder, name))]);
    if (info.status === 'fulfilled' && now.getTime() - info.value.mtimeMs > 3_600_000) {
      await rm(join(folder, name), { recursive: true, force: true });
    }
  }
}
