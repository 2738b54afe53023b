import { json, route } from '@/lib/http';
import { services } from '@/lib/services';

export const GET = route(async () => {
  const { providers } = services().settings;
  return json(
    Object.fromEntries(providers.map(({ provider, clientIds }) => [provider, clientIds])),
  );
});
