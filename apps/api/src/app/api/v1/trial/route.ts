import { readUser, startTrial } from '@/lib/account';
import { authenticate } from '@/lib/auth/sessions';
import { json, route } from '@/lib/http';

export const POST = route(async (request) => {
  const caller = await authenticate(request);
  await startTrial(caller);
  return json(await readUser(caller));
});
