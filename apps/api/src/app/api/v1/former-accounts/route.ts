import { formerAccountSchema } from '@planner/shared/backend';
import { authenticate } from '@/lib/auth/sessions';
import { succeedAccount } from '@/lib/former-accounts';
import { json, readBody, route } from '@/lib/http';

export const POST = route(async (request) => {
  const caller = await authenticate(request);
  const { id } = await readBody(request, formerAccountSchema);
  return json({ succeeded: await succeedAccount(caller, id) });
});
