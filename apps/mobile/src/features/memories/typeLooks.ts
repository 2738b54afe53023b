import type { MemoryType } from '@planner/shared';
import type { Tone } from '@/theme/tokens';

export const TYPE_LOOKS: Record<MemoryType, { label: string; picture: string; tone: Tone }> = {
  photo: { label: 'Photos', picture: '📸', tone: 'sky' },
  voice: { label: 'Voice', picture: '🎙️', tone: 'plum' },
  text: { label: 'Written', picture: '✏️', tone: 'sun' },
};
