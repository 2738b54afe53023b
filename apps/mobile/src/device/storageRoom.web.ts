import { randomUUID } from 'expo-crypto';

const POOL_FOLDER = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;
const SPARE_FILES = 16;

let prepared: Promise<void> | undefined;

/**
 * expo-sqlite keeps databases in a pool of six files that it never enlarges, so a sixth account
 * could not be opened. It takes any empty file that is in the folder when it starts as one more.
 */
async function topUpPool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  let spare = 0;
  for await (const entry of pool.values()) {
    if (entry.kind === 'file' && (await entry.getFile()).size <= POOL_HEADER_BYTES) spare += 1;
  }
  for (; spare < SPARE_FILES; spare += 1) await pool.getFileHandle(randomUUID(), { create: true });
}

export function makeStorageRoom(): Promise<void> {
  // Otherwise a browser that is short of space may evict unsent memories. Firefox asks the carer,
  // so the answer is not waited for.
  navigator.storage.persist().catch(console.warn);
  return (prepared ??= topUpPool().catch(console.warn));
}
