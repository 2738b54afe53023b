import type { CharacteristicGuide } from '@planner/shared';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { isMap, isScalar, isSeq, parseDocument } from 'yaml';
import type { z } from 'zod';
import { CatalogueError, findingLine, type Finding, type Problem } from './finding';
import { CHARACTERISTICS_FILE, SIGN_OFFS_FILE } from './folder';
import {
  activitySchema,
  characteristicSchema,
  guideSchema,
  signOffSchema,
  type SignOff,
  type WrittenActivity,
  type WrittenGuide,
} from './schema';
import { refuseIfHalfWritten } from './write-files';

export interface Filed<T> {
  /** Relative to the catalogue folder, with forward slashes. */
  file: string;
  value: T;
}

/** A catalogue folder's valid entries, and a finding for everything else in it. */
export interface Source {
  activities: Filed<WrittenActivity>[];
  guides: Filed<WrittenGuide>[];
  characteristics: Filed<CharacteristicGuide>[];
  signOffs: Filed<SignOff>[];
  unreadable: Finding[];
  /** Each file as it was read. */
  texts: ReadonlyMap<string, string>;
}

export function schemaProblems(error: z.ZodError): Problem[] {
  return error.issues.map(({ path: [field, place], message }) => ({
    field: field?.toString(),
    message: typeof place === 'number' ? `item ${place + 1} ${message}` : message,
  }));
}

function yamlFilesIn(folder: string, under: string): string[] {
  if (!existsSync(join(folder, under))) return [];
  return readdirSync(join(folder, under), { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.ya?ml$/.test(name))
    .map((name) => `${under}/${name.replaceAll(sep, '/')}`)
    .sort();
}

function subjectOf(entry: unknown, place: number): string {
  const name = isMap(entry) && (entry.get('id', true) ?? entry.get('area', true));
  return isScalar(name) ? String(name.value) : `entry ${place + 1}`;
}

function readList<T>(file: string, text: string, schema: z.ZodType<T>, unreadable: Finding[]) {
  const document = parseDocument(text);
  const entries = isSeq(document.contents) ? document.contents.items : [];
  // The parser's later errors are mostly echoes of its first.
  const [error] = [...document.errors, ...document.warnings];
  if (error) {
    const place = entries.findLastIndex(({ range }) => range[0] <= error.pos[0]);
    unreadable.push({
      file,
      subject: subjectOf(entries[place], Math.max(place, 0)),
      message: `${error.message.split('\n')[0]} check the indentation, and quote text that holds a colon or starts with a symbol`,
    });
    return [];
  }
  let values: unknown;
  try {
    values = document.toJS({ maxAliasCount: 0 }) ?? [];
  } catch (failure) {
    if (!(failure instanceof ReferenceError)) throw failure;
    const message = 'holds a YAML alias: write it out, and quote text that starts with *';
    unreadable.push({ file, subject: 'the file', message });
    return [];
  }
  if (!Array.isArray(values)) {
    const message = 'must be a list: start each entry with "- "';
    unreadable.push({ file, subject: 'the file', message });
    return [];
  }
  return values.flatMap((value, place): Filed<T>[] => {
    const result = schema.safeParse(value);
    if (result.success) return [{ file, value: result.data }];
    const subject = subjectOf(entries[place], place);
    for (const problem of schemaProblems(result.error)) {
      unreadable.push({ file, subject, ...problem });
    }
    return [];
  });
}

export function loadSource(folder: string): Source {
  if (!existsSync(join(folder, 'activities'))) {
    throw new CatalogueError(`${folder} is not a catalogue: it has no activities folder.`);
  }
  refuseIfHalfWritten(folder);
  const unreadable: Finding[] = [];
  const texts = new Map<string, string>();
  const read = <T>(files: string[], schema: z.ZodType<T>) =>
    files
      .filter((file) => existsSync(join(folder, file)))
      .flatMap((file) => {
        const text = readFileSync(join(folder, file), 'utf8');
        texts.set(file, text);
        return readList(file, text, schema, unreadable);
      });
  const guideFiles = yamlFilesIn(folder, 'guides').filter((file) => file !== CHARACTERISTICS_FILE);
  return {
    activities: read(yamlFilesIn(folder, 'activities'), activitySchema),
    guides: read(guideFiles, guideSchema),
    characteristics: read([CHARACTERISTICS_FILE], characteristicSchema),
    signOffs: read([SIGN_OFFS_FILE], signOffSchema),
    unreadable,
    texts,
  };
}

/** For work that would lose an entry if it couldn't be read. */
export function loadWholeSource(folder: string): Source {
  const source = loadSource(folder);
  if (source.unreadable.length === 0) return source;
  throw new CatalogueError(
    'The catalogue has entries that cannot be read. Mend them first.',
    source.unreadable.map(findingLine),
  );
}

export const valuesOf = <T>(entries: readonly Filed<T>[]) => entries.map(({ value }) => value);

export const offered = ({ activities }: Pick<Source, 'activities'>) =>
  activities.filter(({ value }) => !value.withdrawn);
