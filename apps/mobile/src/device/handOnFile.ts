import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface NamedFile {
  name: string;
  mimeType: string;
}

const trayFolder = () => new Directory(Paths.cache, 'handed-on');

/** Removes the copy of the last file that was handed on. */
export function forgetHandedOn(): void {
  if (trayFolder().exists) trayFolder().delete();
}

/** Another app may still be reading the last file after the sheet shuts, so it goes only now. */
function emptiedTray(): Directory {
  forgetHandedOn();
  const tray = trayFolder();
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
