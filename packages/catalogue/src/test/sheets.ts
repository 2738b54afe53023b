import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportTables } from '../educator/export';
import { planImport } from '../educator/import';
import { loadWholeSource } from '../load';
import { csvText } from '../sheets/write-sheets';
import { writeFiles } from '../write-files';
import { scratchFolder } from './folders';

export const SIGNER = {
  name: 'Fictional Fran',
  qualification: 'Imaginary Diploma',
  signedAt: '2027-01-06T10:00:00.000Z',
};

/** A row's cells, by heading. */
export type SheetRow = Record<string, string>;

export function exportedRows(folder: string, table: 'activities' | 'guides' = 'activities') {
  return parse<SheetRow>(csvText(exportTables(loadWholeSource(folder))[table]), {
    bom: true,
    columns: true,
  });
}

export const withCells = (rows: SheetRow[], id: string, cells: SheetRow) =>
  rows.map((row) => (row.ID === id ? { ...row, ...cells } : row));

export async function importFile(
  folder: string,
  name: string,
  content: string | Uint8Array,
  signer = SIGNER,
) {
  const path = join(scratchFolder(), name);
  writeFileSync(path, content);
  const plan = await planImport(path, { folder, signer, progress: () => undefined });
  writeFiles(folder, plan.edits);
  return plan;
}

export const importRows = (folder: string, rows: SheetRow[], signer = SIGNER) =>
  importFile(folder, 'sheet.csv', stringify(rows, { header: true }), signer);

export const asNewRow = (row: SheetRow): SheetRow => ({
  ...row,
  ID: '',
  'Row code': '',
  Title: 'Zoë’s hat drop',
  Steps: 'Balance a hat on your head.\nNod until it slides off.\nOffer your child a go.',
  'Something to say': 'Whoops!',
  'Make it easier': 'Hold it in place.',
  'Make it harder': 'Walk while wearing it.',
  'Why it helps': 'Keeping still is hard work.',
});
