import { createFakeApi } from '@planner/fake-api';
import { AVA, note } from '@planner/fake-api/client';
import { onTestFinished } from 'vitest';
import { createRecord } from '../records';
import { openPhone, syncInTurn, type Phone } from './phone';

export const bytesOf = (text: string) => new TextEncoder().encode(text);

export async function savePhotos(
  phone: Phone,
  childId: string,
  text: string,
  photos: Uint8Array<ArrayBuffer>[],
) {
  const mediaKeys = await Promise.all(photos.map((bytes) => phone.library.keep(bytes, 'photo')));
  const memory = { ...note(childId, text), type: 'photo' as const, mediaKeys };
  return { id: await createRecord(phone.database, 'memories', memory), mediaKeys };
}

/** Two phones that share a child, and the fake server between them, for one test. */
export async function openPair() {
  const server = createFakeApi();
  const { url, close } = await server.listen();
  const [first, second] = [await openPhone(server, url), await openPhone(server, url)];
  onTestFinished(close);
  const childId = await createRecord(first.database, 'children', AVA);
  await syncInTurn(first, second);
  server.requests.length = 0;
  return {
    server,
    first,
    second,
    childId,
    relaunch: (phone: Phone) => openPhone(server, url, { disk: phone.disk }),
    countOf: (request: RegExp) => server.requests.filter((line) => request.test(line)).length,
    /** A photo memory on the first phone. Each photo's bytes are the text given for it. */
    snap: (text: string, photos = [text]) => savePhotos(first, childId, text, photos.map(bytesOf)),
  };
}
