import { keepMedia } from '@/data/media';
import type { PickedFile } from '@/device/photoPicker';
import type { OpenDraft } from './drafts';
import { admitPhotos } from './photoRules';

/** Waits for the picker, then copies its files into the draft. Resolves with any refusals. */
export async function addPhotos(open: OpenDraft, picking: Promise<PickedFile[]>) {
  try {
    const files = await picking.finally(open.whenSignedIn);
    return await admitPhotos(files, {
      photos: () => open.get().photos,
      keep: (bytes) => keepMedia(bytes, 'photo'),
      add: (photo) => open.change({ photos: [...open.get().photos, photo] }),
    });
  } finally {
    await open.setAwaitsPhotos(false);
  }
}
