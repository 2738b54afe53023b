import type { Activity, AreaGuide, Catalogue } from '@planner/shared';
import { catalogueFolder } from './folder';
import { loadSource, loadWholeSource, valuesOf } from './load';
import { hasPicture, picturesFor } from './pictures';
import type { Signable } from './schema';
import { creditFrom, hashOf, standingSignOffs } from './sign-offs';

export interface BuildOptions {
  /** Leave out entries that can't be read, in place of throwing. For development only. */
  skipInvalid?: boolean;
  /** By default the folder in CATALOGUE_DIR, or else this package's own. */
  folder?: string;
}

export function buildCatalogue({ skipInvalid = false, folder }: BuildOptions = {}): Catalogue {
  const source = (skipInvalid ? loadSource : loadWholeSource)(catalogueFolder(folder));
  const standing = standingSignOffs(valuesOf(source.signOffs));
  const credited = (entry: Signable) => {
    const credit = creditFrom(standing(entry));
    return credit && { credit };
  };

  const activities = valuesOf(source.activities)
    .filter(({ emoji }) => !skipInvalid || hasPicture(emoji))
    .map(
      (activity) =>
        ({
          ...activity,
          source: 'catalogue',
          ...credited(activity),
        }) satisfies Activity,
    );
  const offeredIds = new Set(activities.filter(({ withdrawn }) => !withdrawn).map(({ id }) => id));
  const guides = valuesOf(source.guides).map((guide): AreaGuide => ({
    ...guide,
    activityIds: guide.activityIds.filter((id) => offeredIds.has(id)),
    ...credited(guide),
  }));

  const content = {
    activities,
    guides,
    characteristics: valuesOf(source.characteristics),
    pictures: picturesFor(new Set(activities.map(({ emoji }) => emoji))),
  };
  return { version: hashOf(content).slice(0, 16), ...content };
}
