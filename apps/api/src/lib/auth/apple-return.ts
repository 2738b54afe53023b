import { notFound } from '@planner/shared/backend';

const DESTINATIONS = new Map([
  ['app', 'activityplanner://sign-in'],
  ['web', '/sign-in'],
]);

/**
 * Apple shares an email only by posting a form to an https address, which an app can't be. This
 * passes the answer on unchecked, in a fragment so that no log sees it; /auth/social checks it.
 */
export function handBackToApp(target: string | undefined, form: URLSearchParams): Response {
  const destination = DESTINATIONS.get(target ?? '');
  if (!destination) throw notFound();
  const answer = new URLSearchParams(
    [...form].filter(([name]) => ['state', 'id_token', 'error'].includes(name)),
  );
  return new Response(null, {
    status: 303,
    headers: { location: `${destination}#${answer}`, 'cache-control': 'no-store' },
  });
}
