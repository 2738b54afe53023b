import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface NamedFile {
  name: string;
  mimeType: string;
}

/** Another app may still be reading the last file after the sheet shuts, so it goes only now. */
function emptiedTray(): Directory {
  const tray = new Directory(Paths.cache, 'handed-on');
  if (tray.exists) tray.delete();
  tray.create();
  return tray;
}

/** Opens the share sheet on a file that `fill` writes, under the name that others will see. */
export async function shareNamed(
  { name, mimeType }: NamedFile,
  fill: (file: File) => unknown,
): Promise<void> {
  const file = new File(emptiedTray(), name);
  await fill(file);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const handOnFile = (named: NamedFile, bytes: Uint8Array<ArrayBuffer>) =>
  shareNamed(named, (file) => file.write(bytes));
