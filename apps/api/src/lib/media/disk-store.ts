import { copyFile, mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import type { MediaStore } from './store';

async function syncToDisk(path: string, kind: 'file' | 'folder'): Promise<void> {
  // Windows can't sync a folder.
  if (kind === 'folder' && process.platform === 'win32') return;
  const handle = await open(path, kind === 'file' ? 'r+' : 'r');
  await handle.sync().finally(() => handle.close());
}

export async function openDiskStore(root: string): Promise<MediaStore> {
  await mkdir(root, { recursive: true });
  return {
    async put(name, localPath) {
      const path = join(root, name);
      const madeFolder = await mkdir(dirname(path), { recursive: true });
      await copyFile(localPath, path);
      await syncToDisk(path, 'file');
      await syncToDisk(dirname(path), 'folder');
      if (madeFolder) await syncToDisk(root, 'folder');
    },
    async read(name, range) {
      try {
        return (await open(join(root, name))).createReadStream(range);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
    async remove(names) {
      await Promise.all(names.map((name) => rm(join(root, name), { force: true })));
    },
    async *list() {
      for (const entry of await readdir(root, { recursive: true, withFileTypes: true })) {
        if (!entry.isFile()) continue;
        yield relative(root, join(entry.parentPath, entry.name)).replaceAll('\\', '/');
      }
    },
  };
}
