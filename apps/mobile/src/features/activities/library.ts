import type { Activity, Catalogue } from '@planner/shared';

export interface Library {
  catalogue: Catalogue;
  own: Activity[];
  all: Activity[];
  byId: ReadonlyMap<string, Activity>;
}

export function makeLibrary(catalogue: Catalogue, own: Activity[]): Library {
  const all = [...own, ...catalogue.activities];
  return { catalogue, own, all, byId: new Map(all.map((activity) => [activity.id, activity])) };
}

export const lookUp = (library: Library, ids: readonly string[]) =>
  ids.flatMap((id) => library.byId.get(id) ?? []);
