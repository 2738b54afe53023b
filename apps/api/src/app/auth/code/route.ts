import { codeRequestSchema } from '@planner/shared';
import { sendSignInCode } from '@/lib/auth/email-code';
import { limitSignInsByAddress } from '@/lib/auth/sessions';
import { ok, readBody, route } from '@/lib/http';
import { services } from '@/lib/services';

export const POST = route(async (request) => {
  await limitSignInsByAddress(request);
  const { email } = await readBody(request, codeRequestSchema);
  await sendSignInCode(services(), email);
  return ok();
});
