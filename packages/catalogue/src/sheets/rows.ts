import { listInWords, termKey } from '@planner/shared';
import { CatalogueError, type Problem } from '../finding';
import { CellError } from './cells';
import { LAYOUTS, STATUS, type Column, type Layout, type Values } from './columns';

/** Tidy text, or the reason why there is none. */
export type Cell = string | CellError;

export interface Grid {
  /** Empty for a CSV file. */
  name: string;
  rows: { number: number; cells: Cell[] }[];
}

export interface Row {
  layout: Layout;
  /** "Activities row 12". */
  place: string;
  values: Values;
  /** The cells that could not be understood. */
  problems: Problem[];
}

const HEADINGS_WITHIN_ROWS = 100;
const FEWEST_HEADINGS = 5;

function columnsUnder(cells: readonly Cell[], { columns }: Layout) {
  const byHeading = new Map(columns.map((column) => [termKey(column.heading), column]));
  return Array.from(cells, (cell) =>
    typeof cell === 'string' ? byHeading.get(termKey(cell)) : undefined,
  );
}

/** The heading row, which may have a title or notes above it. */
export function findHeadings({ rows }: Grid) {
  for (const row of rows.slice(0, HEADINGS_WITHIN_ROWS)) {
    const [best] = LAYOUTS.map((layout) => {
      const columns = columnsUnder(row.cells, layout);
      return { row, layout, columns, known: columns.filter(Boolean).length };
    }).sort((a, b) => b.known - a.known);
    if (best && best.known >= FEWEST_HEADINGS) return best;
  }
  return undefined;
}

export function rowProblemLine({ layout, place }: Row, { field, message }: Problem): string {
  const heading = layout.columns.find((column) => column.field === field)?.heading;
  return `${place}${heading ? `, column "${heading}"` : ''}: ${message}`;
}

function readCells(cells: readonly Cell[], columns: readonly (Column | undefined)[]) {
  const values: Values = {};
  const problems: Problem[] = [];
  columns.forEach((column, place) => {
    if (!column || column === STATUS) return;
    const cell = cells[place] ?? '';
    try {
      if (cell instanceof CellError) throw cell;
      values[column.field] = column.format.read(cell);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems.push({ field: column.field, message: error.message });
    }
  });
  return { values, problems };
}

function headingProblems(layout: Layout, columns: readonly (Column | undefined)[]): string[] {
  return layout.columns.flatMap((column) => {
    const count = columns.filter((other) => other === column).length;
    if (count === 1 || column === STATUS) return [];
    const cure = count
      ? 'appears twice: remove or rename one'
      : 'is missing: put it back, with that heading';
    return `column "${column.heading}" ${cure}`;
  });
}

/** Every row under our headings, with a note of whatever else the file holds and we don't read. */
export function rowsIn(grids: readonly Grid[]): { rows: Row[]; notes: string[] } {
  const notes: string[] = [];
  const tables = grids.flatMap((grid) => {
    const headings = findHeadings(grid);
    if (!headings && !['Instructions', 'Choices'].includes(grid.name)) {
      notes.push(`The sheet "${grid.name}" was not read, as it lacks the exported headings.`);
    }
    return headings ? [{ grid, ...headings }] : [];
  });
  if (tables.length === 0) {
    throw new CatalogueError(
      'No row has the exported headings, such as Verdict, ID and Row code. Start from an export, and for CSV save its Activities or Guides sheet.',
    );
  }

  const rows = tables.flatMap(({ grid, row: headingRow, layout, columns }) => {
    const placeOf = (number: number) => `${grid.name || layout.name} row ${number}`;
    const problems = headingProblems(layout, columns);
    if (problems.length > 0) {
      throw new CatalogueError(
        'Nothing was written.',
        problems.map((problem) => `${placeOf(headingRow.number)}: ${problem}`),
      );
    }
    const extras = headingRow.cells.filter((cell, place) => cell && !columns[place]);
    if (extras.length > 0) {
      notes.push(`Columns not read: ${listInWords(extras.map((cell) => `"${cell}"`))}.`);
    }
    return grid.rows
      .filter(({ number }) => number > headingRow.number)
      .filter(({ cells }) => cells.some((cell, place) => cell && columns[place]))
      .filter(({ cells }) => cells.some((cell, place) => cell !== headingRow.cells[place]))
      .map(({ number, cells }) => ({
        layout,
        place: placeOf(number),
        ...readCells(cells, columns),
      }));
  });
  return { rows, notes };
}
