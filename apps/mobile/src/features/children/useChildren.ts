import { withLaterSkills, type PlayProfile } from '@planner/shared';
import { useMirror } from '@/data/mirror';
import { definePreference } from '@/data/preference';
import type { Stored } from '@/data/rows';

export type Child = Stored<'children'>;

export const chosenChildId = definePreference<string | null>('children.chosen', null);

export const useChildren = () => useMirror((mirror) => mirror.children);

export const useChild = (id: string | undefined) => useChildren().find((child) => child.id === id);

/** The child that every screen is about. Undefined only when there are no children. */
export function useActiveChild(): Child | undefined {
  const children = useChildren();
  return useChild(chosenChildId.useValue() ?? undefined) ?? children[0];
}

export const profileOf = (child: Child): PlayProfile => ({
  ...child,
  notYet: withLaterSkills(child.notYet),
});
