import type { Activity, MemoryType } from '@planner/shared';
import type { Stored } from '@/data/rows';

export interface DraftPhoto {
  key: string;
  takenOn: string | null;
}

export interface VoiceNote {
  key: string;
  seconds: number;
}

/** A memory as it stands in the form. It holds all three types at once, so a switch drops nothing. */
export interface Draft {
  /** The memory being edited, as it was when the edit began. */
  original: Stored<'memories'> | null;
  childId: string;
  type: MemoryType;
  photos: DraftPhoto[];
  voice: VoiceNote | null;
  text: string;
  caption: string;
  dateText: string;
  tags: { chosen: string[]; typed: string };
  activityId: string | null;
  activityTitle: string | null;
  starred: boolean;
  onlyMe: boolean;
  /** Set while the camera or the library is in front, where the app may be ended. */
  awaitsPhotos: boolean;
  edited: boolean;
}

export function blankDraft(
  childId: string,
  dateText: string,
  activity?: Pick<Activity, 'id' | 'title'>,
): Draft {
  return {
    original: null,
    childId,
    type: 'photo',
    photos: [],
    voice: null,
    text: '',
    caption: '',
    dateText,
    tags: { chosen: [], typed: '' },
    activityId: activity?.id ?? null,
    activityTitle: activity?.title ?? null,
    starred: false,
    onlyMe: false,
    awaitsPhotos: false,
    edited: false,
  };
}

export function draftOf(original: Stored<'memories'>, dateText: string): Draft {
  const { childId, type, mediaKeys, activityId, activityTitle, starred, onlyMe } = original;
  const [key] = mediaKeys;
  return {
    ...blankDraft(childId, dateText),
    ...{ original, type, activityId, activityTitle, starred, onlyMe },
    photos: type === 'photo' ? mediaKeys.map((key) => ({ key, takenOn: null })) : [],
    voice: type === 'voice' && key ? { key, seconds: original.durationSec ?? 0 } : null,
    text: original.text ?? '',
    caption: original.caption ?? '',
    tags: { chosen: original.tags, typed: '' },
  };
}

export function mediaKeysOf({ photos, voice }: Draft, type: MemoryType): string[] {
  if (type === 'photo') return photos.map(({ key }) => key);
  return type === 'voice' && voice ? [voice.key] : [];
}

export function isWorthKeeping(draft: Draft): boolean {
  if (draft.awaitsPhotos) return true;
  if (draft.original) return draft.edited;
  const { text, caption, tags, photos, voice } = draft;
  const words = [text, caption, tags.typed, ...tags.chosen].join('').trim();
  return words !== '' || photos.length > 0 || voice !== null;
}

export const SLOT_PREFIX = 'draft.';

/** Each activity and each edit has a draft of its own, so that one never takes over another. */
export const newSlot = (activityId?: string | null) => `${SLOT_PREFIX}new.${activityId ?? ''}`;
export const editSlot = (memoryId: string) => `${SLOT_PREFIX}edit.${memoryId}`;
export const slotOf = ({ original, activityId }: Draft) =>
  original ? editSlot(original.id) : newSlot(activityId);
