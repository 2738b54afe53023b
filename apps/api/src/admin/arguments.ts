import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { OperatorError } from '../lib/operator-error';
import type { Command } from './commands';

export const USAGE = `parenting-activity-planner               Serve the app and its API
parenting-activity-planner admin COMMAND (in a checkout: pnpm admin COMMAND)

  grant EMAIL --until YYYY-MM-DD   Activate an account's plan
  backup FOLDER                    Copy the database, media and secret to a new folder
  restore FOLDER                   Load a backup into an empty database
  verify                           Find missing, damaged and orphaned media

Settings come from the environment: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL, SMTP_URL, S3_*.`;

/** `typedIn` is the folder that relative paths start from. */
export function readArguments(
  args: string[],
  typedIn: string,
): Command | { name: 'serve' } | { name: 'help' } {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { until: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help || positionals.join() === 'admin') return { name: 'help' };
  const [name, subject, ...extra] = positionals[0] === 'admin' ? positionals.slice(1) : positionals;
  if (name === undefined) return { name: 'serve' };
  if (name === 'verify' && !subject) return { name };
  if (subject && extra.length === 0) {
    if (name === 'grant' && values.until) return { name, email: subject, until: values.until };
    if (name === 'backup' || name === 'restore') return { name, folder: resolve(typedIn, subject) };
  }
  throw new OperatorError(
    'Use grant EMAIL --until YYYY-MM-DD, backup FOLDER, restore FOLDER or verify.',
  );
}
