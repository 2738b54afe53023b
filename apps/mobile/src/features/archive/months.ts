import { monthOf } from '@planner/shared';
import type { ListedMemory } from './queries';

export interface MonthHeading {
  /** YYYY-MM, which also serves as the row's key. */
  id: string;
  /** The children who have a memory listed in it. */
  childIds: string[];
}

/** Puts a heading before each month of a list that is already in order. */
export function withMonthHeadings<Memory extends Pick<ListedMemory, 'takenOn' | 'childId'>>(
  memories: readonly Memory[],
): (MonthHeading | Memory)[] {
  const rows: (MonthHeading | Memory)[] = [];
  let heading: MonthHeading | undefined;
  for (const memory of memories) {
    const month = monthOf(memory.takenOn);
    if (heading?.id !== month) rows.push((heading = { id: month, childIds: [] }));
    if (!heading.childIds.includes(memory.childId)) heading.childIds.push(memory.childId);
    rows.push(memory);
  }
  return rows;
}
