import { memorySchema, type FieldsOf, type MemoryType, type TypedDate } from '@planner/shared';
import { mediaKeysOf, type Draft } from './draft';
import { tagsOf } from './tags';

export type DraftProblems = Partial<Record<keyof FieldsOf<'memories'>, string>>;

export interface Circumstances {
  today: string;
  readDate(text: string): TypedDate;
  knownTags: readonly string[];
}

/** The types that hold a file, other than the chosen one. Saving must ask about these. */
export const typesSetAside = (draft: Draft) =>
  (['photo', 'voice'] as const).filter(
    (type) => type !== draft.type && mediaKeysOf(draft, type).length > 0,
  );

/** A memory has one type, so photos and a voice note make two. Words go with the first. */
export function typesToSave(draft: Draft, keepAll: boolean): MemoryType[] {
  const withFiles = [draft.type, ...(keepAll ? typesSetAside(draft) : [])].filter(
    (type) => mediaKeysOf(draft, type).length > 0,
  );
  if (withFiles.length > 0) return withFiles;
  return [draft.text.trim() || draft.activityId ? 'text' : draft.type];
}

function dateOf({ dateText, original }: Draft, { today, readDate }: Circumstances): TypedDate {
  if (!dateText.trim()) return { problem: 'Enter a date' };
  const read = readDate(dateText);
  // A date saved in a zone that is ahead of this one must not stop an edit.
  const isAhead = read.date && read.date > today && read.date !== original?.takenOn;
  return isAhead ? { problem: 'Choose today or an earlier date' } : read;
}

/** The memories that a draft saves as. There are none while it has problems. */
export function toMemories(draft: Draft, keepAll: boolean, circumstances: Circumstances) {
  const { date, problem } = dateOf(draft, circumstances);
  const problems: DraftProblems = {};
  const memories = typesToSave(draft, keepAll).flatMap((type, place) => {
    const { data, error } = memorySchema.safeParse({
      ...draft,
      ...(place > 0 && { activityId: null, activityTitle: null }),
      type,
      text: (place === 0 && draft.text.trim()) || null,
      caption: draft.caption.trim() || null,
      mediaKeys: mediaKeysOf(draft, type),
      durationSec: type === 'voice' ? draft.voice?.seconds : null,
      takenOn: date,
      tags: tagsOf(draft.tags, circumstances.knownTags),
    });
    for (const { path, message } of error?.issues ?? []) {
      problems[path[0] as keyof DraftProblems] ??= message;
    }
    return data ?? [];
  });
  if (problem) problems.takenOn = problem;
  return { memories: Object.keys(problems).length > 0 ? [] : memories, problems };
}
