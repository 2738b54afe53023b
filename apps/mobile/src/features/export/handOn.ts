import { mediaBytes } from '@/data/media';
import { useMirror } from '@/data/mirror';
import { handOnFile } from '@/device/handOnFile';
import { mediaFileOf, type MediaMemory } from './fileNames';

/** Hands on the original of a photo or voice note: the share sheet on a phone, a download on the web. */
export async function handOnMedia(memory: MediaMemory, key: string): Promise<void> {
  const bytes = await mediaBytes(key, memory.type === 'voice' ? 'voice' : 'photo', 'original');
  const child = useMirror.getState().children.find(({ id }) => id === memory.childId);
  await handOnFile(mediaFileOf(memory, child?.name, key, bytes), bytes);
}
