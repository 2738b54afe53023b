import { messageOf } from '@planner/shared';
import { CsvError, parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { extname } from 'node:path';
import { finished } from 'node:stream/promises';
import yauzl from 'yauzl';
import { CatalogueError } from '../finding';
import { CellError, tidy } from './cells';
import { findHeadings, type Cell, type Grid } from './rows';

const MEGABYTE = 1_000_000;
const MOST_FILE_MB = 20;
const MOST_UNPACKED_MB = 200;

export function sheetFormat(path: string): 'xlsx' | 'csv' {
  const format = extname(path).slice(1).toLowerCase();
  if (format === 'xlsx' || format === 'csv') return format;
  throw new CatalogueError(`${path} must be an Excel workbook (.xlsx) or a .csv file.`);
}

/** yauzl stops at the first byte past an entry's stated size, so a false size gains nothing. */
async function refuseIfUnpacksTooBig(bytes: Buffer) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries: yauzl.Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  const size = entries.reduce((sum, { uncompressedSize }) => sum + uncompressedSize, 0);
  if (size > MOST_UNPACKED_MB * MEGABYTE) {
    throw new CatalogueError(
      `The workbook unpacks to more than ${MOST_UNPACKED_MB} MB. Remove any pictures and extra sheets.`,
    );
  }
  for (const entry of entries) await finished((await zip.openReadStreamPromise(entry)).resume());
}

function workbookCell({ type, text }: ExcelJS.Cell): Cell {
  const { Formula, Error: Failure, Date: Day } = ExcelJS.ValueType;
  if (type === Day)
    return new CellError('was turned into a date: format the cell as Text and type it again');
  if (type === Formula || type === Failure) {
    return new CellError('holds a formula: format the cell as Text and type the value itself');
  }
  return tidy(text);
}

async function workbookGrids(bytes: Buffer): Promise<Grid[]> {
  const workbook = new ExcelJS.Workbook();
  try {
    await refuseIfUnpacksTooBig(bytes);
    // ExcelJS expands these ranges cell by cell, and one can cover a million rows.
    await workbook.xlsx.load(new Uint8Array(bytes).buffer, {
      ignoreNodes: ['dataValidations', 'mergeCells'],
    });
  } catch (error) {
    if (error instanceof CatalogueError) throw error;
    throw new CatalogueError(
      `The file is not a readable workbook. Save it again as .xlsx, with no password. (${messageOf(error)})`,
    );
  }
  return workbook.worksheets.map((sheet) => {
    const rows: Grid['rows'] = [];
    sheet.eachRow((row, number) => {
      const cells: Cell[] = [];
      row.eachCell((cell, place) => (cells[place - 1] = workbookCell(cell)));
      rows.push({ number, cells });
    });
    return { name: sheet.name, rows };
  });
}

function csvGrid(bytes: Buffer): Grid {
  if (!isUtf8(bytes)) {
    throw new CatalogueError(
      'The file is not UTF-8, so its pictures and accents may be lost. Save it as "CSV UTF-8" or as .xlsx.',
    );
  }
  const read = (delimiter: string, options = {}): Grid => ({
    name: '',
    rows: parse(bytes, {
      delimiter,
      bom: true,
      relax_column_count: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      ...options,
    }).map((cells, place) => ({ number: place + 1, cells: cells.map(tidy) })),
  });
  // The separator is whichever one splits a row into our headings.
  const opening = { to: 100, relax_quotes: true, skip_records_with_error: true };
  const delimiter = [',', ';', '\t'].find((each) => findHeadings(read(each, opening)));
  try {
    return delimiter ? read(delimiter, { trim: true }) : { name: '', rows: [] };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CatalogueError(
      `Row ${Number(error.records) + 1} is not valid CSV. Save the file again from a spreadsheet. (${error.message})`,
    );
  }
}

export async function readGrids(path: string): Promise<Grid[]> {
  const format = sheetFormat(path);
  if (statSync(path).size > MOST_FILE_MB * MEGABYTE) {
    throw new CatalogueError(
      `${path} is over ${MOST_FILE_MB} MB. Remove any pictures, or send one age band at a time.`,
    );
  }
  const bytes = readFileSync(path);
  return format === 'xlsx' ? workbookGrids(bytes) : [csvGrid(bytes)];
}
