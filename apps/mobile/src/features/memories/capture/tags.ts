import { foldText } from '@planner/shared';
import { splitTypedList, withoutRepeats } from '@/features/children/typedList';
import type { Draft } from './draft';

/** "#beach #sun" and "Beach, sun" give the same tags, spelt as the family has spelt them before. */
export function tagsOf({ chosen, typed }: Draft['tags'], known: readonly string[]): string[] {
  const asKnown = (tag: string) => known.find((old) => foldText(old) === foldText(tag)) ?? tag;
  return withoutRepeats([...chosen, ...splitTypedList(typed.replaceAll('#', ',')).map(asKnown)]);
}
