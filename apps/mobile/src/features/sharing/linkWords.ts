import {
  dateInWords,
  momentInWords,
  plural,
  toCalendarDate,
  type ShareLink,
} from '@planner/shared';

export function standingOf({ revoked, expiresAt }: ShareLink, now: Date) {
  if (revoked) return 'revoked';
  return expiresAt && Date.parse(expiresAt) <= now.getTime() ? 'expired' : 'active';
}

export const scopeInWords = ({ scopeFrom }: ShareLink) =>
  scopeFrom ? `Memories from ${dateInWords(scopeFrom)}` : 'All memories';

const dayOf = (instant: string) => dateInWords(toCalendarDate(new Date(instant)));

export function lifeInWords(link: ShareLink, now: Date): string {
  const { createdAt, expiresAt } = link;
  const made = `Made ${dayOf(createdAt)}`;
  const standing = standingOf(link, now);
  if (standing === 'revoked') return `${made} · revoked`;
  if (!expiresAt) return `${made} · no end date`;
  return `${made} · ${standing === 'expired' ? 'expired' : 'works until'} ${dayOf(expiresAt)}`;
}

export const viewsInWords = ({ lastViewedAt }: ShareLink, now: Date) =>
  lastViewedAt
    ? `Last viewed ${momentInWords(new Date(lastViewedAt), toCalendarDate(now))}`
    : 'Not viewed';

export const unsentRevokesInWords = (count: number) =>
  `${plural(count, 'revoked link is', 'revoked links are')} still active`;
