import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const BUILT_SERVER = fileURLToPath(new URL('../../dist/server/cli.js', import.meta.url));
export type Env = Record<string, string>;

const running = new Set<ReturnType<typeof spawn>>();
export const killLeftovers = () => running.forEach((child) => child.kill('SIGKILL'));
process.on('exit', killLeftovers);

/** Starts a program with only the settings given, so that none of the developer's leaks in. */
export function launch([program, ...args]: string[], env: Env, options: object = {}) {
  const child = spawn(program!, args, { env: { PATH: process.env.PATH, ...env }, ...options });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => {
    running.delete(child);
    return { code: code as number | null, output };
  });
  return {
    pid: child.pid!,
    exited,
    output: () => output,
    hasExited: () => !running.has(child),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
export type Launched = ReturnType<typeof launch>;

export async function until<Value>(
  look: () => Value | Promise<Value>,
  program: Launched,
): Promise<NonNullable<Value>> {
  for (;;) {
    const value = await look();
    if (value) return value;
    if (program.hasExited()) throw new Error(`It stopped early:\n${program.output()}`);
    await wait(20);
  }
}

/** The built server in a process of its own, signing in with the codes that it prints. */
export async function spawnServer(
  env: Env,
  command = [process.execPath, BUILT_SERVER],
  options = {},
) {
  const server = launch(command, { PORT: '0', ...env }, options);
  const url = await until(() => /ready at (\S+)\n/.exec(server.output())?.[1], server);
  const codesUsed = new Map<string, number>();
  function codeFor(typed: string) {
    const email = typed.trim().toLowerCase();
    const nth = (codesUsed.get(email) ?? 0) + 1;
    codesUsed.set(email, nth);
    return until(
      () => server.output().split(`Sign-in code for ${email}: `)[nth]?.slice(0, 6),
      server,
    );
  }
  return { ...server, url, codeFor };
}
export type SpawnedServer = Awaited<ReturnType<typeof spawnServer>>;

export const runCli = (args: string[], env: Env) =>
  launch([process.execPath, BUILT_SERVER, ...args], { PORT: '0', ...env }).exited;
