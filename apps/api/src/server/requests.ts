import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { notFound, Refusal } from '@planner/shared/backend';
import compression from 'compression';
import onHeaders from 'on-headers';
import proxyAddr from 'proxy-addr';
import { ADDRESS_HEADER, JSON_HEADERS, LENGTH_HEADER } from '../lib/http';
import { rootCause } from '../lib/operator-error';
import type { Settings } from '../lib/settings';
import { serveWebApp } from './web-app';

const ROUTE_PATH = /^\/(api|auth|media|s)([/?]|$)/;
const METHODS = ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'];

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

export function refuse(response: ServerResponse, { status, reply }: Refusal): void {
  response.writeHead(status, JSON_HEADERS).end(JSON.stringify(reply));
}

/** Sends each request to the Next.js routes or to the web build. */
export function dispatch(
  settings: Settings,
  routes: (request: IncomingMessage, response: ServerResponse) => Promise<void>,
): RequestListener {
  const compress = compression() as unknown as Middleware;
  const webApp = serveWebApp(settings.webDir);

  function serve(request: IncomingMessage, response: ServerResponse): void {
    const { url = '', method = '' } = request;
    if (!METHODS.includes(method)) {
      return refuse(response, new Refusal(405, 'bad_method', 'That method is not supported'));
    }
    if (!isWellFormed(url)) return refuse(response, notFound());
    if (!ROUTE_PATH.test(url)) {
      if (method !== 'GET' && method !== 'HEAD') return refuse(response, notFound());
      return webApp(request, response, () => refuse(response, notFound()));
    }
    request.headers[ADDRESS_HEADER] = proxyAddr(request, settings.isTrustedProxy) ?? '';
    onHeaders(response, restoreLength);
    routes(request, response).catch((error: unknown) => {
      console.error(rootCause(error).stack);
      response.destroy();
    });
  }

  return (request, response) => {
    response.setHeader('X-Content-Type-Options', 'nosniff');
    response.setHeader('Referrer-Policy', 'no-referrer');
    compress(request, response, () => serve(request, response));
  };
}

function isWellFormed(url: string): boolean {
  try {
    return !decodeURIComponent(url.split('?')[0] ?? '').includes('\0');
  } catch {
    return false;
  }
}

function restoreLength(this: ServerResponse): void {
  const length = this.getHeader(LENGTH_HEADER);
  if (length === undefined) return;
  this.removeHeader(LENGTH_HEADER);
  this.setHeader('Content-Length', length);
}
