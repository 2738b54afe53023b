import { authenticate } from '@/lib/auth/sessions';
import { json, route } from '@/lib/http';
import { revokeLink } from '@/lib/share/links';

export const DELETE = route(async (request, { id }) => {
  const caller = await authenticate(request);
  return json(await revokeLink(caller, id));
});
