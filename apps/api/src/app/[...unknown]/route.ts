import { notFound } from '@planner/shared/backend';
import { json, route } from '@/lib/http';
import { refusalPage } from '@/lib/share/document';

const answer = route(async (request) => {
  const isLink = new URL(request.url).pathname.startsWith('/s/');
  return isLink ? refusalPage(notFound()) : json(notFound().reply, 404);
});

export { answer as DELETE, answer as GET, answer as PATCH, answer as POST, answer as PUT };
