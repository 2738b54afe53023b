import type { FieldsOf } from '@planner/shared';
import { randomUUID } from 'expo-crypto';
import { useMemo, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { useMirror } from '@/data/mirror';
import { store } from '@/data/store';

export type IdeaSet = FieldsOf<'suggestion-sets'> & { id: string };

/** Sets that are on screen while their save is still under way. */
const useSaving = create<{ sets: IdeaSet[] }>(() => ({ sets: [] }));

/** Oldest first. */
export function historyOf(childId: string): IdeaSet[] {
  const saving = useSaving.getState().sets.filter((set) => set.childId === childId);
  const savingIds = new Set(saving.map(({ id }) => id));
  const saved: IdeaSet[] = useMirror.getState()['suggestion-sets'];
  return saved.filter((set) => set.childId === childId && !savingIds.has(set.id)).concat(saving);
}

/** A set never changes, so one that has only been saved or synced redraws nothing. */
export function useLatestSet(childId: string): IdeaSet | undefined {
  const id = useSyncExternalStore(onHistoryChange, () => historyOf(childId).at(-1)?.id);
  return useMemo(() => historyOf(childId).find((set) => set.id === id), [childId, id]);
}

function onHistoryChange(listener: () => void): () => void {
  const stops = [useMirror.subscribe(listener), useSaving.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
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
