import { randomUUID } from 'node:crypto';
import type { ShareLink, User } from '@planner/shared';
import type { StoredRecord } from '@planner/shared/backend';

export interface State {
  epoch: string;
  restoredTo: string | null;
  sequence: number;
  /** By email. */
  codes: Map<string, string>;
  /** User ids by token. */
  sessions: Map<string, string>;
  users: Map<string, User>;
  /** By `KIND/ID`. */
  records: Map<string, StoredRecord & { sequence: number }>;
  /** By `USER/KEY`. */
  media: Map<string, Uint8Array<ArrayBuffer>>;
  links: Map<string, ShareLink & { userId: string }>;
}

export const emptyState = (): State => ({
  epoch: randomUUID(),
  restoredTo: null,
  sequence: 0,
  codes: new Map(),
  sessions: new Map(),
  users: new Map(),
  records: new Map(),
  media: new Map(),
  links: new Map(),
});

export interface Call {
  state: State;
  request: Request;
  body: Uint8Array<ArrayBuffer>;
  now: Date;
}

export interface SignedInCall extends Call {
  user: User;
}
