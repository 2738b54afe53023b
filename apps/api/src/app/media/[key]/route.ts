import { queryOf, route } from '@/lib/http';
import { serveMedia } from '@/lib/media/serve';
import { readSignedUrl, URL_SECONDS } from '@/lib/media/signed-urls';
import { services } from '@/lib/services';

export const GET = route(async (request, { key = '' }) => {
  const address = readSignedUrl(services().secret, key, queryOf(request));
  return serveMedia(services(), request, address, {
    'cache-control': `private, max-age=${URL_SECONDS}`,
  });
});
