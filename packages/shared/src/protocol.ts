import * as z from 'zod';
import type { Entitlement } from './entitlement';
import type { Recap } from './recap';
import type { SocialProvider } from './schemas/account';
import { idSchema, instantSchema } from './schemas/fields';
import type { FieldsOf, RecordKind } from './schemas/records';

/** What a write may carry beside the record's own fields. */
export const writeEnvelopeSchema = z.object({
  createdAt: instantSchema.optional(),
  /** The revision that was edited. It is absent for a new record. */
  baseRevision: z
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .nullish(),
  /** Names one write, so that repeating it after a lost reply changes nothing. */
  writeId: idSchema.optional(),
});

export interface RecordMeta {
  id: string;
  createdAt: string;
  updatedAt: string;
  revision: number;
  deletedAt: string | null;
}

export type LiveRecord<Kind extends RecordKind> = FieldsOf<Kind> & RecordMeta & { purged?: false };

/** What stays of a purged record, for good, so that an offline phone can't bring it back. */
export type Tombstone = RecordMeta & { purged: true };

export type ServerRecord<Kind extends RecordKind = RecordKind> = LiveRecord<Kind> | Tombstone;

export interface ShareLink {
  id: string;
  childId: string;
  token: string;
  url: string;
  scopeFrom: string | null;
  expiresAt: string | null;
  revoked: boolean;
  createdAt: string;
  lastViewedAt: string | null;
}

export interface StoredRecap extends Recap {
  id: string;
  childId: string;
  generatedAt: string;
}

export interface Change {
  kind: RecordKind;
  record: ServerRecord;
}

export interface ChangesPage {
  changes: Change[];
  cursor: string;
  hasMore: boolean;
  /** The cursor was from before a restored backup, so this page starts again from nothing. */
  reset: boolean;
  /** If the account came from a backup, when that was made. The server lost what was written later. */
  restoredTo?: string;
}

export interface User {
  id: string;
  authId: string;
  email: string;
  createdAt: string;
  timezone: string;
  reminderOn: boolean;
  reminderTime: string;
  pushToken: string | null;
  entitlement: Entitlement['status'];
  entitlementUntil: string | null;
}

/** Public client ids by platform. A provider that the server lacks is absent. */
export type SignInProviders = Partial<
  Record<SocialProvider, Partial<Record<'ios' | 'android' | 'web', string>>>
>;

export const MEDIA_VARIANTS = ['thumb', 'display', 'original'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export interface ErrorReply {
  error: { code: string; message: string };
  /** With `conflict`: the record as the server has it. */
  current?: ServerRecord;
  /** With `missing_media`: the keys to upload again. */
  missing?: string[];
}
