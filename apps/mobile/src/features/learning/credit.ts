import type { Credit } from '@planner/shared';

/** An educator is named only under a sign-off that the catalogue's build has found valid. */
export function creditLine(credit: Credit | undefined): string {
  if (!credit) return 'Written with AI, and not yet checked by an educator.';
  const educator = `${credit.name}, ${credit.qualification}`;
  return credit.role === 'writer'
    ? `Written by ${educator}`
    : `Written with AI. Reviewed by ${educator}`;
}
