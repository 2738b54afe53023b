import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, realpath, rm, symlink } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../lib/operator-error';

// The lock is a listening socket in the data folder. It dies with its process, so a killed server
// can start again at once, and admin commands reach a running server through it.

const SOCKET = 'server.sock';
const LONGEST_SOCKET_PATH = 100;

/** The answer to commands until a server is ready to take them. */
const BUSY = { ok: false, lines: ['The data folder is busy. Try again in a moment.'] };

export class FolderLocked extends OperatorError {}

export async function withSocketPath<Result>(
  dataDir: string,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  if (process.platform === 'win32') {
    const name = createHash('sha256')
      .update(await realpath(dataDir))
      .digest('hex');
    return use(`\\\\.\\pipe\\planner-${name}`);
  }
  const path = join(dataDir, SOCKET);
  if (Buffer.byteLength(path) <= LONGEST_SOCKET_PATH) return use(path);
  // The system would cut a longer path short, so the folder is reached through a short link.
  const shortcut = await mkdtemp(join(tmpdir(), 'planner-'));
  await symlink(dataDir, join(shortcut, 'data'));
  return use(join(shortcut, 'data', SOCKET)).finally(() => rm(shortcut, { recursive: true }));
}

export async function lockFolder(dataDir: string): Promise<Server> {
  // Held for a moment only, so that two starts can't both clear a dead server's socket.
  const release = await lockfile.lock(dataDir, {
    lockfilePath: join(dataDir, 'starting.lock'),
    stale: 5000,
    retries: { retries: 40, factor: 1, minTimeout: 250 },
  });
  return withSocketPath(dataDir, async (path) => {
    if (await isListening(path)) {
      throw new FolderLocked(
        `The data folder ${dataDir} is in use by another server. Stop that one, or set DATA_DIR.`,
      );
    }
    await rm(join(dataDir, SOCKET), { force: true });
    const server = createServer((_request, response) => response.end(JSON.stringify(BUSY)));
    // Only the folder's owner may send commands.
    const usualMask = process.umask(0o077);
    server.listen(path);
    process.umask(usualMask);
    await once(server, 'listening');
    return server;
  }).finally(release);
}

async function isListening(path: string): Promise<boolean> {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    if (/^(ENOENT|ECONNREFUSED|ENOTSOCK)$/.test(String((error as NodeJS.ErrnoException).code)))
      return false;
    throw error;
  } finally {
    socket.destroy();
  }
}
