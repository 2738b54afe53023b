import { queryOf, route } from '@/lib/http';
import { serveMedia } from '@/lib/media/serve';
import { services } from '@/lib/services';
import { LINK_HEADERS, refusalPage } from '@/lib/share/document';
import { openLink, sharedMediaKey } from '@/lib/share/visit';

export const GET = route(
  async (request, { token, memoryId, place }) => {
    const visit = await openLink(services().db, token);
    const key = await sharedMediaKey(visit, memoryId, place);
    // Never a photo's original, which may say where it was taken.
    const variant = queryOf(request).get('size') === 'thumb' ? 'thumb' : 'display';
    return serveMedia(services(), request, { userId: visit.userId, key, variant }, LINK_HEADERS);
  },
  { refuse: refusalPage },
);
