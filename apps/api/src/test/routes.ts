import { readdirSync, readFileSync } from 'node:fs';

const APP = new URL('../app/', import.meta.url);

/** Every route in the source, as "METHOD /path/[part]", so that no test can forget a new one. */
export const ALL_ROUTES = readdirSync(APP, { recursive: true, encoding: 'utf8' })
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('/route.ts'))
  .flatMap((file) => {
    const exported = readFileSync(new URL(file, APP), 'utf8').matchAll(
      /export const ([A-Z]+) = route/g,
    );
    return [...exported].map(([, method]) => `${method} /${file.replace('/route.ts', '')}`);
  })
  .sort();
