import { listInWords, plural } from '@planner/shared';
import type { UnsentWrite } from '@/data/outbox';

export interface Backlog {
  memories: number;
  others: number;
  /** Why the queue gave up on something, until the carer retries. */
  problem: string | null;
}

/** Counts records, since one that was edited twice is still one thing to back up. */
export function backlogOf(unsent: readonly UnsentWrite[]): Backlog {
  const count = (ofMemories: boolean) =>
    new Set(
      unsent
        .filter(({ kind }) => (kind === 'memories') === ofMemories)
        .map(({ recordId }) => recordId),
    ).size;
  return {
    memories: count(true),
    others: count(false),
    problem: unsent.find(({ problem }) => problem)?.problem ?? null,
  };
}

/** "2 memories and 1 other change", or nothing. */
export function backlogInWords({ memories, others }: Backlog): string {
  const parts = [
    memories > 0 && plural(memories, 'memory', 'memories'),
    others > 0 && plural(others, memories > 0 ? 'other change' : 'change'),
  ];
  return listInWords(parts.filter((part) => part !== false));
}
