import type { Readable } from 'node:stream';
import type { MediaVariant } from '@planner/shared';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface MediaStore {
  /** Copies a local file in, and resolves only once it would survive a power cut. */
  put(name: string, localPath: string): Promise<void>;
  /** Undefined when there is no such file. */
  read(name: string, range?: ByteRange): Promise<Readable | undefined>;
  /** Names that don't exist are ignored. */
  remove(names: string[]): Promise<void>;
  list(): AsyncIterable<string>;
}

export const fileName = (fileId: string, variant: MediaVariant) =>
  `${fileId.slice(0, 2)}/${fileId}.${variant}`;

export const variantsOf = (sizes: Partial<Record<MediaVariant, number>>) =>
  Object.keys(sizes) as MediaVariant[];
