import { idSchema } from '@planner/shared';
import { parseInput } from '@planner/shared/backend';
import { authenticate } from '@/lib/auth/sessions';
import { json, queryOf, route } from '@/lib/http';
import { listRecaps } from '@/lib/recaps';

export const GET = route(async (request) => {
  const caller = await authenticate(request);
  const childId = parseInput(idSchema, queryOf(request).get('childId') ?? '');
  return json({ recaps: await listRecaps(caller, childId) });
});
