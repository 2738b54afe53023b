import { randomBytes, randomUUID } from 'node:crypto';
import { shareLinkRequestSchema, type ShareLink } from '@planner/shared';
import { normalInstant, notFound, owned, parseInput } from '@planner/shared/backend';
import { findRecord } from './records';
import type { SignedInCall } from './state';

function withoutOwner(link: ShareLink & { userId: string }): ShareLink {
  const { userId, ...shown } = link;
  return shown;
}

export function createLink({ state, user, request, now }: SignedInCall, body: unknown): ShareLink {
  const { id = randomUUID(), expiresAt, ...scope } = parseInput(shareLinkRequestSchema, body);
  const existing = state.links.get(id);
  if (existing) return withoutOwner(owned(existing, user.id));
  if (owned(findRecord(state, 'children', scope.childId), user.id).deletedAt) throw notFound();
  const token = randomBytes(24).toString('base64url');
  const link = {
    id,
    ...scope,
    token,
    url: new URL(`/s/${token}`, request.url).href,
    expiresAt: expiresAt && normalInstant(expiresAt),
    revoked: false,
    createdAt: now.toISOString(),
    lastViewedAt: null,
  };
  state.links.set(id, { ...link, userId: user.id });
  return link;
}

export function listLinks({ state, user }: SignedInCall): ShareLink[] {
  const links = [...state.links.values()].filter((link) => link.userId === user.id);
  return links.reverse().map(withoutOwner);
}

export function revokeLink({ state, user }: SignedInCall, id: string): ShareLink {
  const link = owned(state.links.get(id), user.id);
  link.revoked = true;
  return withoutOwner(link);
}
