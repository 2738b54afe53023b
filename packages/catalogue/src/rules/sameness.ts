import { foldedWords, termKey } from '@planner/shared';
import type { Finding } from '../finding';
import { groupBy } from '../group-by';
import type { Filed } from '../load';
import type { WrittenActivity } from '../schema';

type Entry = Filed<WrittenActivity>;

const MOST_USES = 2;
const RUN_LENGTH = 4;
const MOST_SHARED_RUNS = 0.3;

/** A finding for each member of every group that is too big, so that each file's owner sees it. */
function* overused(groups: Map<string, Entry[]>, most: number, field: string, cure: string) {
  for (const group of groups.values()) {
    if (group.length <= most) continue;
    for (const entry of group) {
      const others = group.slice(0, 4).filter((other) => other !== entry);
      const names = others.map(({ file, value }) => `${value.id} (${file})`).join(', ');
      yield {
        file: entry.file,
        subject: entry.value.id,
        field,
        message: `repeats ${names}: ${cure}`,
        others: others.map(({ value }) => value.id),
      };
    }
  }
}

export function repeatedIds(entries: readonly Entry[]): Finding[] {
  const byId = groupBy(entries, ({ value }) => [value.id]);
  return [...overused(byId, 1, 'id', 'give the newer one an id of its own')];
}

function wordRuns({ steps }: WrittenActivity): Set<string> {
  return new Set(
    steps
      .map(foldedWords)
      .flatMap((words) =>
        words
          .slice(RUN_LENGTH - 1)
          .map((_, start) => words.slice(start, start + RUN_LENGTH).join(' ')),
      ),
  );
}

function* overlappingSteps(entries: readonly Entry[]): Generator<Finding> {
  const all = entries.map((entry, place) => ({ ...entry, place, runs: wordRuns(entry.value) }));
  const byRun = groupBy(all, ({ runs }) => runs);
  for (const one of all) {
    const earlier = (run: string) => byRun.get(run)?.filter(({ place }) => place < one.place) ?? [];
    for (const [other, shared] of groupBy(one.runs, earlier)) {
      const share = shared.length / Math.min(one.runs.size, other.runs.size);
      if (share <= MOST_SHARED_RUNS) continue;
      yield {
        file: one.file,
        subject: one.value.id,
        field: 'steps',
        message: `share ${Math.round(share * 100)}% of their four-word runs with ${other.value.id} (${other.file}): make it a different game`,
        others: [other.value.id],
      };
    }
  }
}

export function* samenessFindings(entries: readonly Entry[]): Generator<Finding> {
  const byTitle = groupBy(entries, ({ value }) => [termKey(value.title)]);
  yield* overused(byTitle, 1, 'title', 'rename one, or replace it if it is the same game');
  for (const field of ['steps', 'say', 'why', 'easier', 'harder'] as const) {
    const byText = groupBy(entries, ({ value }) =>
      [value[field]].flat().map((text) => foldedWords(text).join(' ')),
    );
    yield* overused(byText, MOST_USES, field, 'write words that fit only this game');
  }
  yield* overlappingSteps(entries);
}
