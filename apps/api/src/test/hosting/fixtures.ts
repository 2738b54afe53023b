import { afterAll } from 'vitest';
import { killLeftovers } from '../process';
import { removeFolder, tempFolder } from '../server';
import { startPostgres, startSeaweed } from './services';

export async function folderForThisFile(): Promise<string> {
  const folder = await tempFolder();
  afterAll(async () => {
    killLeftovers();
    await removeFolder(folder);
  });
  return folder;
}

/** Call it after `folderForThisFile`, so that these stop before leftovers are killed. */
export async function hostingForThisFile() {
  const [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
  afterAll(() => Promise.all([postgres.remove(), seaweed.remove()]));
  return { postgres, seaweed, env: { ...postgres.env, ...seaweed.env } };
}
