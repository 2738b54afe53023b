import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCli, spawnServer } from '../process';
import { checkRestored, furnishAndBackUp } from '../restore-journey';
import { folderForThisFile, hostingForThisFile } from './fixtures';

const folder = await folderForThisFile();
const { env } = await hostingForThisFile();
const at = (name: string) => join(folder, name);

test('an embedded server moves to PostgreSQL and S3, and back', async () => {
  const [embedded, hosted] = [{ DATA_DIR: at('embedded') }, { ...env, DATA_DIR: at('hosted') }];
  const server = await spawnServer(embedded);
  await checkRestored(await furnishAndBackUp(server, embedded, at('first')), at('first'), hosted);
  await server.stop();
  expect(await runCli(['verify'], hosted)).toMatchObject({
    code: 0,
    output: expect.stringContaining('Checked 4 files'),
  });

  const original = await furnishAndBackUp(await spawnServer(hosted), hosted, at('second'));
  await checkRestored(original, at('second'), { DATA_DIR: at('home-again') });
});
