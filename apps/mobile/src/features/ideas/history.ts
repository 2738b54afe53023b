import type { FieldsOf } from '@planner/shared';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useMirror } from '@/data/mirror';
import { store } from '@/data/store';

export type IdeaSet = FieldsOf<'suggestion-sets'> & { id: string };

/** Sets that are on screen while their save is still under way. */
const useSaving = create<{ sets: IdeaSet[] }>(() => ({ sets: [] }));

function setsOf(childId: string, saved: readonly IdeaSet[], saving: readonly IdeaSet[]): IdeaSet[] {
  const settled = saved.filter((set) => !saving.some(({ id }) => id === set.id));
  return [...settled, ...saving].filter((set) => set.childId === childId);
}

/** Oldest first. */
export const historyOf = (childId: string) =>
  setsOf(childId, useMirror.getState()['suggestion-sets'], useSaving.getState().sets);

export function useLatestSet(childId: string): IdeaSet | undefined {
  const saved = useMirror((mirror) => mirror['suggestion-sets']);
  return setsOf(childId, saved, useSaving().sets).at(-1);
}

/** Shows a set at once, and resolves when it has been saved. */
export async function showSet(fields: FieldsOf<'suggestion-sets'>): Promise<void> {
  const set = { ...fields, id: randomUUID() };
  useSaving.setState(({ sets }) => ({ sets: [...sets, set] }));
  try {
    await store.create('suggestion-sets', fields, set.id);
  } finally {
    useSaving.setState(({ sets }) => ({ sets: sets.filter((other) => other !== set) }));
  }
}
