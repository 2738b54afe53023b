import { handBackToApp } from '@/lib/auth/apple-return';
import { readText, route } from '@/lib/http';

export const POST = route(async (request, { target }) => {
  const form = new URLSearchParams(await readText(request));
  return handBackToApp(target, form);
});
