// Plain JavaScript with no dependencies: this runs in a fresh clone, before anything is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';

const ROOT = new URL('..', import.meta.url);
export const SERVER = new URL('apps/api/dist/server/cli.js', ROOT);

function read(path) {
  const file = new URL(path, ROOT);
  return existsSync(file) ? readFileSync(file, 'utf8').replaceAll('\r', '') : undefined;
}

const { packageManager, engines } = JSON.parse(read('package.json'));
const WINDOWS = process.platform === 'win32';
const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const QUIET_TOOLS = {
  NEXT_TELEMETRY_DISABLED: '1',
  TURBO_TELEMETRY_DISABLED: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs a tool through npx, which finds or fetches it. A signal stops it and all that it started. */
export async function npx(args, failure) {
  const child = spawn('npx', args, {
    cwd: ROOT,
    // A host may set NODE_ENV to production, and the build tools would then not be installed.
    env: { ...process.env, ...QUIET_TOOLS, NODE_ENV: undefined },
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: !WINDOWS,
    shell: WINDOWS,
  });
  let interrupted = false;
  const stop = () => {
    interrupted = true;
    process.kill(WINDOWS ? child.pid : -child.pid, 'SIGTERM');
  };
  for (const signal of SIGNALS) process.on(signal, stop);
  const [code] = await once(child, 'exit');
  for (const signal of SIGNALS) process.off(signal, stop);
  if (interrupted) fail('Stopped.');
  if (code !== 0) fail(failure);
}

/** Installs and builds whatever has changed since the last time. */
export async function build(turboArgs = []) {
  const oldest = engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    fail(`This needs Node.js ${oldest} or later, and this is ${process.versions.node}.`);
  }
  if (read('node_modules/.pnpm/lock.yaml') !== read('pnpm-lock.yaml')) {
    console.log('Installing packages. The first install takes a minute or two.');
    const install = ['install', '--frozen-lockfile', '--config.confirm-modules-purge=false'];
    await npx(['--yes', packageManager, ...install], 'The install failed: see above.');
  }
  console.log('Building what has changed. The first build takes a minute or two.');
  await npx(['--no', '--', 'turbo', 'run', 'build', ...turboArgs], 'The build failed: see above.');
}
