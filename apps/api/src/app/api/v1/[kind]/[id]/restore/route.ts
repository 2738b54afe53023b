import { recordAddress, RESTORABLE_KINDS } from '@planner/shared/backend';
import { authenticate } from '@/lib/auth/sessions';
import { json, route } from '@/lib/http';
import { restoreRecord } from '@/lib/records/lifecycle';

export const POST = route(async (request, path) => {
  const caller = await authenticate(request);
  return json(await restoreRecord(caller, recordAddress(path, RESTORABLE_KINDS)));
});
