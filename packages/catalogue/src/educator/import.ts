import { plural } from '@planner/shared';
import { checkSource } from '../check';
import { CatalogueError, findingLine, type Finding } from '../finding';
import { loadWholeSource, offered, valuesOf } from '../load';
import { newShortfalls } from '../rules/coverage';
import { idOf } from '../schema';
import { readGrids } from '../sheets/read-sheets';
import { rowProblemLine, rowsIn } from '../sheets/rows';
import type { FileEdit } from '../write-files';
import { changesIn, type Change, type Signer } from './changes';
import { fileEdits, withChanges } from './file-edits';

export interface ImportPlan {
  rowCount: number;
  changes: Change[];
  edits: FileEdit[];
  /** Worth knowing, but no reason to stop. */
  notes: string[];
}

const MOST_PROBLEMS_SHOWN = 100;

/** The findings that this sheet brings or would sign. Faults elsewhere don't hold it up. */
function problemsWith(changes: readonly Change[], findings: readonly Finding[]): string[] {
  const byId = new Map(changes.map((change) => [idOf(change.after), change]));
  const lines = findings.flatMap((finding) => {
    const own = byId.get(finding.subject);
    if (own) return [rowProblemLine(own.row, finding)];
    const cause = finding.others
      ?.map((id) => byId.get(id))
      .find((other) => other && other.after !== other.before);
    return cause
      ? [rowProblemLine(cause.row, { message: `clashes with ${findingLine(finding)}` })]
      : [];
  });
  return [...new Set(lines)];
}

/** Works out everything that importing a sheet would do, and writes nothing. */
export async function planImport(
  path: string,
  {
    folder,
    signer,
    progress,
  }: { folder: string; signer: Signer; progress: (step: string) => void },
): Promise<ImportPlan> {
  progress('Reading the sheet');
  const { rows, notes } = rowsIn(await readGrids(path));

  progress(`Comparing ${plural(rows.length, 'row')} with the catalogue`);
  const source = loadWholeSource(folder);
  const { changes, problems } = changesIn(rows, source, signer);

  progress(`Checking ${plural(changes.length, 'change')}`);
  const changed = withChanges(source, changes);
  const findings = changes.length > 0 ? checkSource(changed) : [];
  const allProblems = [...problems, ...problemsWith(changes, findings)];
  if (allProblems.length > 0) {
    const shown =
      allProblems.length > MOST_PROBLEMS_SHOWN
        ? `, of which the first ${MOST_PROBLEMS_SHOWN} are above`
        : '';
    throw new CatalogueError(
      `${plural(allProblems.length, 'problem')}${shown}. Nothing was written.`,
      allProblems.slice(0, MOST_PROBLEMS_SHOWN),
    );
  }

  const gaps = newShortfalls(valuesOf(offered(source)), valuesOf(offered(changed)));
  return {
    rowCount: rows.length,
    changes,
    edits: fileEdits(source, changed, changes),
    notes: [...notes, ...gaps.map((gap) => `This leaves a gap in ${findingLine(gap)}`)],
  };
}
