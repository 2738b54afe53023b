import { Command } from 'commander';
import { addEducatorCommands } from './commands/educator';
import { addReviewCommands } from './commands/review';
import { CatalogueError } from './finding';
import { catalogueFolder, typedPath } from './folder';

const program = new Command('pnpm catalogue')
  .description('Check, review and sign off the activity catalogue.')
  .option('--dir <folder>', 'work on another catalogue folder (or set CATALOGUE_DIR)', typedPath);
const folder = () => catalogueFolder(program.opts<{ dir?: string }>().dir);

addReviewCommands(program, folder);
addEducatorCommands(program, folder);

// A reader that has seen enough, such as `head`, closes the pipe.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  // A missing file or a full disk is no more a bug than bad input is.
  const isFileError = error instanceof Error && 'syscall' in error;
  if (!(error instanceof CatalogueError || isFileError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
