import { createHash, randomUUID } from 'node:crypto';
import { signIn, type Backend } from '@planner/fake-api/client';
import type { AxiosAdapter } from 'axios';
import { createApi } from '../api';
import { openDatabase } from '../database';
import { createMediaLibrary } from '../files/library';
import { listUnsent } from '../outbox';
import { listRecords } from '../records';
import type { Sending } from '../sync/context';
import { noteNewSignIn, syncOnce } from '../sync/round';
import { emptyDisk, type Disk } from './disk';

export const EMAIL = 'carer@example.com';

const sha256 = async (bytes: Uint8Array) =>
  new Uint8Array(createHash('sha256').update(bytes).digest()).buffer;

interface PhoneOptions {
  disk?: Disk;
  token?: string;
  adapter?: AxiosAdapter;
}

/** The app's own store, files and sync, signed in to the one account that test phones share. */
export async function openPhone(
  server: Pick<Backend, 'codeFor'>,
  url: string,
  { adapter, ...given }: PhoneOptions = {},
) {
  const disk = given.disk ?? (await emptyDisk());
  const newToken = async () => (await signIn({ url, codeFor: server.codeFor }, EMAIL)).token;
  const connect = (token: string) => createApi({ baseURL: url, proxy: false, token, adapter });
  const api = connect(given.token ?? (await newToken()));
  const database = await openDatabase(disk.sqlite, randomUUID);
  const memories = () => database.read((sql) => listRecords(sql, 'memories'));
  const sendings: (Sending | null)[] = [];

  return {
    api,
    disk,
    database,
    library: createMediaLibrary({ folder: disk.folder, api, sha256 }),
    memories,
    sendings,
    texts: async () => (await memories()).map(({ text }) => text).sort(),
    unsent: () => database.read(listUnsent),
    async signInAgain() {
      Object.assign(api, connect(await newToken()));
      await noteNewSignIn(database);
    },
    sync: (now = 0) =>
      syncOnce({
        database,
        api,
        media: disk.folder,
        now: () => now,
        onSending: (sending) => sendings.push(sending),
      }),
  };
}
export type Phone = Awaited<ReturnType<typeof openPhone>>;

export async function syncInTurn(...phones: Phone[]) {
  for (const phone of phones) await phone.sync();
}

/** Syncs through every backoff, and gives the waits. */
export async function syncPatiently(phone: Phone): Promise<number[]> {
  const waits: number[] = [];
  let now = 0;
  for (let due = await phone.sync(now); due !== null; due = await phone.sync(now)) {
    waits.push(due - now);
    now = due;
  }
  return waits;
}
