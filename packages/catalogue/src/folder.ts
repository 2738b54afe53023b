import { bandOf } from '@planner/shared';
import { dirname, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { WrittenActivity, WrittenGuide } from './schema';

export const CHARACTERISTICS_FILE = 'guides/characteristics.yaml';
export const SIGN_OFFS_FILE = 'sign-offs.yaml';

/** The folder given, or else the one in CATALOGUE_DIR, or else this package's own. */
export function catalogueFolder(folder = process.env.CATALOGUE_DIR): string {
  return folder ? resolve(folder) : dirname(dirname(fileURLToPath(import.meta.url)));
}

export const activityFile = ({ minAgeMonths, interestTags }: WrittenActivity) =>
  `activities/${bandOf(minAgeMonths)}/${interestTags[0]}.yaml`;

export const guideFile = ({ band }: Pick<WrittenGuide, 'band'>) => `guides/${band}.yaml`;

/** pnpm runs a script from the workspace's root, and passes on where the person really was. */
export const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);
