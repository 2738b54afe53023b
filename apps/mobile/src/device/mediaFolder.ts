import { Directory, File, Paths } from 'expo-file-system';

/** One account's photos and voice notes, by file name alone: the folder moves when iOS updates an app. */
export interface MediaFolder {
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  read(name: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Something that an image or a player can load, until `release` is called. */
  open(name: string): Promise<{ uri: string; release(): void } | null>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}

export function mediaFolderOf(storeId: string): MediaFolder {
  const folder = new Directory(Paths.document, 'media', storeId);
  const existing = (name: string) => [new File(folder, name)].find((file) => file.exists);
  return {
    async write(name, bytes) {
      folder.create({ intermediates: true, idempotent: true });
      // Written aside first, so that a kill can't leave half a photo under its real name.
      const partial = new File(folder, `${name}.partial`);
      partial.write(bytes);
      await partial.move(new File(folder, name), { overwrite: true });
    },
    read: async (name) => (await existing(name)?.bytes()) ?? null,
    async open(name) {
      const file = existing(name);
      return file ? { uri: file.uri, release: () => undefined } : null;
    },
    list: async () => (folder.exists ? folder.list().map((entry) => entry.name) : []),
    remove: async (name) => existing(name)?.delete(),
    removeAll: async () => (folder.exists ? folder.delete() : undefined),
  };
}
