import { randomUUID } from 'node:crypto';
import { memorySchema } from '@planner/shared';
import sharp from 'sharp';
import { beforeEach, expect, test, vi } from 'vitest';
import { openDatabase, type Database } from '@/data/database';
import { startMirror, useMirror } from '@/data/mirror';
import { createRecord, deleteRecord, editRecord, listRecords } from '@/data/records';
import { useSessionState } from '@/data/session';
import { emptyDisk } from '@/data/test/disk';
import { photosLeftWaiting } from '@/device/photoPicker';
import { addPhotos } from './addPhotos';
import { blankDraft, draftOf } from './draft';
import { commitDraft } from './commitDraft';
import { keptDrafts, openDraft } from './drafts';

const KEY = 'a'.repeat(64);
const session = vi.hoisted(() => ({ storeId: 'carer', database: null as unknown as Database }));

vi.mock('@/data/session', async () => ({
  currentSession: () => session,
  useSessionState: (await import('zustand')).create(() => ({})),
}));
vi.mock('@/data/media', () => ({ keepMedia: async () => KEY }));
vi.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  getPendingResultAsync: async () => ({ canceled: false, assets: [{ uri: 'file:///shot.jpg' }] }),
}));
vi.mock('expo-file-system', () => ({
  File: class {
    delete = () => undefined;
    size = 300;
    bytes = () =>
      sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
        .jpeg()
        .toBuffer();
  },
}));

const signInAs = (storeId: string) =>
  useSessionState.setState({ status: 'signed-in', session: { ...session, storeId } } as any);
const blank = () => blankDraft('ava', '14/03/2026');
const note = (text: string) =>
  memorySchema.parse({ childId: 'ava', type: 'text', text, takenOn: '2026-03-14' });
const memories = () => session.database.read((sql) => listRecords(sql, 'memories'));

/** Forgets all that is in memory, and gives the drafts that the database brings back. */
async function relaunch() {
  useMirror.setState({ values: {} });
  (await startMirror(session.database))();
  return keptDrafts();
}

beforeEach(async () => {
  session.database = await openDatabase((await emptyDisk()).sqlite, randomUUID);
  signInAs('carer');
  await relaunch();
  return () => session.database.close();
});

test('killed behind the camera, the caption is back and the waiting photo joins it', async () => {
  const open = openDraft(blank());
  for (const caption of ['F', 'First', 'First paddle']) void open.change({ caption });
  await open.setAwaitsPhotos(true);

  const [draft] = await relaunch();
  expect(draft).toMatchObject({ caption: 'First paddle', awaitsPhotos: true });
  expect(await addPhotos(openDraft(draft!), photosLeftWaiting())).toEqual([]);
  expect(await relaunch()).toMatchObject([
    { caption: 'First paddle', awaitsPhotos: false, photos: [{ key: KEY }], mediaKeys: [KEY] },
  ]);
});

test('a photo taken as the sign-in lapses waits for its own account', async () => {
  const open = openDraft(blank());
  signInAs('someone else');
  const picking = photosLeftWaiting();
  const adding = addPhotos(open, picking);
  await (await picking)[0]!.read();
  await new Promise((wake) => setTimeout(wake, 50));
  expect(keptDrafts()).toEqual([]);
  signInAs('carer');
  await adding;
  expect(keptDrafts()).toMatchObject([{ photos: [{ key: KEY }] }]);
});

test('a change that outlives its sign-in never reaches the next account', async () => {
  const open = openDraft(blank());
  signInAs('someone else');
  const changing = open.change({ text: 'Private' });
  expect([keptDrafts(), await relaunch()]).toEqual([[], []]);
  signInAs('carer');
  await changing;
  expect(await relaunch()).toMatchObject([{ text: 'Private' }]);
});

test('"We did this" leaves another draft alone; an emptied or closed draft goes', async () => {
  const plain = openDraft(blank());
  const played = openDraft(blankDraft('ava', '', { id: 'splash', title: 'Splash' }));
  await plain.change({ text: 'One' });
  await played.change({ text: 'Two' });
  expect((await relaunch()).map(({ text }) => text).sort()).toEqual(['One', 'Two']);
  await plain.change({ text: ' ' });
  await played.close();
  await played.change({ text: 'Too late' });
  expect(await relaunch()).toEqual([]);
});

test('a save ends the draft with it, and a failed save leaves only the draft', async () => {
  const open = openDraft(blank());
  await open.change({ text: 'Hi' });
  const broken = [note('Hi'), null as any];
  await expect(commitDraft(session.database, open.get(), broken)).rejects.toThrow();
  expect([await memories(), await relaunch()]).toMatchObject([[], [{ text: 'Hi' }]]);
  await commitDraft(session.database, open.get(), [note('Hi')]);
  expect([await memories(), await relaunch()]).toMatchObject([[{ text: 'Hi' }], []]);
});

test('an old edit keeps words written since, and survives a deletion as a new memory', async () => {
  const { database } = session;
  const id = await createRecord(database, 'memories', note('First'));
  const [original] = await memories();
  const draft = draftOf(original!, '');
  await editRecord(database, 'memories', original!, { text: 'Theirs' });
  await commitDraft(database, draft, [note('Mine')]);
  const texts = async () => (await memories()).map(({ text }) => text).sort();
  expect(await texts()).toEqual(['Mine', 'Theirs']);

  await deleteRecord(database, 'memories', id);
  await expect(commitDraft(database, draft, [note('Late')])).rejects.toThrow('deleted');
  await commitDraft(database, draft, [note('Late')], true);
  expect(await texts()).toEqual(['Late', 'Mine']);
});
