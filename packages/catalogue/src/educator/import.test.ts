import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildCatalogue } from '../build';
import { checkSource } from '../check';
import { loadSource, valuesOf } from '../load';
import { FERRY, ROLL, SOCKS } from '../test/examples';
import { exampleCatalogue, filesIn } from '../test/folders';
import {
  asNewRow,
  exportedRows,
  importRows,
  SIGNER,
  withCells,
  type SheetRow,
} from '../test/sheets';
import { previewLines } from './preview';

const BALLS = 'activities/18-23/balls.yaml';
const { name, qualification } = SIGNER;
const WRITER = { role: 'writer', name, qualification };
const REVIEWER = { role: 'reviewer', name, qualification };
const OTHER_SIGNER = { ...SIGNER, name: 'Made-up Mo' };

let folder: string;
let rows: SheetRow[];

beforeEach(() => {
  folder = exampleCatalogue();
  rows = exportedRows(folder);
});

const built = (id: string) => buildCatalogue({ folder }).activities.find((each) => each.id === id)!;
const importSocks = (cells: SheetRow, signer = SIGNER) =>
  importRows(folder, withCells(rows, SOCKS.id, cells), signer);
const editByHand = (from: string, to: string) =>
  writeFileSync(join(folder, BALLS), filesIn(folder)[BALLS]!.replace(from, to));

function mixedSheet() {
  const edited = withCells(rows, SOCKS.id, {
    Verdict: 'rewritten',
    'Make it harder': 'Use the other hand.',
  });
  return [...withCells(edited, FERRY.id, { Verdict: 'approved' }), asNewRow(rows[1]!)];
}

describe('credit', () => {
  it('goes to an edit, an approval and a new row, and to no other', async () => {
    await importRows(folder, mixedSheet());
    expect(
      buildCatalogue({ folder }).activities.map(({ id, version, credit }) => [id, version, credit]),
    ).toEqual([
      [SOCKS.id, 2, WRITER],
      [ROLL.id, 1, undefined],
      ['zoes-hat-drop', 1, WRITER],
      [FERRY.id, 1, REVIEWER],
    ]);
    expect(valuesOf(loadSource(folder).signOffs)).toMatchObject([SIGNER, SIGNER, SIGNER]);
  });

  it('is not given for an edit with no verdict, until the verdict follows', async () => {
    const { changes } = await importSocks({ 'Minutes of play': '7' });
    expect(previewLines(changes[0]!)).toEqual([
      'Activities row 3, sock-toss: edited, version 2, names nobody, as it has no verdict',
      '    Minutes of play',
      '      was: 5',
      '      now: 7',
    ]);
    expect(built(SOCKS.id).credit).toBeUndefined();
    await importSocks({ 'Minutes of play': '7', Verdict: 'approved' });
    expect(built(SOCKS.id)).toMatchObject({ minutes: 7, version: 2, credit: REVIEWER });
  });

  it('outlasts a change of layout, but not a change of words', async () => {
    await importSocks({ Verdict: 'approved' });
    editByHand('title: Sock toss', 'title: "Sock toss"');
    expect(built(SOCKS.id).credit).toEqual(REVIEWER);
    editByHand('one step', 'ten steps');
    expect(built(SOCKS.id).credit).toBeUndefined();
  });

  it('does not pass to whoever imports a later export', async () => {
    await importSocks({ Verdict: 'approved' });
    const later = exportedRows(folder);
    expect(later[1]!['Signed so far']).toBe('Reviewed by Fictional Fran, Imaginary Diploma');
    expect((await importRows(folder, later, OTHER_SIGNER)).changes).toEqual([]);
  });

  it('goes to a guide too', async () => {
    const cells = { Verdict: 'rewritten', 'What you might notice': 'They climb. They carry.' };
    await importRows(folder, withCells(exportedRows(folder, 'guides'), '18-23/physical', cells));
    expect(buildCatalogue({ folder }).guides).toMatchObject([
      { notice: 'They climb. They carry.', credit: WRITER },
    ]);
  });
});

describe('files', () => {
  it.each(['\n', '\r\n'])(
    'change only in the edited activity, with line ending %j',
    async (ending) => {
      writeFileSync(join(folder, BALLS), filesIn(folder)[BALLS]!.replaceAll('\n', ending));
      const files = filesIn(folder);
      await importSocks({ 'Make it harder': 'Try this: the other hand.' });
      const expected = files[BALLS]!.replace('version: 1', 'version: 2')
        .replace('Take a step back.', '"Try this: the other hand."')
        .replace('   # of play', ' # of play');
      expect(filesIn(folder)).toEqual({ ...files, [BALLS]: expected });
    },
  );

  it('follow an activity to its new band', async () => {
    await importRows(folder, withCells(rows, FERRY.id, { 'Youngest age (months)': '17' }));
    expect(Object.keys(filesIn(folder)).sort()).toEqual([
      'activities/12-17/water.yaml',
      BALLS,
      'guides/18-23.yaml',
    ]);
    expect(checkSource(loadSource(folder))).toEqual([]);
  });

  it('stay as they are when the same sheet is imported again', async () => {
    await importRows(folder, mixedSheet());
    const files = filesIn(folder);
    expect((await importRows(folder, mixedSheet())).changes).toEqual([]);
    expect(filesIn(folder)).toEqual(files);
  });
});

describe('withdrawal', () => {
  it('keeps the activity, drops its credit and takes it out of its guide', async () => {
    await importSocks({ Verdict: 'approved' });
    await importSocks({ Verdict: 'withdrawn' });
    expect(built(SOCKS.id)).toEqual({ ...SOCKS, source: 'catalogue', version: 2, withdrawn: true });
    expect(buildCatalogue({ folder }).guides[0]!.activityIds).toEqual([FERRY.id, ROLL.id]);
  });

  it('is undone by an approval in a later export, but not in an earlier one', async () => {
    await importSocks({ Verdict: 'withdrawn' });
    await expect(importSocks({ Verdict: 'approved' }, OTHER_SIGNER)).rejects.toThrow(
      'since this export',
    );
    rows = exportedRows(folder);
    await importSocks({ Verdict: 'approved' });
    expect(built(SOCKS.id)).toEqual({
      ...SOCKS,
      source: 'catalogue',
      version: 3,
      credit: REVIEWER,
    });
  });
});

describe("a row exported before someone else's change", () => {
  beforeEach(() => editByHand('one step', 'two steps'));

  it.each<SheetRow>([{ Verdict: 'approved' }, { 'Minutes of play': '9' }])(
    'is reported when it has %j',
    async (cells) => {
      await expect(importSocks(cells)).rejects.toThrow(
        'row 3, column "Row code": sock-toss has changed',
      );
    },
  );

  it('is passed over when the educator left it alone', async () => {
    await importRows(folder, withCells(rows, ROLL.id, { Verdict: 'approved' }));
    expect(built(SOCKS.id).steps[1]).toContain('two steps');
  });
});

it.each<[SheetRow, string]>([
  [{ Verdict: 'fine' }, 'column "Verdict": "fine" is not one of the choices'],
  [{ Verdict: 'rewritten' }, 'column "Verdict": is "rewritten", but nothing'],
  [
    { 'Youngest age (months)': '2 years' },
    'column "Youngest age (months)": "2 years" is not a whole number',
  ],
  [{ 'Minutes of play': '1.000' }, 'column "Minutes of play": "1.000" is not a whole number'],
  [{ Title: '' }, 'column "Title": is missing'],
  [{ Title: 'Tunnel roll' }, 'column "Title": repeats tunnel-roll'],
  [{ Materials: 'A balloon' }, 'column "Materials": names "balloon"'],
  [{ Materials: 'An egg box' }, 'column "Allergens": lacks egg'],
  [{ 'Youngest age (months)': '24' }, 'clashes with guides/18-23.yaml'],
  [{ ID: 'sock-tos' }, 'column "ID": "sock-tos" is not in the catalogue'],
  [{ ID: FERRY.id }, 'column "ID": is the same as in Activities row 2'],
  [{ ID: '', Verdict: 'approved' }, 'column "ID": is empty'],
  [{ 'Row code': '' }, 'column "Row code": is missing'],
])('names the row, and writes none of the sheet, for %j', async (cells, message) => {
  const files = filesIn(folder);
  rows = withCells(rows, FERRY.id, { Verdict: 'approved' });
  const failure = await importSocks(cells).catch((error: Error) => error.message);
  expect(failure).toMatch(/^Activities row 3[,:]/);
  expect(failure).toContain(message);
  expect(filesIn(folder)).toEqual(files);
});
