import { userPatchSchema } from '@planner/shared';
import { readUser, updateUser } from '@/lib/account';
import { authenticate } from '@/lib/auth/sessions';
import { json, readBody, route } from '@/lib/http';

export const GET = route(async (request) => json(await readUser(await authenticate(request))));

export const PATCH = route(async (request) => {
  const caller = await authenticate(request);
  await updateUser(caller, await readBody(request, userPatchSchema));
  return json(await readUser(caller));
});
