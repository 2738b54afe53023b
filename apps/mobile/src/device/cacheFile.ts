import type { File } from 'expo-file-system';

/** Reads a file that the picker or recorder left in the cache, where no copy should linger. */
export async function takeFromCache(file: File): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
