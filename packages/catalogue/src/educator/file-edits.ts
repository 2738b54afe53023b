import { isDeepStrictEqual } from 'node:util';
import { parseDocument } from 'yaml';
import { CatalogueError } from '../finding';
import { activityFile, guideFile, SIGN_OFFS_FILE } from '../folder';
import { groupBy } from '../group-by';
import type { Filed, Source } from '../load';
import { isActivity, type Signable } from '../schema';
import type { FileEdit } from '../write-files';
import { entryYaml, mapListItems, revisedYaml } from '../yaml-text';
import type { Change } from './changes';

type Entry = Record<string, unknown>;

const homeOf = (entry: Signable) => (isActivity(entry) ? activityFile(entry) : guideFile(entry));

const entriesByFile = ({ activities, guides, signOffs }: Source) =>
  groupBy<Filed<Entry>, string>([...activities, ...guides, ...signOffs], ({ file }) => [file]);

/** The catalogue after the changes. A new age or main interest moves an activity to another file. */
export function withChanges(source: Source, changes: readonly Change[]): Source {
  const edits = changes.filter(({ before, after }) => before !== after);
  const revisions = new Map(edits.map(({ before, after }) => [before, after]));
  const apply = <T extends Signable>(
    entries: Filed<T>[],
    belongs: (entry: Signable) => entry is T,
  ) => {
    const staying: Filed<T>[] = [];
    const arriving = edits.flatMap(({ before, after }) =>
      !before && belongs(after) ? [after] : [],
    );
    for (const { file, value } of entries) {
      const revision = revisions.get(value) as T | undefined;
      if (revision && homeOf(revision) !== file) arriving.push(revision);
      else staying.push({ file, value: revision ?? value });
    }
    return [...staying, ...arriving.map((value) => ({ file: homeOf(value), value }))];
  };
  const signOffs = changes.flatMap(({ signOff }) =>
    signOff ? [{ file: SIGN_OFFS_FILE, value: signOff }] : [],
  );
  return {
    ...source,
    activities: apply(source.activities, isActivity),
    guides: apply(source.guides, (entry) => 'ways' in entry),
    signOffs: [...source.signOffs, ...signOffs],
  };
}

function editedText(text: string, before: Entry[], after: Entry[], revisions: Map<unknown, Entry>) {
  const inFileStyle = (yaml: string) =>
    text.includes('\r\n') ? yaml.replace(/\r?\n/g, '\r\n') : yaml;
  const unplaced = new Set(after);
  const kept = mapListItems(text, (itemText, place) => {
    const old = before[place] as Entry;
    const entry = revisions.get(old) ?? old;
    if (!unplaced.delete(entry)) return '';
    return entry === old ? itemText : inFileStyle(revisedYaml(itemText, entry));
  });
  if (unplaced.size === 0) return kept;
  const opening = kept.trim() ? kept.replace(/(\r?\n)*$/, inFileStyle('\n\n')) : '';
  return opening + inFileStyle([...unplaced].map(entryYaml).join('\n'));
}

/** The new text of each file that the changes touch. Other entries keep every byte. */
export function fileEdits(source: Source, changed: Source, changes: readonly Change[]): FileEdit[] {
  const revisions = new Map(changes.map(({ before, after }) => [before, after]));
  const [oldFiles, newFiles] = [entriesByFile(source), entriesByFile(changed)];
  return [...new Set([...oldFiles.keys(), ...newFiles.keys()])].flatMap((file): FileEdit[] => {
    const [old = [], wanted = []] = [oldFiles, newFiles].map((files) =>
      files.get(file)?.map(({ value }) => value),
    );
    if (isDeepStrictEqual(old, wanted)) return [];
    const before = source.texts.get(file) ?? null;
    if (wanted.length === 0) return [{ file, before, after: null }];

    const after = editedText(before ?? '', old, wanted, revisions);
    const written = parseDocument(after);
    const trimmed = {
      reviver: (_: unknown, value: unknown) => (typeof value === 'string' ? value.trim() : value),
    };
    if (written.errors.length === 0 && isDeepStrictEqual(written.toJS(trimmed), wanted)) {
      return [{ file, before, after }];
    }
    throw new CatalogueError(
      `${file} can't be edited safely. Start each entry with "- " at the left margin. Nothing was written.`,
    );
  });
}
