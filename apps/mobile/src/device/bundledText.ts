import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a text asset that ships inside the app. Despite its name, `downloadAsync` needs no network. */
export async function readBundledText(asset: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).text();
}
