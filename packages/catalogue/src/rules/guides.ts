import { AGE_BANDS, bandMonths, CHARACTERISTICS, LEARNING_AREAS } from '@planner/shared';
import type { Finding, Problem } from '../finding';
import { CHARACTERISTICS_FILE, guideFile } from '../folder';
import { valuesOf, type Source } from '../load';
import { guideId, type WrittenActivity, type WrittenGuide } from '../schema';
import { bannedMessage, bannedThingIn } from './banned';

function whyNotSuited(activity: WrittenActivity | undefined, { band, area }: WrittenGuide) {
  if (!activity) return 'is not an activity';
  // The built guide drops it, so that a guide never stands in the way of a withdrawal.
  if (activity.withdrawn) return undefined;
  const { from, to } = bandMonths(band);
  const { minAgeMonths, maxAgeMonths, learningAreas } = activity;
  if (minAgeMonths > to || maxAgeMonths < from) {
    return `is for ${minAgeMonths} to ${maxAgeMonths} months`;
  }
  return learningAreas.includes(area) ? undefined : `lacks the area ${area}`;
}

export function* guideFindings(source: Source): Generator<Finding> {
  const activities = new Map(source.activities.map(({ value }) => [value.id, value]));
  const seen = new Set<string>();
  for (const { file, value: guide } of source.guides) {
    const subject = guideId(guide);
    const finding = (problem: Problem) => ({ file, subject, ...problem });
    if (seen.has(subject)) yield finding({ message: 'is written twice: remove one' });
    seen.add(subject);
    if (file !== guideFile(guide)) {
      yield finding({ message: `is in the wrong file: move it to ${guideFile(guide)}` });
    }
    for (const field of ['notice', 'ways'] as const) {
      const thing = bannedThingIn([guide[field]].flat());
      if (thing) yield finding({ field, message: bannedMessage(thing) });
    }
    for (const id of guide.activityIds) {
      const reason = whyNotSuited(activities.get(id), guide);
      if (!reason) continue;
      const message = `has ${id}, which ${reason}: choose one that suits this age and area`;
      yield { ...finding({ field: 'activityIds', message }), others: [id] };
    }
  }
}

export function* missingGuides(source: Source): Generator<Finding> {
  const written = new Set(valuesOf(source.guides).map(guideId));
  for (const band of AGE_BANDS) {
    for (const area of LEARNING_AREAS) {
      const subject = guideId({ band, area });
      if (written.has(subject)) continue;
      yield { file: guideFile({ band }), subject, message: 'has no guide: write one' };
    }
  }
  for (const subject of CHARACTERISTICS) {
    const count = source.characteristics.filter(
      ({ value }) => value.characteristic === subject,
    ).length;
    if (count === 1) continue;
    yield {
      file: CHARACTERISTICS_FILE,
      subject,
      message: `has ${count} guides: write exactly one`,
    };
  }
}
