import { media } from '@planner/db';
import type { MediaVariant } from '@planner/shared';
import { notFound } from '@planner/shared/backend';
import { and, eq, inArray } from 'drizzle-orm';
import type { Storage } from '../services';
import { isSigned, sign } from '../signing';
import type { MediaAddress } from './serve';

const URL_SECONDS = 15 * 60;

/** Keys that the account doesn't hold are left out. */
export async function signMediaUrls(
  { db, secret }: Storage,
  userId: string,
  { keys, variant }: { keys: string[]; variant: MediaVariant },
): Promise<Record<string, string>> {
  const held = await db
    .select({ key: media.key })
    .from(media)
    .where(and(eq(media.userId, userId), inArray(media.key, keys)));
  const until = Math.floor(Date.now() / 1000) + URL_SECONDS;
  return Object.fromEntries(
    held.map(({ key }) => {
      const grant = [userId, variant, until].join('.');
      return [
        key,
        `/media/${key}?grant=${grant}&signature=${sign(secret, 'media', `${key}.${grant}`)}`,
      ];
    }),
  );
}

export function readSignedUrl(secret: string, key: string, query: URLSearchParams): MediaAddress {
  const grant = query.get('grant') ?? '';
  const [userId = '', variant, until] = grant.split('.');
  const genuine = isSigned(secret, 'media', `${key}.${grant}`, query.get('signature') ?? '');
  if (!genuine || !(Number(until) * 1000 > Date.now())) throw notFound();
  return { userId, key, variant: variant as MediaVariant };
}
