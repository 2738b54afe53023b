import type { Finding, Problem } from './finding';
import { activityFile } from './folder';
import { offered, valuesOf, type Filed, type Source } from './load';
import { hasPicture } from './pictures';
import { consistencyProblems } from './rules/consistency';
import { coverageFindings, newShortfalls } from './rules/coverage';
import { guideFindings, missingGuides } from './rules/guides';
import { safetyProblems } from './rules/safety';
import { repeatedIds, samenessFindings } from './rules/sameness';
import type { WrittenActivity } from './schema';

function* activityProblems({ file, value }: Filed<WrittenActivity>): Generator<Problem> {
  if (file !== activityFile(value)) {
    yield {
      message: `is filed under the wrong age or interest: move it to ${activityFile(value)}`,
    };
  }
  if (!hasPicture(value.emoji)) {
    yield { field: 'emoji', message: `${value.emoji} has no picture: choose one other emoji` };
  }
  // Breaking a rule is a good reason to be withdrawn.
  if (value.withdrawn) return;
  yield* consistencyProblems(value);
  yield* safetyProblems(value);
}

/** Coverage that only withdrawals have taken away. It is reported, but never fails a release. */
export const withdrawalGaps = (source: Source) =>
  newShortfalls(valuesOf(source.activities), valuesOf(offered(source)));

/** `release` adds the rules that only a finished catalogue can meet. */
export function checkSource(source: Source, { release = false } = {}): Finding[] {
  return [
    ...source.unreadable,
    ...source.activities.flatMap((entry) =>
      [...activityProblems(entry)].map((problem) => ({
        file: entry.file,
        subject: entry.value.id,
        ...problem,
      })),
    ),
    ...repeatedIds(source.activities),
    ...samenessFindings(offered(source)),
    ...guideFindings(source),
    ...(release
      ? [...coverageFindings(valuesOf(source.activities)), ...missingGuides(source)]
      : []),
  ];
}
