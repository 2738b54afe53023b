import { MAX_MEDIA_BYTES, type MediaVariant } from '@planner/shared';
import type { MediaFolder } from '@/device/mediaFolder';
import { keyOfFile, mediaFileName } from '../mediaNames';
import { createDownloader, type DownloadApi } from './downloads';

export type MediaType = 'photo' | 'voice';
type Bytes = Uint8Array<ArrayBuffer>;

// How long a smaller copy is waited for when a larger one is already here.
const PATIENCE_MS = 2500;
const STAND_INS = {
  thumb: ['display', 'original'],
  display: ['original', 'thumb'],
  original: [],
} as const;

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
  const keptThisRun = new Set<string>();
  let removing: Promise<unknown> = Promise.resolve();

  function download(key: string, type: MediaType, variant: MediaVariant): Promise<Bytes> {
    const name = mediaFileName(key, type, variant);
    const arrival =
      arriving.get(name) ??
      downloaders[type === 'voice' ? 'original' : variant](key)
        .then((bytes) => folder.write(name, bytes).then(() => bytes))
        .finally(() => arriving.delete(name));
    arriving.set(name, arrival);
    return arrival;
  }

  async function openFirst(key: string, type: MediaType, variants: readonly MediaVariant[]) {
    for (const variant of variants) {
      const file = await folder.open(mediaFileName(key, type, variant));
      if (file) return file;
    }
    return null;
  }

  return {
    async keep(bytes: Bytes, type: MediaType): Promise<string> {
      const thing = type === 'photo' ? 'photo' : 'recording';
      if (bytes.length === 0) throw new Error(`That ${thing} is empty.`);
      if (bytes.length > MAX_MEDIA_BYTES) {
        throw new Error(`A ${thing} can be up to ${MAX_MEDIA_BYTES / 2 ** 20} MB.`);
      }
      const digest = new Uint8Array(await sha256(bytes));
      const key = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
      keptThisRun.add(key);
      await removing;
      await folder.write(mediaFileName(key, type), bytes);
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

    /** `isStandIn` marks another size of the photo, shown because this one can't be had yet. */
    async open(key: string, type: MediaType, variant: MediaVariant) {
      const here = await openFirst(key, type, [variant]);
      if (here) return { ...here, isStandIn: false };
      const standIn = await openFirst(key, type, STAND_INS[variant]);
      const arrival = download(key, type, variant);
      await (standIn ? Promise.race([Promise.allSettled([arrival]), pause()]) : arrival);
      const arrived = await openFirst(key, type, [variant]);
      if (arrived) standIn?.release();
      const file = arrived ?? standIn;
      if (!file) throw new Error('This file could not be saved on this device.');
      return { ...file, isStandIn: !arrived };
    },

    async removeAllBut(namedKeys: ReadonlySet<string>): Promise<void> {
      for (const name of await folder.list()) {
        const key = keyOfFile(name);
        if (namedKeys.has(key) || keptThisRun.has(key) || arriving.has(name)) continue;
        const removal = folder.remove(name);
        removing = Promise.allSettled([removal]);
        await removal;
      }
    },
  };
}
export type MediaLibrary = ReturnType<typeof createMediaLibrary>;

const pause = () => new Promise((wake) => setTimeout(wake, PATIENCE_MS));
