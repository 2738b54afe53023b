import { queryOf, route } from '@/lib/http';
import { services } from '@/lib/services';
import { refusalPage } from '@/lib/share/document';
import { relativePage } from '@/lib/share/page';
import { noteViewed, openLink, readPlace } from '@/lib/share/visit';

export const GET = route(
  async (request, { token }) => {
    const visit = await openLink(services().db, token);
    await services().limits.enforceRequests(visit.token);
    await noteViewed(visit);
    return relativePage(visit, readPlace(queryOf(request).get('before')));
  },
  { refuse: refusalPage },
);
