import { Asset } from 'expo-asset';

export async function readBundledText(asset: number): Promise<string> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return response.text();
}
