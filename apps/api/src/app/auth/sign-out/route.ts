import { authenticate, signOut } from '@/lib/auth/sessions';
import { ok, route } from '@/lib/http';

export const POST = route(async (request) => {
  await signOut(await authenticate(request));
  return ok();
});
