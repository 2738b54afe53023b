import { once } from 'node:events';
import { request, type IncomingMessage, type RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';
import { rootCause } from '../lib/operator-error';
import type { Storage } from '../lib/services';
import type { Settings } from '../lib/settings';
import { FolderLocked, withSocketPath } from '../server/folder-lock';
import { openStorage } from '../server/storage';
import { runCommand, type Command, type Report } from './commands';

/** Runs a command here or, when a server holds the embedded database, in that server. */
export async function runAnywhere(settings: Settings, command: Command): Promise<Report> {
  const storage = await openStorage(settings).catch((error: unknown) => {
    if (error instanceof FolderLocked && command.name !== 'restore') return undefined;
    throw error;
  });
  if (!storage) return withSocketPath(settings.dataDir, (path) => askServer(path, command));
  return runCommand(storage, command).finally(storage.close);
}

async function askServer(socketPath: string, command: Command): Promise<Report> {
  const asking = request({ socketPath, method: 'POST', agent: false }).end(JSON.stringify(command));
  const [reply] = (await once(asking, 'response')) as [IncomingMessage];
  return (await json(reply)) as Report;
}

export function answerCommands(storage: Storage): RequestListener {
  return async (incoming, response) => {
    const report = await json(incoming)
      .then((command) => runCommand(storage, command as Command))
      .catch((error: unknown): Report => ({ ok: false, lines: [rootCause(error).message] }));
    response.end(JSON.stringify(report));
  };
}
