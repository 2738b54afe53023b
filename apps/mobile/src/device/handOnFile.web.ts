import type { NamedFile } from './handOnFile';

// A browser gives no word of when it has finished reading a download.
const READ_WITHIN_MS = 60_000;

export async function handOnFile({ name, mimeType }: NamedFile, bytes: Uint8Array<ArrayBuffer>) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), READ_WITHIN_MS);
}

/** A download is the browser's, and the app keeps no copy. */
export const forgetHandedOn = () => undefined;
