import { shareLinkRequestSchema } from '@planner/shared';
import { authenticate } from '@/lib/auth/sessions';
import { json, readBody, route } from '@/lib/http';
import { createLink, listLinks } from '@/lib/share/links';

export const GET = route(async (request) =>
  json({ links: await listLinks(await authenticate(request)) }),
);

export const POST = route(async (request) => {
  const caller = await authenticate(request);
  const wanted = await readBody(request, shareLinkRequestSchema);
  return json(await createLink(caller, wanted));
});
