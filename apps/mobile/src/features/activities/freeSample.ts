import { FREE_BROWSE_LIMIT, isOfferedAt, seededDraw, type Catalogue } from '@planner/shared';

/** The activities that open without a plan. No search or filter changes which they are. */
export function freeSampleIds({ activities }: Catalogue, age: number): Set<string> {
  const ids = activities.filter((activity) => isOfferedAt(activity, age)).map(({ id }) => id);
  return new Set(
    ids.sort((a, b) => seededDraw(0, a) - seededDraw(0, b)).slice(0, FREE_BROWSE_LIMIT),
  );
}
