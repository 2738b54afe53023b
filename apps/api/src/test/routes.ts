import { readdirSync, readFileSync } from 'node:fs';

const APP = new URL('../app/', import.meta.url);

/** Every route in the source, as "METHOD /path/[part]", so that no test can forget a new one. */
export const ALL_ROUTES = readdirSync(APP, { recursive: true, encoding: 'utf8' })
  .map((file) => file.replaceAll('\\', '/'))
  // The catch-all only ever says "not found".
  .filter((file) => file.endsWith('/route.ts') && !file.startsWith('[...unknown]'))
  .flatMap((file) => {
    const exported = readFileSync(new URL(file, APP), 'utf8').matchAll(
      /(?:const|function|as) (GET|HEAD|POST|PUT|PATCH|DELETE|OPTIONS)\b/g,
    );
    return [...exported].map(([, method]) => `${method} /${file.replace('/route.ts', '')}`);
  })
  .sort();
