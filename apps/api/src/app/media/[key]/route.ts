import { queryOf, route } from '@/lib/http';
import { serveMedia } from '@/lib/media/serve';
import { readSignedUrl } from '@/lib/media/signed-urls';
import { services } from '@/lib/services';

export const GET = route(async (request, { key = '' }) => {
  const address = readSignedUrl(services().secret, key, queryOf(request));
  // The app keeps its own copies. One in the system's cache would outlast a deleted account.
  return serveMedia(services(), request, address, { 'cache-control': 'private, no-store' });
});
