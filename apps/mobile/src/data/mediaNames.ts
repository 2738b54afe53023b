import type { MediaVariant, MemoryType } from '@planner/shared';

/** iOS won't play a file with no extension. Images are known by their bytes. */
export function mediaFileName(key: string, type: MemoryType, variant: MediaVariant = 'original') {
  if (type === 'voice') return `${key}.m4a`;
  return variant === 'original' ? `${key}.img` : `${key}.${variant}.jpg`;
}

export const keyOfFile = (name: string) => name.split('.')[0] ?? name;
