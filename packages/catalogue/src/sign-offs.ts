import type { Credit } from '@planner/shared';
import { createHash } from 'node:crypto';
import { groupBy } from './group-by';
import { idOf, type Signable, type SignOff } from './schema';

export const hashOf = (value: unknown) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex');

const BOOKKEEPING = new Set(['version', 'withdrawn']);

/** What an educator signs: every word and tag, however its file is laid out. */
export function contentHash(entry: Signable): string {
  const content = Object.entries(entry).filter(
    ([field, value]) => value !== undefined && !BOOKKEEPING.has(field),
  );
  return hashOf(content.sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Looks up the sign-offs that still hold for an entry: those of this very content. */
export function standingSignOffs(signOffs: readonly SignOff[]) {
  const byId = groupBy(signOffs, ({ id }) => [id]);
  return (entry: Signable): SignOff[] => {
    const history = byId.get(idOf(entry));
    if (!history) return [];
    const hash = contentHash(entry);
    const ofThisContent = history.filter((signOff) => signOff.hash === hash);
    // A withdrawal cancels every approval before it.
    const withdrawal = ofThisContent.findLastIndex(({ verdict }) => verdict === 'withdrawn');
    return ofThisContent.slice(withdrawal + 1);
  };
}

/** The writer if there is one, or else the latest reviewer. */
export function creditFrom(standing: readonly SignOff[]): Credit | undefined {
  const signOff = standing.findLast(({ role }) => role === 'writer') ?? standing.at(-1);
  return (
    signOff && { role: signOff.role, name: signOff.name, qualification: signOff.qualification }
  );
}

export const creditLine = ({ role, name, qualification }: Credit) =>
  `${role === 'writer' ? 'Written' : 'Reviewed'} by ${name}, ${qualification}`;
