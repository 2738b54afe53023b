import { File } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import { accessOf, type Permission } from './access';
import { takeFromCache } from './cacheFile';

export type PhotoSource = 'library' | 'camera';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array<ArrayBuffer>>;
}

export const photoPermissions: Record<PhotoSource, Permission> = {
  library: {
    read: () => Picker.getMediaLibraryPermissionsAsync().then(accessOf),
    ask: () => Picker.requestMediaLibraryPermissionsAsync().then(accessOf),
  },
  camera: {
    read: () => Picker.getCameraPermissionsAsync().then(accessOf),
    ask: () => Picker.requestCameraPermissionsAsync().then(accessOf),
  },
};

// Together these hand over the original file, with the date that it was taken.
const UNTOUCHED: Picker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  preferredAssetRepresentationMode: Picker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

function filesOf({ assets }: Picker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => {
    const file = new File(uri);
    return { name: fileName ?? 'That photo', size: file.size, read: () => takeFromCache(file) };
  });
}

/** Resolves with nothing if the carer backs out. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<PickedFile[]> {
  if (source === 'camera') return filesOf(await Picker.launchCameraAsync(UNTOUCHED));
  return filesOf(
    await Picker.launchImageLibraryAsync({
      ...UNTOUCHED,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: most,
      shouldDownloadFromNetwork: true,
    }),
  );
}

/** Android may end the app while the camera is in front. What was taken then waits here. */
export async function photosLeftWaiting(): Promise<PickedFile[]> {
  const result = await Picker.getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result ? filesOf(result) : [];
}
