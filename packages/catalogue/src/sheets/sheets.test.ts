import { stringify } from 'csv-stringify/sync';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { exportTables } from '../educator/export';
import { loadSource, valuesOf } from '../load';
import { FERRY, ROLL, SOCKS, sourceOf } from '../test/examples';
import { exampleCatalogue, filesIn } from '../test/folders';
import { exportedRows, importFile, importRows, withCells, type SheetRow } from '../test/sheets';
import { csvText, xlsxBytes } from './write-sheets';

const workbookBytes = (folder: string) =>
  xlsxBytes(Object.values(exportTables(loadSource(folder))));

async function exportedWorkbook(folder: string) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(
    new Uint8Array(await workbookBytes(folder)).buffer,
  );
  const save = async () => new Uint8Array(await workbook.xlsx.writeBuffer());
  return { sheet: workbook.getWorksheet('Activities')!, save };
}

describe('export', () => {
  it('puts the youngest band first, and then the most hazards', () => {
    const source = sourceOf([SOCKS, FERRY, { ...ROLL, minAgeMonths: 17 }]);
    const ids = (...bands: [['18-23']?]) =>
      exportTables(source, ...bands).activities.rows.map(({ id }) => id);
    expect(ids()).toEqual([ROLL.id, FERRY.id, SOCKS.id]);
    expect(ids(['18-23'])).toEqual([FERRY.id, SOCKS.id]);
  });

  it('has wrapped text, and drop-downs that reach the empty rows', async () => {
    const { sheet } = await exportedWorkbook(exampleCatalogue());
    expect(sheet.getCell('H2').alignment.wrapText).toBe(true);
    expect(sheet.getCell('A50').dataValidation.formulae).toEqual(['Choices!$A$2:$A$4']);
    expect(sheet.workbook.getWorksheet('Choices')!.getCell('A4').text).toBe('withdrawn');
  });

  it.each(['=1+1', '+44', '-ish', '@home'])('keeps %s as text, out and back', async (say) => {
    const folder = exampleCatalogue([{ ...SOCKS, say }], []);
    expect((await exportedWorkbook(folder)).sheet.getCell('K2').value).toBe(say);
    const rows = exportedRows(folder);
    expect(rows[0]!['Something to say']).toBe(`'${say}`);
    await importRows(folder, withCells(rows, SOCKS.id, { 'Something to say': `'${say}!` }));
    expect(valuesOf(loadSource(folder).activities)[0]!.say).toBe(`${say}!`);
  });
});

it('finds no change in an unedited export, whatever its text', async () => {
  const pieces = [
    'a',
    'É',
    'e\u0301',
    ' ',
    '\u00a0',
    ',',
    ';',
    '"',
    '’',
    "'",
    '=',
    '-',
    '1. ',
    '• ',
    ': ',
    ' #',
    '…',
    '🦊',
    'none',
    '<b>',
    '&',
  ];
  const text = fc
    .string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength: 6 })
    .map((each) => each.trim())
    .filter((each) => /\p{L}/u.test(each));
  const texts = (count: number) => fc.uniqueArray(text, { minLength: count, maxLength: count });
  const fields = fc.record({
    title: text,
    say: text,
    safety: text,
    keywords: texts(2),
    materials: texts(1),
    steps: texts(3),
  });
  await fc.assert(
    fc.asyncProperty(fields, async (odd) => {
      const folder = exampleCatalogue([{ ...SOCKS, ...odd }], []);
      const csv = csvText(exportTables(loadSource(folder)).activities);
      expect((await importFile(folder, 'a.csv', csv)).edits).toEqual([]);
      expect((await importFile(folder, 'a.xlsx', await workbookBytes(folder))).edits).toEqual([]);
    }),
    { seed: 1, numRuns: 15 },
  );
}, 30_000);

const gridOf = (rows: SheetRow[]) => [
  Object.keys(rows[0]!),
  ...rows.map((row) => Object.values(row)),
];
const eachCell = (grid: string[][], change: (cell: string) => string) =>
  stringify(grid.map((cells) => cells.map(change)));

it.each<[string, (grid: string[][]) => string]>([
  ['semicolons and a byte-order mark', (grid) => stringify(grid, { delimiter: ';', bom: true })],
  [
    'tabs and Windows line endings',
    (grid) => stringify(grid, { delimiter: '\t' }).replaceAll('\n', '\r\n'),
  ],
  [
    'a title and blank rows',
    (grid) => stringify([['My review'], [], ...grid.flatMap((cells) => [cells, ['', '']])]),
  ],
  ['moved columns', (grid) => stringify(grid.map((cells) => cells.toReversed()))],
  ['a column of notes', (grid) => stringify(grid.map((cells) => ['Notes', ...cells]))],
  [
    'curly quotes and stray spaces',
    (grid) => eachCell(grid, (cell) => ` ${cell.replaceAll("'", '’').replaceAll(' ', '\u00a0 ')} `),
  ],
  [
    'other letter case',
    ([headings, ...rows]) =>
      eachCell([headings!.map((cell) => cell.toLowerCase()), ...rows], (cell) =>
        /^[a-z]/.test(cell) && !cell.includes(',') ? cell.toUpperCase() : cell,
      ),
  ],
  ['commas between choices', (grid) => eachCell(grid, (cell) => cell.replaceAll(';', ','))],
  [
    'units and decimals',
    (grid) => eachCell(grid, (cell) => cell.replace(/^30$/, '30 Months').replace(/^5$/, '5,0')),
  ],
])('reads a sheet with %s as it reads a clean one', async (_, save) => {
  const [clean, odd] = [exampleCatalogue(), exampleCatalogue()];
  const rows = withCells(exportedRows(clean), SOCKS.id, {
    Verdict: 'rewritten',
    'Why it helps': "It's all in the timing.",
  });
  await importRows(clean, rows);
  expect((await importFile(odd, 'sheet.CSV', save(gridOf(rows)))).changes).toHaveLength(1);
  expect(filesIn(odd)).toEqual(filesIn(clean));
});

describe('refusals', () => {
  it.each<[ExcelJS.CellValue, string]>([
    [new Date(0), 'was turned into a date'],
    [{ formula: '2+3', result: 5 }, 'holds a formula'],
  ])('names a cell that holds %j', async (value, message) => {
    const folder = exampleCatalogue();
    const { sheet, save } = await exportedWorkbook(folder);
    Object.assign(sheet.getCell('C2'), { value, style: {} });
    await expect(importFile(folder, 'a.xlsx', await save())).rejects.toThrow(
      `Activities row 2, column "Youngest age (months)": ${message}`,
    );
  });

  function zipClaiming(size: number) {
    const zip = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(100_000) }));
    zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
    return zip;
  }

  it.each<[string, (csv: string) => string | Uint8Array, string]>([
    ['a.csv', (csv) => csv.replace('Hazards', 'Dangers'), 'row 1: column "Hazards" is missing'],
    ['a.csv', (csv) => csv.replace('Signed so far', 'Verdict'), 'column "Verdict" appears twice'],
    ['a.csv', (csv) => `${csv}"approved`, 'Row 5 is not valid CSV'],
    ['a.csv', (csv) => `${csv}approved\n`, 'row 5: has only one cell filled in'],
    ['a.csv', () => Buffer.from('Zoë', 'latin1'), 'Save it as "CSV UTF-8"'],
    ['a.csv', () => '', 'No row has the exported headings'],
    ['a.csv', () => new Uint8Array(20_000_001), 'is over 20 MB'],
    ['a.xlsx', () => zipClaiming(200_000_001), 'unpacks to more than 200 MB'],
    ['a.xlsx', () => zipClaiming(10), 'too many bytes'],
    ['a.xlsx', (csv) => csv, 'not a readable workbook'],
    ['a.ods', (csv) => csv, 'must be an Excel workbook'],
  ])('refuses bad file %#', async (name, spoil, message) => {
    const folder = exampleCatalogue();
    const content = spoil(stringify(gridOf(exportedRows(folder))));
    await expect(importFile(folder, name, content)).rejects.toThrow(message);
  });
});
