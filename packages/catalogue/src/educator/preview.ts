import { idOf } from '../schema';
import { cellText } from '../sheets/columns';
import { creditLine } from '../sign-offs';
import type { Change } from './changes';

function outcome({ before, after, edited, signOff }: Change): string {
  const withdrawn = 'withdrawn' in after;
  const wasWithdrawn = before !== undefined && 'withdrawn' in before;
  const events = [
    !before && 'new',
    edited.length > 0 && 'edited',
    withdrawn && 'withdrawn',
    wasWithdrawn && !withdrawn && 'offered again',
    before && before !== after && 'version' in after && `version ${after.version}`,
    signOff && !withdrawn && `"${creditLine(signOff)}"`,
    !signOff && !withdrawn && edited.length > 0 && 'names nobody, as it has no verdict',
  ];
  return events.filter(Boolean).join(', ');
}

/** One change in words: what becomes of the row, then the lines that go and those that come. */
export function previewLines(change: Change): string[] {
  const { row, before, after, edited } = change;
  const differences = edited.flatMap((column) => {
    const [old = [], now = []] = [before ?? after, after].map((entry) =>
      cellText(column, entry).split('\n'),
    );
    const only = (some: string[], others: string[], label: string) =>
      some
        .filter((line) => !others.includes(line))
        .map((line) => `      ${label} ${line || '(empty)'}`);
    return [`    ${column.heading}`, ...only(old, now, 'was:'), ...only(now, old, 'now:')];
  });
  return [`${row.place}, ${idOf(after)}: ${outcome(change)}`, ...differences];
}
