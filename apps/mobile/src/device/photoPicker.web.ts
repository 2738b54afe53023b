import type { Permission } from './access';
import type { PhotoSource, PickedFile } from './photoPicker';

const needless: Permission = { read: async () => 'granted', ask: async () => 'granted' };

export const photoPermissions = { library: needless, camera: needless };

/** Not Expo's picker, which on the web throws away a whole choice for one file that isn't a photo. */
export function pickPhotos(source: PhotoSource): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png,image/webp,image/heic,.heic,.heif',
    multiple: source === 'library',
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(
        Array.from(input.files ?? [], (file) => ({
          name: file.name,
          size: file.size,
          read: async () => new Uint8Array(await file.arrayBuffer()),
        })),
      );
    };
    document.body.appendChild(input).click();
  });
}

export const photosLeftWaiting = async (): Promise<PickedFile[]> => [];
