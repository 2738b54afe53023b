import { createTurns, type ShareLink, type ShareLinkRequest } from '@planner/shared';
import { ApiError } from '@/data/apiError';
import { definePreference } from '@/data/preference';
import { currentSession, type Session } from '@/data/session';

/** The server's last answer, so that a link can be copied or revoked with no connection. */
export const knownLinks = definePreference<ShareLink[] | null>('sharing.links', null);
/** Links that the carer has revoked and the server has yet to hear of. They are still active. */
export const unsentRevokes = definePreference<string[]>('sharing.unsentRevokes', []);

const isUnknownToServer = (error: unknown) => error instanceof ApiError && error.status === 404;

const inTurn = createTurns();

/**
 * One call at a time, so that a slow list can't undo a later revoke on screen. An answer that
 * outlives its sign-in is dropped, or it would be saved to whoever signed in next.
 */
function exchange<Answer>(
  call: (session: Session) => Promise<Answer>,
  keep: (answer: Answer) => Promise<unknown>,
): Promise<Answer> {
  const session = currentSession();
  return inTurn(async () => {
    const answer = await call(session);
    if (currentSession() === session) await keep(answer);
    return answer;
  });
}

export const refreshLinks = () => exchange(({ api }) => api.listShareLinks(), knownLinks.set);

const sendRevoke = (id: string) =>
  exchange(
    ({ api }) =>
      // A link that a restored server doesn't know is as dead as a revoked one.
      api.revokeShareLink(id).catch((error) => isUnknownToServer(error) || Promise.reject(error)),
    async () => {
      const links = knownLinks.get() ?? [];
      await knownLinks.set(
        links.map((link) => (link.id === id ? { ...link, revoked: true } : link)),
      );
      await unsentRevokes.set(unsentRevokes.get().filter((other) => other !== id));
    },
  );

export async function sendUnsentRevokes(): Promise<void> {
  for (const id of unsentRevokes.get()) await sendRevoke(id);
}

/** Noted before it is sent, so that a failure or a kill only delays it. */
export async function revokeLink(id: string): Promise<void> {
  await unsentRevokes.set([...new Set([...unsentRevokes.get(), id])]);
  await sendRevoke(id).catch((cause: unknown) => {
    throw new Error('The revoke hasn’t reached the server, so this link is still active.', {
      cause,
    });
  });
}

const sendNewLink = (request: ShareLinkRequest) =>
  exchange(
    ({ api }) => api.createShareLink(request),
    (link) =>
      knownLinks.set([link, ...(knownLinks.get() ?? []).filter(({ id }) => id !== link.id)]),
  );

/** A child who was only just added is sent to the server first. */
export async function createLink(request: ShareLinkRequest): Promise<ShareLink> {
  try {
    return await sendNewLink(request);
  } catch (error) {
    if (!isUnknownToServer(error)) throw error;
  }
  await currentSession().sync.syncNow();
  return sendNewLink(request).catch((cause: unknown) => {
    if (!isUnknownToServer(cause)) throw cause;
    throw new Error('This child isn’t backed up yet. Tap Back up now in Settings, then try again.');
  });
}
