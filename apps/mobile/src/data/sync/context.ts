import type { MediaFolder } from '@/device/mediaFolder';
import type { Api } from '../api';
import type { Database } from '../database';

export interface Sending {
  recordId: string;
  /** From 0 to 1, over all of a memory's files. */
  progress: number;
}

export interface SyncContext {
  database: Database;
  api: Api;
  media: Pick<MediaFolder, 'read'>;
  now(): number;
  onSending(sending: Sending | null): void;
}
