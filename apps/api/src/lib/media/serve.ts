import type { Readable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
import { media } from '@planner/db';
import type { MediaVariant } from '@planner/shared';
import { notFound } from '@planner/shared/backend';
import { and, eq } from 'drizzle-orm';
import parseRange from 'range-parser';
import { LENGTH_HEADER } from '../http';
import type { Storage } from '../services';
import { fileName } from './store';

// range-parser's answers for a range beyond the file, and for no usable range.
const [UNSATISFIABLE, MALFORMED] = [-1, -2] as const;

export interface MediaAddress {
  userId: string;
  key: string;
  variant: MediaVariant;
}

/** Sends a file, or the range asked for. The caller has already checked who may see it. */
export async function serveMedia(
  { db, store }: Storage,
  request: Request,
  { userId, key, variant: asked }: MediaAddress,
  extraHeaders: Record<string, string>,
): Promise<Response> {
  const [file] = await db
    .select()
    .from(media)
    .where(and(eq(media.userId, userId), eq(media.key, key)));
  if (!file) throw notFound();
  const isPhoto = file.contentType.startsWith('image/');
  const variant = isPhoto ? asked : 'original';
  const size = file.sizes[variant] ?? 0;
  const headers = new Headers(extraHeaders);
  headers.set('accept-ranges', 'bytes');

  const ranges = parseRange(size, request.headers.get('range') ?? '');
  if (ranges === UNSATISFIABLE) {
    headers.set('content-range', `bytes */${size}`);
    return new Response(null, { status: 416, headers });
  }
  // A malformed or many-part range may be ignored, and gets the whole file.
  const range =
    ranges !== MALFORMED && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const stream = await store.read(fileName(file.fileId, variant), range);
  if (!stream) throw notFound();
  headers.set('content-type', variant === 'original' ? file.contentType : 'image/jpeg');
  headers.set(LENGTH_HEADER, String(range ? range.end - range.start + 1 : size));
  if (range) headers.set('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return new Response(bodyFrom(stream, request), { status: range ? 206 : 200, headers });
}

/** The file is closed however the reply ends, even if the client left before it began. */
function bodyFrom(stream: Readable, { method, signal }: Request): ReadableStream | null {
  if (method === 'HEAD' || signal.aborted) {
    stream.destroy();
    return null;
  }
  signal.addEventListener('abort', () => stream.destroy());
  return ReadableStream.from(stream);
}
