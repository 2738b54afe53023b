import { create } from 'zustand';
import type { Database } from './database';
import { readAllValues } from './keyValues';
import { listRecords } from './records';
import type { Stored } from './rows';

/** How many of the newest records of each kind are kept in memory; -1 is all of them. */
const MIRRORED = { children: -1, activities: -1, favourites: -1, 'suggestion-sets': 400 };
type MirroredKind = keyof typeof MIRRORED;
const KINDS = Object.keys(MIRRORED) as MirroredKind[];

type Mirror = { [Kind in MirroredKind]: Stored<Kind>[] } & { values: Record<string, unknown> };

/** The small tables, oldest first, held in memory so that a tap never waits for the database. */
export const useMirror = create<Mirror>(() => ({
  children: [],
  activities: [],
  favourites: [],
  'suggestion-sets': [],
  values: {},
}));

const latestLoads = new Map<MirroredKind, Promise<void>>();

/** Resolves when the mirror shows every write that has been committed so far. */
export const mirrorSettled = () => Promise.all(latestLoads.values());

export async function startMirror(database: Database): Promise<() => void> {
  function load(kind: MirroredKind) {
    const loading = database.read((sql) => listRecords(sql, kind, MIRRORED[kind]));
    latestLoads.set(
      kind,
      loading.then((stored) => useMirror.setState({ [kind]: stored })),
    );
  }
  KINDS.forEach(load);
  useMirror.setState({ values: await database.read(readAllValues) });
  await mirrorSettled();
  const unwatch = KINDS.map((kind) => database.watch([kind], () => load(kind)));
  return () => unwatch.forEach((stopWatching) => stopWatching());
}
