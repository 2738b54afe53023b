import { listInWords, plural, type Activity } from '@planner/shared';

/** Who stands behind the catalogue, counted from its sign-offs. */
export function describeAuthorship(activities: readonly Activity[]): {
  headline: string;
  text: string;
} {
  const offered = activities.filter((activity) => !activity.withdrawn);
  const credits = offered.flatMap((activity) => activity.credit ?? []);
  const written = credits.filter(({ role }) => role === 'writer').length;
  const educators = [
    ...new Set(credits.map(({ name, qualification }) => `${name} (${qualification})`)),
  ];
  const unsigned = offered.length - credits.length;
  const sentences = [
    credits.length > 0 &&
      `${listInWords(educators)} wrote ${written} and reviewed ${credits.length - written} of them.`,
    unsigned > 0 &&
      `${plural(unsigned, 'activity was', 'activities were')} written with AI and checked by AI against our safety rules, and ${unsigned === 1 ? 'has' : 'have'} not yet been checked by an educator.`,
    'The foot of each activity says which it is.',
  ];
  return {
    headline: `${credits.length.toLocaleString('en-GB')} of ${plural(offered.length, 'activity', 'activities')} signed by an educator`,
    text: sentences.filter(Boolean).join(' '),
  };
}
