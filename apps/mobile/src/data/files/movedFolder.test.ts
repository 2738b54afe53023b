import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { mediaFolderOf } from '@/device/mediaFolder';
import { bytesOf, openPair } from '../test/pair';

const Paths = vi.hoisted(() => ({ document: '' }));

// The few calls that the phone's folder makes, on this machine's disk.
vi.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(parent: Entry | string, ...names: string[]) {
      this.uri = join(typeof parent === 'string' ? parent : parent.uri, ...names);
    }
    get exists() {
      return fs.existsSync(this.uri);
    }
    create = () => fs.mkdirSync(this.uri, { recursive: true });
    write = (bytes: Uint8Array) => fs.writeFileSync(this.uri, bytes);
    move = (to: Entry) => fs.promises.rename(this.uri, to.uri);
    bytes = async () => new Uint8Array(fs.readFileSync(this.uri));
  }
  return { Paths, File: Entry, Directory: Entry };
});

test('a queued photo shows and uploads after an update moves the app’s folder', async () => {
  const root = fs.mkdtempSync(join(tmpdir(), 'planner-phone-'));
  onTestFinished(() => fs.rmSync(root, { recursive: true }));
  const { server, first, snap, relaunch } = await openPair();
  Paths.document = join(root, 'before');
  Object.assign(first.disk.folder, mediaFolderOf('store'));
  const [key] = (await snap('Bath')).mediaKeys;

  fs.renameSync(Paths.document, (Paths.document = join(root, 'after')));
  Object.assign(first.disk.folder, mediaFolderOf('store'));
  const updated = await relaunch(first);
  const shown = await updated.library.open(key, 'photo', 'original');
  expect(fs.readFileSync(shown!.uri, 'utf8')).toBe('Bath');
  await updated.sync();
  expect([...server.state.media.values()]).toEqual([bytesOf('Bath')]);
});
