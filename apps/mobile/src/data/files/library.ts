import { createTurns, MAX_MEDIA_BYTES, type MediaVariant } from '@planner/shared';
import type { MediaFolder } from '@/device/mediaFolder';
import { keyOfFile, mediaFileName } from '../mediaNames';
import { createDownloader, type DownloadApi } from './downloads';

export type MediaType = 'photo' | 'voice';
type Bytes = Uint8Array<ArrayBuffer>;

interface LibraryParts {
  folder: MediaFolder;
  api: DownloadApi;
  sha256(bytes: Bytes): Promise<ArrayBuffer>;
}

/** One account's photos and voice notes: those on this device, and the server's on demand. */
export function createMediaLibrary({ folder, api, sha256 }: LibraryParts) {
  const downloaders = {
    thumb: createDownloader(api, 'thumb'),
    display: createDownloader(api, 'display'),
    original: createDownloader(api, 'original'),
  };
  const arriving = new Map<string, Promise<Bytes>>();
  // A file that was just picked is named by no draft or memory for a moment.
  const spared = new Set<string>();
  let closed = false;

  // Changes to the folder take turns, so that no removal can overtake a write of the same file.
  const takeTurn = createTurns();
  const inTurn = (change: () => Promise<void>) =>
    takeTurn(() => {
      if (closed) throw new Error('You are signed out.');
      return change();
    });

  function download(key: string, type: MediaType, variant: MediaVariant): Promise<Bytes> {
    const name = mediaFileName(key, type, variant);
    const arrival =
      arriving.get(name) ??
      downloaders[type === 'voice' ? 'original' : variant](key)
        .then((bytes) => inTurn(() => folder.write(name, bytes)).then(() => bytes))
        .finally(() => arriving.delete(name));
    arriving.set(name, arrival);
    return arrival;
  }

  return {
    download,

    async keep(bytes: Bytes, type: MediaType): Promise<string> {
      const thing = type === 'photo' ? 'photo' : 'recording';
      if (bytes.length === 0) throw new Error(`That ${thing} is empty.`);
      if (bytes.length > MAX_MEDIA_BYTES) {
        throw new Error(`A ${thing} can be up to ${MAX_MEDIA_BYTES / 2 ** 20} MB.`);
      }
      const digest = new Uint8Array(await sha256(bytes));
      const key = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
      spared.add(key);
      await inTurn(() => folder.write(mediaFileName(key, type), bytes));
      return key;
    },

    /** The size asked for, or the original when that size can't be had. */
    async bytes(key: string, type: MediaType, variant: MediaVariant): Promise<Bytes> {
      const here = await folder.read(mediaFileName(key, type, variant));
      return (
        here ??
        download(key, type, variant).catch(async (error: unknown) => {
          const original = await folder.read(mediaFileName(key, type));
          if (!original) throw error;
          return original;
        })
      );
    },

    /** Null unless the file is on this device. */
    open: (key: string, type: MediaType, variant: MediaVariant) =>
      folder.open(mediaFileName(key, type, variant)),

    /** Keeps these files from the sweep until the app next starts. */
    spare: (keys: readonly string[]) => keys.forEach((key) => spared.add(key)),

    async removeAllBut(listNamedKeys: () => Promise<string[]>): Promise<void> {
      // Files before names, so that one which arrives meanwhile is not judged by older names.
      const names = await folder.list();
      const named = new Set(await listNamedKeys());
      for (const name of names.filter((file) => !named.has(keyOfFile(file)))) {
        await inTurn(async () => (spared.has(keyOfFile(name)) ? undefined : folder.remove(name)));
      }
    },

    /** After this no late download can put a file back in a folder that has been erased. */
    async close(): Promise<void> {
      closed = true;
      await takeTurn(() => undefined);
    },
  };
}
export type MediaLibrary = ReturnType<typeof createMediaLibrary>;
