import { MAX_MEDIA_BYTES, MAX_MEGAPIXELS, MAX_PHOTOS, parseTypedDate } from '@planner/shared';
import type { PickedFile } from '@/device/photoPicker';
import type { DraftPhoto } from './draft';

/** It is large, so the web build fetches it after the first screen is up. */
export const loadPhotoReader = () => import('./photoReader');

/** Knows a photo by its bytes, as the server will. It throws the reason for a refusal. */
async function examine(file: PickedFile) {
  if (file.size > MAX_MEDIA_BYTES) throw new Error(`it is over ${MAX_MEDIA_BYTES / 2 ** 20} MB`);
  const bytes = await file.read().catch((cause: unknown) => {
    throw new Error('it couldn’t be read', { cause });
  });
  const { reader } = await loadPhotoReader();
  const tags = await reader.load(bytes).catch((cause: unknown) => {
    throw new Error('it isn’t a JPEG, PNG, WebP or HEIC photo', { cause });
  });
  const sides = [
    [tags.file?.['Image Width'], tags.file?.['Image Height']],
    [tags.png?.['Image Width'], tags.png?.['Image Height']],
    [tags.riff?.ImageWidth, tags.riff?.ImageHeight],
  ];
  if (sides.some(([w, h]) => Number(w?.value) * Number(h?.value) > MAX_MEGAPIXELS * 1e6)) {
    throw new Error(`it is over ${MAX_MEGAPIXELS} megapixels`);
  }
  // The camera's own wall clock, as "2021:04:11 15:47:53".
  const stamp = tags.exif?.DateTimeOriginal?.description ?? '';
  return { bytes, takenOn: parseTypedDate(stamp.slice(0, 10), 'ymd').date ?? null };
}

interface Album {
  photos(): readonly DraftPhoto[];
  keep(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  add(photo: DraftPhoto): Promise<void>;
}

/** Adds one file at a time, so that only one is in memory. Resolves with why any were left out. */
export async function admitPhotos(files: readonly PickedFile[], album: Album): Promise<string[]> {
  const refusals: string[] = [];
  for (const [place, file] of files.entries()) {
    if (album.photos().length >= MAX_PHOTOS) {
      const left = files.length - place;
      const which = left === 1 ? 'the last one was' : `the last ${left} were`;
      return [...refusals, `A memory holds up to ${MAX_PHOTOS} photos, so ${which} left out.`];
    }
    try {
      const { bytes, takenOn } = await examine(file);
      const key = await album.keep(bytes);
      if (album.photos().some((photo) => photo.key === key)) throw new Error('it is already here');
      await album.add({ key, takenOn });
    } catch (error) {
      refusals.push(`${file.name} was left out: ${(error as Error).message.replace(/\.$/, '')}.`);
    }
  }
  return refusals;
}

/** The day of the first dated photo. A camera whose clock is ahead offers nothing. */
export const dateOfPhotos = (photos: readonly DraftPhoto[], today: string) =>
  photos.find(({ takenOn }) => takenOn && takenOn <= today)?.takenOn ?? null;
