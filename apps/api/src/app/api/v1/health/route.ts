import { sql } from 'drizzle-orm';
import { ok, route } from '@/lib/http';
import { services } from '@/lib/services';

export const GET = route(async () => {
  await services().db.execute(sql`select 1`);
  return ok();
});
