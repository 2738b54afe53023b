import { parseLifecycleWrite, recordAddress, RESTORABLE_KINDS } from '@planner/shared/backend';
import { authenticate } from '@/lib/auth/sessions';
import { json, queryOf, route } from '@/lib/http';
import { restoreRecord } from '@/lib/records/lifecycle';

export const POST = route(async (request, path) => {
  const caller = await authenticate(request);
  const write = parseLifecycleWrite(recordAddress(path, RESTORABLE_KINDS), queryOf(request));
  return json(await restoreRecord(caller, write));
});
