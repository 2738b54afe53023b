import { createHash } from 'node:crypto';
import {
  codeRequestSchema,
  codeVerificationSchema,
  idSchema,
  MAX_MEDIA_BYTES,
  userPatchSchema,
} from '@planner/shared';
import {
  badJson,
  MAX_JSON_BYTES,
  mediaUrlsRequestSchema,
  notFound,
  parseInput,
  parseLifecycleWrite,
  parseWrite,
  recordAddress,
  Refusal,
  RESTORABLE_KINDS,
  tooLarge,
} from '@planner/shared/backend';
import * as accounts from './accounts';
import { createLink, listLinks, revokeLink } from './links';
import { deleteRecord, listChanges, listRecaps, putRecord, restoreRecord } from './records';
import type { Call, SignedInCall } from './state';

const OK = { ok: true };

function json({ body }: Call): unknown {
  if (body.length > MAX_JSON_BYTES) throw tooLarge('That request is too large');
  try {
    return JSON.parse(Buffer.from(body).toString());
  } catch {
    throw badJson();
  }
}

/** A Response, or the body of a 200 reply. */
export function route(call: Call): unknown {
  const url = new URL(call.request.url);
  const line = `${call.request.method} ${url.pathname}`;
  switch (line) {
    case 'GET /api/v1/health':
      return OK;
    case 'GET /auth/providers':
      return {};
    case 'POST /auth/code':
      accounts.issueCode(call, parseInput(codeRequestSchema, json(call)).email);
      return OK;
    case 'POST /auth/verify':
      return accounts.signIn(call, parseInput(codeVerificationSchema, json(call)));
    case 'POST /auth/social':
      throw new Refusal(400, 'provider_not_offered', 'This server doesn’t offer that sign-in');
  }
  if (line.startsWith('GET /media/')) {
    const bytes = call.state.media.get(url.pathname.slice('/media/'.length));
    if (!bytes) throw notFound();
    return new Response(bytes);
  }
  return signedInRoute(accounts.authenticate(call), line, url.searchParams);
}

function signedInRoute(call: SignedInCall, line: string, query: URLSearchParams): unknown {
  switch (line) {
    case 'POST /auth/sign-out':
      call.state.sessions.delete(accounts.tokenOf(call));
      return OK;
    case 'GET /api/v1/me':
      return accounts.currentUser(call);
    case 'PATCH /api/v1/me':
      Object.assign(call.user, parseInput(userPatchSchema, json(call)));
      return accounts.currentUser(call);
    case 'POST /api/v1/trial':
      accounts.startTrial(call);
      return accounts.currentUser(call);
    case 'DELETE /api/v1/account':
      accounts.deleteAccount(call);
      return OK;
    case 'GET /api/v1/changes':
      return listChanges(call, query.get('after'));
    case 'GET /api/v1/recaps':
      return { recaps: listRecaps(call, parseInput(idSchema, query.get('childId'))) };
    case 'GET /api/v1/share-links':
      return { links: listLinks(call) };
    case 'POST /api/v1/share-links':
      return createLink(call, json(call));
    case 'POST /media':
      return { key: saveMedia(call) };
    case 'POST /api/v1/media-urls':
      return { urls: mediaUrls(call) };
  }
  const [, method, kind, id = '', action = ''] =
    /^(\w+) \/api\/v1\/([^/]+)\/([^/]+)(\/restore)?$/.exec(line) ?? [];
  switch (method + action) {
    case 'PUT':
      return putRecord(call, parseWrite(recordAddress({ kind, id }), json(call)));
    case 'DELETE':
      if (kind === 'share-links') return revokeLink(call, id);
      return deleteRecord(call, parseLifecycleWrite(recordAddress({ kind, id }), query));
    case 'POST/restore':
      return restoreRecord(
        call,
        parseLifecycleWrite(recordAddress({ kind, id }, RESTORABLE_KINDS), query),
      );
  }
  throw notFound();
}

function saveMedia({ state, user, body }: SignedInCall): string {
  if (body.length === 0) throw new Refusal(415, 'unsupported_media', 'That file is empty');
  if (body.length > MAX_MEDIA_BYTES) throw tooLarge('That file is too large');
  const key = createHash('sha256').update(body).digest('hex');
  state.media.set(`${user.id}/${key}`, body);
  return key;
}

function mediaUrls(call: SignedInCall): Record<string, string> {
  const { keys, variant } = parseInput(mediaUrlsRequestSchema, json(call));
  const held = keys.filter((key) => call.state.media.has(`${call.user.id}/${key}`));
  return Object.fromEntries(held.map((key) => [key, `/media/${call.user.id}/${key}?${variant}`]));
}
