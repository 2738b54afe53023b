// Adds to the web export what lets it sit on a home screen and open offline.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { generateSW } from 'workbox-build';

const app = join(import.meta.dirname, '..');
const web = join(app, 'dist/web');

await mkdir(join(web, 'icons'), { recursive: true });
for (const size of [192, 512]) {
  await sharp(join(app, 'assets/generated/icon.png'))
    .resize(size)
    .toFile(join(web, `icons/${size}.png`));
}

const { warnings } = await generateSW({
  swDest: join(web, 'sw.js'),
  globDirectory: web,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  // The server's own routes. A share link, above all, must be checked on every visit.
  navigateFallbackDenylist: [/^\/(api|auth|media|s)([/?]|$)/],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
// A file left out would show only when a carer is offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
