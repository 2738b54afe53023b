import { valuesOf, type Source } from '../load';
import {
  idOf,
  isActivity,
  type Educator,
  type Signable,
  type SignOff,
  type Verdict,
} from '../schema';
import { cellText, fingerprint, rowCode, type Column } from '../sheets/columns';
import { rowProblemLine, type Row } from '../sheets/rows';
import { contentHash, standingSignOffs } from '../sign-offs';
import { refusal, rowReader, RowRefusal } from './row-entry';

export interface Change {
  row: Row;
  before?: Signable;
  /** The same object as `before` when the row is only signed. */
  after: Signable;
  edited: Column[];
  signOff?: SignOff;
}

export type Signer = Educator & { signedAt: string };

const isWithdrawn = (entry?: Signable) => entry !== undefined && 'withdrawn' in entry;

/** Undefined when there is nothing to do: the educator left the row alone. */
function verdictOnExported(row: Row, current: Signable, typed: Signable) {
  const { layout, values } = row;
  const verdict = values.verdict as Verdict | undefined;
  const code = String(values.rowCode ?? '').toLowerCase();
  if (!/^[rw][0-9a-f]{12}$/.test(code)) {
    throw refusal('rowCode', 'is missing or has been altered: put the exported code back');
  }
  const wasEdited = code.slice(1) !== fingerprint(layout, typed);
  if (!wasEdited && !verdict) return undefined;

  // The catalogue may differ from the export just because this sheet was imported before.
  const agrees =
    fingerprint(layout, current) === fingerprint(layout, typed) &&
    (!isWithdrawn(current) || verdict === 'withdrawn' || !verdict);
  if (code !== rowCode(layout, current) && !agrees) {
    throw refusal(
      'rowCode',
      `${idOf(current)} has changed in the catalogue since this export: delete this row, and redo it in a new export`,
    );
  }
  if (verdict === 'rewritten' && !wasEdited) {
    throw refusal('verdict', 'is "rewritten", but nothing in the row has changed: choose approved');
  }
  return { verdict };
}

function verdictOnNew(row: Row, current?: Signable) {
  const withdrawing = row.values.verdict === 'withdrawn';
  if (withdrawing && !current) {
    throw refusal(
      'verdict',
      'is "withdrawn", but the row has no ID: put the ID back, or delete the row',
    );
  }
  if (withdrawing) return { verdict: 'withdrawn' as const };
  return current ? undefined : { verdict: 'rewritten' as const };
}

function revised(current: Signable, typed: Signable, withdrawn: boolean): Signable {
  if (!isActivity(current) || !isActivity(typed)) return typed;
  return { ...typed, version: current.version + 1, ...(withdrawn && { withdrawn }) };
}

/** What a sheet's rows would change, and a line for each thing that stands in the way. */
export function changesIn(rows: readonly Row[], source: Source, signer: Signer) {
  const readRow = rowReader(source);
  const standing = standingSignOffs(valuesOf(source.signOffs));
  const rowsById = new Map<string, Row>();

  function signOffFor(verdict: Verdict, before: Signable | undefined, after: Signable) {
    const alreadySigned =
      verdict === 'withdrawn'
        ? isWithdrawn(before)
        : standing(after).some(
            (old) =>
              old.name === signer.name &&
              old.qualification === signer.qualification &&
              (old.role === 'writer' || verdict === 'approved'),
          );
    if (alreadySigned) return undefined;
    const role = verdict === 'rewritten' ? 'writer' : 'reviewer';
    return {
      id: idOf(after),
      verdict,
      role,
      ...signer,
      hash: contentHash(after),
    } satisfies SignOff;
  }

  function changeFor(row: Row): Change[] {
    const { current, typed } = readRow(row);
    const twin = rowsById.get(idOf(typed));
    if (twin) {
      throw refusal(
        'id',
        `is the same as in ${twin.place}: delete one, or empty the ID if this is a new activity`,
      );
    }
    rowsById.set(idOf(typed), row);

    const decision =
      current && row.values.id
        ? verdictOnExported(row, current, typed)
        : verdictOnNew(row, current);
    if (!decision) return [];
    const { verdict } = decision;
    const edited = row.layout.content.filter(
      (column) => current && cellText(column, current) !== cellText(column, typed),
    );
    const withdrawn = verdict ? verdict === 'withdrawn' : isWithdrawn(current);
    const unchanged = edited.length === 0 && withdrawn === isWithdrawn(current);
    let after = typed;
    if (current) after = unchanged ? current : revised(current, typed, withdrawn);
    const signOff = verdict && signOffFor(verdict, current, after);
    return after === current && !signOff ? [] : [{ row, before: current, after, edited, signOff }];
  }

  const problems: string[] = [];
  const changes = rows.flatMap((row) => {
    try {
      return changeFor(row);
    } catch (error) {
      if (!(error instanceof RowRefusal)) throw error;
      problems.push(...error.problems.map((problem) => rowProblemLine(row, problem)));
      return [];
    }
  });
  return { changes, problems };
}
