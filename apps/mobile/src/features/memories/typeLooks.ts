import type { MemoryType } from '@planner/shared';
import type { Tone } from '@/theme/tokens';

export const TYPE_LOOKS: Record<MemoryType, { label: string; picture: string; tone: Tone }> = {
  photo: { label: 'Photo', picture: '📷', tone: 'sky' },
  voice: { label: 'Voice', picture: '🎙️', tone: 'plum' },
  text: { label: 'Words', picture: '✏️', tone: 'sun' },
};
