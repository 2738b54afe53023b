import type { FieldsOf } from '@planner/shared';
import { filetypeinfo } from 'magic-bytes.js';

// Even at four bytes each, this leaves room for the ending within a file system's 255.
const MAX_NAME_CHARACTERS = 58;

/** Joins the parts into a name that every file system and share sheet accepts. */
export function safeName(...parts: (string | null | undefined)[]): string {
  const words = parts.join(' ').replace(/[\\/:*?"<>|#%[\]^{}`\p{Cc}\p{Bidi_Control}\s]+/gu, ' ');
  return [...words.replace(/^[. ]+/, '')]
    .slice(0, MAX_NAME_CHARACTERS)
    .join('')
    .replace(/[. ]+$/, '');
}

/** HEIC and M4A share MP4's container, and WebM shares Matroska's: the memory says which it is. */
const FORMATS_BY_CONTAINER: Record<string, { extension: string; mime: string } | undefined> = {
  'photo mp4': { extension: 'heic', mime: 'image/heif' },
  'voice mp4': { extension: 'm4a', mime: 'audio/mp4' },
  'voice mkv': { extension: 'webm', mime: 'audio/webm' },
};

export type MediaMemory = Pick<
  FieldsOf<'memories'>,
  'childId' | 'type' | 'takenOn' | 'caption' | 'mediaKeys'
>;

/** "Ava 2026-03-14 First paddle 2.jpeg", with the type that the bytes show. */
export function mediaFileOf(
  memory: MediaMemory,
  childName: string | undefined,
  key: string,
  bytes: Uint8Array,
) {
  const [sniffed] = filetypeinfo(bytes.subarray(0, 64));
  const format = FORMATS_BY_CONTAINER[`${memory.type} ${sniffed?.typename}`] ?? sniffed;
  const place = memory.mediaKeys.length > 1 ? ` ${memory.mediaKeys.indexOf(key) + 1}` : '';
  return {
    name: `${safeName(childName, memory.takenOn, memory.caption)}${place}.${format?.extension ?? 'bin'}`,
    mimeType: format?.mime ?? 'application/octet-stream',
  };
}
