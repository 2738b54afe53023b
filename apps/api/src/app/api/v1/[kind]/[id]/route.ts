import { parseLifecycleWrite, parseWrite, recordAddress } from '@planner/shared/backend';
import { authenticate } from '@/lib/auth/sessions';
import { json, queryOf, readJson, route } from '@/lib/http';
import { deleteRecord } from '@/lib/records/lifecycle';
import { putRecord } from '@/lib/records/put';

export const PUT = route(async (request, path) => {
  const caller = await authenticate(request);
  const write = parseWrite(recordAddress(path), await readJson(request));
  return json(await putRecord(caller, write));
});

export const DELETE = route(async (request, path) => {
  const caller = await authenticate(request);
  const write = parseLifecycleWrite(recordAddress(path), queryOf(request));
  return json(await deleteRecord(caller, write));
});
