import type { IncomingMessage, ServerResponse } from 'node:http';
import sirv from 'sirv';

/** Expo puts a hash of the content in these files' names. */
const HASHED = /^\/(_expo|assets)\/.*[.-][0-9a-f]{32}(@\d(\.\d+)?x)?\.\w+$/;

/** Serves the web build, with index.html for any other page, since the app does its own routing. */
export function serveWebApp(folder: string) {
  const serveFile = sirv(folder, {
    // Looks on disk for each request, so that a new build shows without a restart.
    dev: true,
    etag: true,
    extensions: [],
    setHeaders(response, path) {
      const immutable = HASHED.test(path);
      response.setHeader(
        'Cache-Control',
        immutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      // Without a known type it would go uncompressed, at four times the size.
      if (path.endsWith('.catalogue')) response.setHeader('Content-Type', 'application/json');
      response.setHeader('X-Frame-Options', 'DENY');
    },
  });
  return (request: IncomingMessage, response: ServerResponse, notFound: () => void) => {
    // The app's files are never fetched in parts, and sirv throws on a backwards range.
    delete request.headers.range;
    serveFile(request, response, () => {
      const isPage =
        /^\/(\?|$)/.test(request.url ?? '') || request.headers.accept?.includes('text/html');
      if (!isPage) return notFound();
      request.url = '/index.html';
      serveFile(request, response, notFound);
    });
  };
}
