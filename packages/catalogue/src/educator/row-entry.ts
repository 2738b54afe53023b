import { foldedWords, termKey } from '@planner/shared';
import type { Problem } from '../finding';
import { groupBy } from '../group-by';
import { schemaProblems, valuesOf, type Source } from '../load';
import { activitySchema, guideSchema, idOf, type Signable } from '../schema';
import { tidy } from '../sheets/cells';
import { ACTIVITY_LAYOUT, cellText, fingerprint, rowCode, type Values } from '../sheets/columns';
import type { Row } from '../sheets/rows';

/** Stops work on one row. The import goes on, to report every row's problems at once. */
export class RowRefusal extends Error {
  constructor(readonly problems: Problem[]) {
    super(problems[0]?.message);
  }
}

export const refusal = (field: string | undefined, message: string) =>
  new RowRefusal([{ field, message }]);

/** The catalogue's spelling of whatever differs from the sheet only in quotes or spacing. */
function keptSpelling(typed: unknown, current: unknown): unknown {
  if (Array.isArray(typed)) return typed.map((item) => keptSpelling(item, current));
  return [current].flat().find((old) => typeof old === 'string' && tidy(old) === typed) ?? typed;
}

function contentOf({ layout, values }: Row, current?: Values): Values {
  const content: Values = {};
  for (const column of layout.content) {
    const { field } = column;
    const untouched =
      current &&
      column.format.write(values[field]) ===
        column.format.write(column.format.read(cellText(column, current)));
    const value = untouched ? current[field] : keptSpelling(values[field], current?.[field]);
    if (value !== undefined) content[field] = value;
  }
  return content;
}

/** Matches rows to the catalogue's entries, and gives each row's content as a valid entry. */
export function rowReader(source: Source) {
  const activities = valuesOf(source.activities);
  const byId = new Map(
    [...activities, ...valuesOf(source.guides)].map((entry) => [idOf(entry), entry]),
  );
  const byTitle = groupBy(activities, ({ title }) => [termKey(title)]);
  const taken = new Set(byId.keys());

  function freshId(title: string): string {
    const words = foldedWords(title)
      .join(' ')
      .match(/[a-z0-9]+/g) ?? ['activity'];
    const stem = words.join('-').slice(0, 70).replace(/-$/, '');
    let id = stem;
    for (let copy = 2; taken.has(id); copy++) id = `${stem}-${copy}`;
    taken.add(id);
    return id;
  }

  function currentEntry({ layout, values }: Row): Signable | undefined {
    if (values.id === undefined) {
      // A sheet can be imported twice, and the second time its new rows are already there.
      const candidates =
        layout === ACTIVITY_LAYOUT ? byTitle.get(termKey(String(values.title))) : undefined;
      const twin = candidates?.find(
        (entry) => fingerprint(layout, entry) === fingerprint(layout, values),
      );
      if (twin && String(values.rowCode).toLowerCase() === rowCode(layout, twin)) {
        throw refusal('id', `is empty: put back ${twin.id}, or delete the row if it is a copy`);
      }
      return twin;
    }
    const current = byId.get(String(values.id).toLowerCase());
    if (current && 'steps' in current === (layout === ACTIVITY_LAYOUT)) return current;
    throw refusal(
      'id',
      `"${values.id}" is not in the catalogue: put the exported ID back, or leave it empty for a new activity`,
    );
  }

  return (row: Row): { current?: Signable; typed: Signable } => {
    const filled = Object.values(row.values).filter((value) => [value ?? []].flat().length > 0);
    if (filled.length + row.problems.length <= 1) {
      throw refusal(undefined, 'has only one cell filled in: finish the row, or delete it');
    }
    if (row.problems.length > 0) throw new RowRefusal(row.problems);
    const current = currentEntry(row);
    const content = contentOf(row, current);
    const result =
      row.layout === ACTIVITY_LAYOUT
        ? activitySchema.safeParse({
            ...content,
            id: current ? idOf(current) : freshId(String(content.title)),
            version: 1,
          })
        : guideSchema.safeParse(content);
    if (!result.success) throw new RowRefusal(schemaProblems(result.error));
    if (current && idOf(current) !== idOf(result.data)) {
      throw refusal('id', "belongs to another age or area: put this guide's own back");
    }
    return { current, typed: result.data };
  };
}
