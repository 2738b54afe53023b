import { codeVerificationSchema } from '@planner/shared';
import { signInWithCode } from '@/lib/auth/email-code';
import { limitSignInsByAddress } from '@/lib/auth/sessions';
import { json, readBody, route } from '@/lib/http';
import { services } from '@/lib/services';

export const POST = route(async (request) => {
  await limitSignInsByAddress(request);
  const { email, code } = await readBody(request, codeVerificationSchema);
  return json(await signInWithCode(services(), email, code));
});
