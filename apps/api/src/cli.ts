#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { readArguments, USAGE } from './admin/arguments';
import { runAnywhere } from './admin/channel';
import { OperatorError, rootCause } from './lib/operator-error';
import { readSettings, type Settings } from './lib/settings';
import { startServer } from './server/start';

/** This file runs as apps/api/dist/server/cli.js, in a checkout and in the package alike. */
const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));

function defaultFolders() {
  // An installed package's own folder is replaced by every upgrade, so data can't live there.
  const inCheckout = existsSync(join(ROOT, 'pnpm-workspace.yaml'));
  return {
    DATA_DIR: inCheckout
      ? join(ROOT, 'data')
      : envPaths('parenting-activity-planner', { suffix: '' }).data,
    WEB_DIR: join(ROOT, 'apps/mobile/dist/web'),
  };
}

async function serve(settings: Settings): Promise<void> {
  const signalled = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
  const server = await startServer(settings);
  console.log(`Parenting Activity Planner is ready at ${server.url}`);
  if (settings.publicUrl) console.log(`Its public address is ${settings.publicUrl}`);
  console.log(`Data folder: ${settings.dataDir}`);
  if (!settings.smtpUrl)
    console.log('Sign-in codes will be printed here. Set SMTP_URL to email them.');
  if (!existsSync(join(settings.webDir, 'index.html'))) {
    console.log(`There is no web build in ${settings.webDir}, so only the API is served.`);
  }
  await signalled;
  await server.stop();
  console.log('Stopped.');
}

async function main(): Promise<boolean> {
  const command = readArguments(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  if (command.name === 'help') {
    console.log(USAGE);
    return true;
  }
  const settings = readSettings(process.env, defaultFolders());
  if (command.name === 'serve') {
    await serve(settings);
    return true;
  }
  const { ok, lines } = await runAnywhere(settings, command);
  console[ok ? 'log' : 'error'](lines.join('\n'));
  return ok;
}

const succeeded = await main().catch((error: unknown) => {
  const cause = rootCause(error);
  // System, database and argument errors have a code, and their message says it all.
  console.error(error instanceof OperatorError || cause.code ? cause.message : cause.stack);
  return false;
});
// Next.js and the connection pools would keep the process alive. Pipes are emptied first.
process.stdout.write('', () => process.stderr.write('', () => process.exit(succeeded ? 0 : 1)));
