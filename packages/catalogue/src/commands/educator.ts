import { AGE_BANDS, plural, type AgeBand } from '@planner/shared';
import { Option, type Command } from 'commander';
import { existsSync, writeFileSync } from 'node:fs';
import { exportTables } from '../educator/export';
import { previewLines } from '../educator/preview';
import { CatalogueError } from '../finding';
import { typedPath } from '../folder';
import { loadWholeSource, schemaProblems } from '../load';
import { educatorSchema, type Educator } from '../schema';
import { tidy } from '../sheets/cells';
import { undoHalfWritten, writeFiles } from '../write-files';

interface ExportOptions {
  band?: AgeBand[];
  guides?: boolean;
  force?: boolean;
}

interface ImportOptions {
  educator: string;
  qualification: string;
  dryRun?: boolean;
}

const progress = (step: string) => console.error(`${step}…`);

// The spreadsheet libraries are imported where they are used, so that `check` starts quickly.
async function exportSheet(folder: string, path: string, options: ExportOptions) {
  const { sheetFormat } = await import('../sheets/read-sheets');
  const { csvText, xlsxBytes } = await import('../sheets/write-sheets');
  const isCsv = sheetFormat(path) === 'csv';
  if (existsSync(path) && !options.force) {
    throw new CatalogueError(
      `${path} already exists, and may hold someone's review. Choose another name, or add --force.`,
    );
  }
  progress('Reading the catalogue');
  const { activities, guides } = exportTables(loadWholeSource(folder), options.band);
  const first = options.guides ? guides : activities;
  const tables = isCsv || options.guides ? [first] : [activities, guides];
  progress(`Writing ${path}`);
  writeFileSync(path, isCsv ? csvText(first) : await xlsxBytes(tables));
  for (const { layout, rows } of tables)
    console.log(`${layout.name}: ${plural(rows.length, 'row')}.`);
  if (!tables.includes(guides))
    console.log('A CSV file holds one table: export the guides with --guides.');
}

function educatorIn({ educator, qualification }: ImportOptions): Educator {
  const result = educatorSchema.safeParse({
    name: tidy(educator),
    qualification: tidy(qualification),
  });
  if (result.success) return result.data;
  const problems = schemaProblems(result.error).map(
    ({ field, message }) => `The educator's ${field} ${message}.`,
  );
  throw new CatalogueError('Nothing was written.', problems);
}

async function importSheet(folder: string, path: string, options: ImportOptions) {
  const signer = { ...educatorIn(options), signedAt: new Date().toISOString() };
  const { planImport } = await import('../educator/import');
  const { rowCount, changes, edits, notes } = await planImport(path, { folder, signer, progress });
  for (const line of [...changes.flatMap(previewLines), ...notes]) console.log(line);
  const summary = `${plural(changes.length, 'change')} in ${plural(rowCount, 'row')}.`;
  if (options.dryRun || edits.length === 0) return console.log(`${summary} Nothing was written.`);
  progress(`Writing ${plural(edits.length, 'file')}`);
  writeFiles(folder, edits);
  console.log(`${summary} Saved.`);
}

export function addEducatorCommands(program: Command, folder: () => string) {
  program
    .command('export')
    .description('write a spreadsheet for an educator to review')
    .argument('<file>', 'a new .xlsx or .csv file', typedPath)
    .addOption(new Option('--band <months...>', 'only these age bands').choices(AGE_BANDS))
    .option('--guides', 'only the area guides')
    .option('--force', 'replace the file if it exists')
    .action((path: string, options: ExportOptions) => exportSheet(folder(), path, options));

  program
    .command('import')
    .description("take an educator's edits, new rows and verdicts: all of them or none")
    .argument('<file>', 'the .xlsx or .csv file that they sent back', typedPath)
    .requiredOption('--educator <name>', 'their name, as the app will show it')
    .requiredOption('--qualification <text>', 'their qualification, as the app will show it')
    .option('--dry-run', 'show what would change, and stop')
    .action((path: string, options: ImportOptions) => importSheet(folder(), path, options));

  program
    .command('recover')
    .description('undo an import that was cut short')
    .action(() => {
      console.log(
        undoHalfWritten(folder()) ? 'The unfinished import is undone.' : 'No import is unfinished.',
      );
    });
}
