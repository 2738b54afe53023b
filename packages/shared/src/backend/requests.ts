import * as z from 'zod';
import { MEDIA_VARIANTS } from '../protocol';
import { idSchema, mediaKeySchema } from '../schemas/fields';
import { RECORD_KINDS, type RecordKind } from '../schemas/records';
import { invalid, notFound } from './refusal';

export const MAX_JSON_BYTES = 256 * 1024;

export const mediaUrlsRequestSchema = z.object({
  keys: z.array(mediaKeySchema).max(100, 'Ask for up to 100 files at a time'),
  variant: z.enum(MEDIA_VARIANTS),
});

export const formerAccountSchema = z.object({ id: z.uuid().toLowerCase() });

export interface RecordAddress {
  kind: RecordKind;
  id: string;
}

export const isId = (text: unknown): text is string => idSchema.safeParse(text).success;

export function recordAddress(
  path: { kind?: string; id?: string },
  kinds: readonly RecordKind[] = RECORD_KINDS,
): RecordAddress {
  const kind = kinds.find((known) => known === path.kind);
  if (!kind || !isId(path.id)) throw notFound();
  return { kind, id: path.id };
}

export const RESTORABLE_KINDS: readonly RecordKind[] = ['memories', 'children'];

/** One spelling for an instant, within the years that a phone's clock can plausibly show. */
export function normalInstant(instant: string): string {
  const date = new Date(instant);
  const year = date.getUTCFullYear();
  if (!(year >= 1969 && year < 3000)) throw invalid(`${instant} is not a believable time`);
  return date.toISOString();
}
