import type { MemoryType } from '@planner/shared';

/** iOS won't play a file with no extension. Images are known by their bytes. */
export const mediaFileName = (key: string, type: MemoryType) =>
  `${key}.${type === 'voice' ? 'm4a' : 'img'}`;
