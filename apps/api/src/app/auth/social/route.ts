import { socialSignInSchema } from '@planner/shared';
import { limitSignInsByAddress } from '@/lib/auth/sessions';
import { signInWithProvider } from '@/lib/auth/social';
import { json, readBody, route } from '@/lib/http';
import { services } from '@/lib/services';

export const POST = route(async (request) => {
  await limitSignInsByAddress(request);
  const credentials = await readBody(request, socialSignInSchema);
  return json(await signInWithProvider(services(), credentials));
});
