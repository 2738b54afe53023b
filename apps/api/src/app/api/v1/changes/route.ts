import { authenticate } from '@/lib/auth/sessions';
import { json, queryOf, route } from '@/lib/http';
import { listChanges } from '@/lib/records/changes';

export const GET = route(async (request) => {
  const caller = await authenticate(request);
  return json(await listChanges(caller, queryOf(request).get('after')));
});
