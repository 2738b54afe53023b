import { randomBytes, randomUUID } from 'node:crypto';
import { shareLinks, type Db } from '@planner/db';
import type { ShareLink, shareLinkRequestSchema } from '@planner/shared';
import { invalid, isId, normalInstant, notFound, owned } from '@planner/shared/backend';
import { and, desc, eq } from 'drizzle-orm';
import type * as z from 'zod';
import { withAccountLock, type Account } from '../account-lock';
import { ownRecord } from '../records/lifecycle';
import { services } from '../services';

const MAX_UNREVOKED_LINKS = 200;
const MAX_LISTED_LINKS = 500;

function toShareLink({ userId, ...link }: typeof shareLinks.$inferSelect): ShareLink {
  return { ...link, url: `${services().publicUrl}/s/${link.token}` };
}

const findLink = async (db: Db, id: string) =>
  (await db.select().from(shareLinks).where(eq(shareLinks.id, id)))[0];

export function createLink(
  { db, userId }: Account,
  request: z.output<typeof shareLinkRequestSchema>,
) {
  const { id = randomUUID(), childId, scopeFrom } = request;
  const expiresAt = request.expiresAt && normalInstant(request.expiresAt);
  return withAccountLock({ db, userId }, async (tx) => {
    const existing = await findLink(tx, id);
    if (existing) return toShareLink(owned(existing, userId));
    const child = await ownRecord({ db: tx, userId }, { kind: 'children', id: childId });
    if (child.deletedAt) throw notFound();
    const unrevoked = and(eq(shareLinks.userId, userId), eq(shareLinks.revoked, false));
    if ((await tx.$count(shareLinks, unrevoked)) >= MAX_UNREVOKED_LINKS) {
      throw invalid(`An account can have up to ${MAX_UNREVOKED_LINKS} links. Revoke one first.`);
    }
    const token = randomBytes(24).toString('base64url');
    const [link] = await tx
      .insert(shareLinks)
      .values({ id, userId, childId, token, scopeFrom, expiresAt })
      .onConflictDoNothing()
      .returning();
    return toShareLink(owned(link, userId));
  });
}

/** Newest first, with revoked links last, so that the cap can never hide one that still works. */
export async function listLinks({ db, userId }: Account): Promise<ShareLink[]> {
  const links = await db
    .select()
    .from(shareLinks)
    .where(eq(shareLinks.userId, userId))
    .orderBy(shareLinks.revoked, desc(shareLinks.createdAt))
    .limit(MAX_LISTED_LINKS);
  return links.map(toShareLink);
}

export async function revokeLink({ db, userId }: Account, id: unknown): Promise<ShareLink> {
  if (!isId(id)) throw notFound();
  const link = owned(await findLink(db, id), userId);
  await db.update(shareLinks).set({ revoked: true }).where(eq(shareLinks.id, id));
  return toShareLink({ ...link, revoked: true });
}
