import { mediaUrlsRequestSchema } from '@planner/shared/backend';
import { authenticate } from '@/lib/auth/sessions';
import { json, readBody, route } from '@/lib/http';
import { signMediaUrls } from '@/lib/media/signed-urls';
import { services } from '@/lib/services';

export const POST = route(async (request) => {
  const { userId } = await authenticate(request);
  const wanted = await readBody(request, mediaUrlsRequestSchema);
  return json({ urls: await signMediaUrls(services(), userId, wanted) });
});
