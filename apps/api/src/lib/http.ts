import { setTimeout as wait } from 'node:timers/promises';
import {
  badJson,
  isRefusal,
  MAX_JSON_BYTES,
  parseInput,
  Refusal,
  tooLarge,
} from '@planner/shared/backend';
import type * as z from 'zod';
import { rootCause } from './operator-error';
import { outageBehind, unavailable } from './outage';

/** Next.js drops a route's Content-Length, so routes send this and the server renames it. */
export const LENGTH_HEADER = 'x-planner-length';
/** Set by the server on every request, from the socket or a trusted proxy. */
export const ADDRESS_HEADER = 'x-planner-address';

const DEADLINE_MS = 25_000;

export function textReply(text: string, status: number, headers: Record<string, string>): Response {
  const body = Buffer.from(text);
  return new Response(body, { status, headers: { ...headers, [LENGTH_HEADER]: `${body.length}` } });
}

export const JSON_HEADERS = { 'content-type': 'application/json', 'cache-control': 'no-store' };
export const json = (body: unknown, status = 200) =>
  textReply(JSON.stringify(body), status, JSON_HEADERS);
export const ok = () => json({ ok: true });

type Path = Record<string, string | undefined>;

interface RouteOptions {
  /** For a route that may rightly take minutes. */
  noDeadline?: boolean;
  refuse?: (refusal: Refusal) => Response;
}

/** Wraps a handler, so that every failure becomes an error reply and none of them hangs. */
export function route(
  handler: (request: Request, path: Path) => Promise<Response>,
  { noDeadline, refuse = ({ reply, status }) => json(reply, status) }: RouteOptions = {},
) {
  return async (request: Request, context: { params: Promise<Path> }): Promise<Response> => {
    try {
      const reply = handler(request, await context.params);
      return await (noDeadline ? reply : withDeadline(reply));
    } catch (error) {
      // A client that is still sending can't read the refusal until its body has been taken.
      await discardBody(request);
      return refuse(refusalFor(error));
    }
  };
}

function withDeadline(reply: Promise<Response>): Promise<Response> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(unavailable()), DEADLINE_MS);
    reply.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function refusalFor(error: unknown): Refusal {
  if (isRefusal(error)) return error;
  const outage = outageBehind(error);
  const cause = rootCause(error);
  console.error(outage ? `Storage is unavailable: ${cause.message}` : cause.stack);
  return outage ?? new Refusal(500, 'internal', 'Something went wrong on the server');
}

/** Waits a second at most. However the body ends, the refusal is still the right reply. */
async function discardBody({ body }: Request): Promise<void> {
  if (!body || body.locked) return;
  await Promise.race([Promise.allSettled([body.pipeTo(new WritableStream())]), wait(1000)]);
}

const cutOff = () => new Refusal(400, 'cut_off', 'The upload was cut off. Send it again.');

/** A request's body, refused as soon as it is known to pass `limit` or to have been cut short. */
export async function* bodyChunks(request: Request, limit: number, tooLargeMessage: string) {
  const declared = Number(request.headers.get('content-length'));
  if (declared > limit) throw tooLarge(tooLargeMessage);
  let received = 0;
  try {
    for await (const chunk of request.body?.values({ preventCancel: true }) ?? []) {
      received += chunk.length;
      if (received > limit) break;
      yield chunk as Uint8Array;
    }
  } catch {
    throw cutOff();
  }
  if (received > limit) throw tooLarge(tooLargeMessage);
  if (received < declared) throw cutOff();
}

export async function readText(request: Request): Promise<string> {
  const chunks = [];
  for await (const chunk of bodyChunks(request, MAX_JSON_BYTES, 'A request can be up to 256 KB')) {
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

export async function readJson(request: Request): Promise<unknown> {
  const text = await readText(request);
  try {
    return JSON.parse(text);
  } catch {
    throw badJson();
  }
}

export async function readBody<Schema extends z.ZodType>(request: Request, schema: Schema) {
  return parseInput(schema, await readJson(request));
}

export const queryOf = (request: Request) => new URL(request.url).searchParams;
