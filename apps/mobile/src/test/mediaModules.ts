import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { jest } from '@jest/globals';

/** A JPEG whose EXIF says that it was taken on 2 March 2027. */
export const PHOTO = readFileSync(join(__dirname, 'photo.jpg'));
export const RECORDING = Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom');

export const shared: { name: string; content: Buffer }[] = [];
export const played: string[] = [];

const fileSystem = () => jest.requireActual<typeof import('expo-file-system')>('expo-file-system');

export function leaveInCache(name: string, content: string | Uint8Array): string {
  const { File, Paths } = fileSystem();
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}
const read = (uri: string) => Buffer.from(new (fileSystem().File)(uri).bytesSync());

/** A permission that is given when it is asked for. */
export function permission(name: string) {
  let status = 'undetermined';
  return {
    [`get${name}PermissionsAsync`]: async () => ({ status }),
    [`request${name}PermissionsAsync`]: async () => ({ status: (status = 'granted') }),
  };
}

const { SharedObject } = globalThis.expo as any;

class Releasable extends SharedObject {
  release() {
    this.removeAllListeners();
  }
}

class AudioRecorder extends Releasable {
  uri = leaveInCache('take.m4a', RECORDING);
  isRecording = false;
  prepareToRecordAsync = async () => undefined;
  record = () => void (this.isRecording = true);
  stop = async () => void (this.isRecording = false);
  getStatus = () => ({ durationMillis: 4000 });
}

class AudioPlayer extends Releasable {
  currentStatus = { playing: false, currentTime: 0 };
  constructor(private source: { uri: string }) {
    super();
  }
  play = () => played.push(read(this.source.uri).toString());
}

class ImageContext extends Releasable {
  width = 8;
  height = 6;
  constructor(private uri: string) {
    super();
  }
  resize = () => this;
  renderAsync = async () => this;
  saveAsync = async () => ({
    uri: leaveInCache('small.jpg', read(this.uri)),
    base64: read(this.uri).toString('base64'),
  });
}

export const mediaModules = {
  ExponentImagePicker: {
    ...permission('MediaLibrary'),
    ...permission('Camera'),
    getPendingResultAsync: async () => null,
    launchImageLibraryAsync: async () => ({
      assets: [{ uri: leaveInCache('picked.jpg', PHOTO), fileName: 'IMG_1.jpg' }],
    }),
  },
  ExpoAudio: {
    ...permission('Recording'),
    setAudioModeAsync: async () => undefined,
    AudioRecorder,
    AudioPlayer,
  },
  ExpoImageManipulator: { manipulate: (uri: string) => new ImageContext(uri) },
  // The page stands in for its PDF.
  ExpoPrint: {
    printToFileAsync: async ({ html }: { html: string }) => ({ uri: leaveInCache('a.pdf', html) }),
  },
  ExpoSharing: {
    async shareAsync(uri: string) {
      shared.push({ name: decodeURIComponent(uri.split('/').at(-1) ?? ''), content: read(uri) });
    },
  },
};
