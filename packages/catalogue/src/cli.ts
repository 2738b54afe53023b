import { Command } from 'commander';
import { addReviewCommands } from './commands/review';
import { CatalogueError } from './finding';
import { catalogueFolder } from './folder';

const program = new Command('pnpm catalogue')
  .description('Check, review and sign off the activity catalogue.')
  .option('--dir <folder>', 'work on another catalogue folder (or set CATALOGUE_DIR)');
const folder = () => catalogueFolder(program.opts<{ dir?: string }>().dir);

addReviewCommands(program, folder);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CatalogueError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
