import { listInWords, plural } from '@planner/shared';
import { readDateText } from '@/components/dateText';
import { ask } from '@/components/Dialog';
import { today } from '@/components/useLocalTime';
import { RecordGoneError } from '@/data/records';
import { currentSession } from '@/data/session';
import type { Draft } from './draft';
import { commitDraft } from './commitDraft';
import { toMemories, typesSetAside, typesToSave, type DraftProblems } from './toMemories';

/** "3 photos and a voice note", or nothing if no other type holds a file. */
export const setAsideInWords = (draft: Draft) =>
  listInWords(
    typesSetAside(draft).map((type) =>
      type === 'photo' ? plural(draft.photos.length, 'photo') : 'a voice note',
    ),
  );

function askAboutSetAside(draft: Draft): Promise<boolean | null> {
  const two = typesToSave(draft, true).length > 1;
  const things = setAsideInWords(draft);
  return ask({
    title: `You also have ${things}`,
    text: two
      ? 'Photos and a voice note are kept as two memories, with the same date and tags.'
      : 'Everything here fits in one memory.',
    answers: [
      { value: true, label: two ? 'Save as two memories' : 'Save everything' },
      { value: false, label: `Save, but leave out ${things}`, kind: 'danger' },
    ],
    cancelLabel: 'Keep editing',
  });
}

const askToSaveAsNew = () =>
  ask({
    title: 'This memory was deleted',
    text: 'That happened while you were editing. Your version can be kept as a new memory.',
    answers: [{ value: true, label: 'Save as a new memory' }],
  });

type Outcome = { saved: number; problems: DraftProblems };

/** `saved` counts the memories, and is 0 if there are problems or the carer backs out. */
export async function saveDraft(draft: Draft, knownTags: readonly string[]): Promise<Outcome> {
  const unsaved = (problems: DraftProblems = {}) => ({ saved: 0, problems });
  const circumstances = { today: today(), readDate: readDateText, knownTags };
  const whole = toMemories(draft, true, circumstances);
  if (whole.memories.length === 0) return unsaved(whole.problems);

  const keepAll = typesSetAside(draft).length === 0 || (await askAboutSetAside(draft));
  if (keepAll === null) return unsaved();
  const { memories, problems } = keepAll ? whole : toMemories(draft, false, circumstances);
  if (memories.length === 0) return unsaved(problems);

  const { database } = currentSession();
  try {
    await commitDraft(database, draft, memories);
  } catch (error) {
    if (!(error instanceof RecordGoneError)) throw error;
    if (!(await askToSaveAsNew())) return unsaved();
    await commitDraft(database, draft, memories, true);
  }
  return { saved: memories.length, problems };
}
