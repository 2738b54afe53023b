import { formerAccountSchema } from '@planner/shared/backend';
import { authenticate } from '@/lib/auth/sessions';
import { succeedAccount, wasDeleted } from '@/lib/former-accounts';
import { json, readBody, route } from '@/lib/http';

export const POST = route(async (request) => {
  const caller = await authenticate(request);
  const { id } = await readBody(request, formerAccountSchema);
  const succeeded = await succeedAccount(caller, id);
  return json({ succeeded, deleted: await wasDeleted(caller.db, id) });
});
