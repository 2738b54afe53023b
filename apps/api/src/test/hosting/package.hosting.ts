import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { accepted, signIn } from '@planner/fake-api/client';
import { expect, test } from 'vitest';
import { launch, spawnServer } from '../process';
import { folderForThisFile } from './fixtures';

const ROOT = new URL('../../../../..', import.meta.url);
const folder = await folderForThisFile();

function npm(cwd: string, ...args: string[]) {
  return promisify(execFile)('npm', args, {
    cwd,
    env: { ...process.env, NODE_ENV: undefined },
    maxBuffer: 2 ** 26,
  });
}

async function expectToInstallAndRun(name: string, source: string): Promise<void> {
  const [place, HOME] = [join(folder, name), join(folder, `${name}-home`)];
  await mkdir(place);
  await npm(place, 'install', '--prefix', place, source);
  const command = join(place, 'node_modules/.bin/parenting-activity-planner');
  const server = await spawnServer({ HOME }, [command], { cwd: place });

  const phone = await signIn(server);
  const { id: childId } = await phone.addChild();
  await phone.addFile(childId, 'photo', await readFile(new URL('../marked.heic', import.meta.url)));
  expect(await accepted(phone.get(`/s/${(await phone.share({ childId })).token}`))).toContain(
    'Ava’s memories',
  );
  const app = await accepted(phone.get('/ideas', { accept: 'text/html' }));
  await accepted(phone.get(/src="(\/_expo[^"]+)"/.exec(app)![1]!));
  expect(await launch([command, 'admin', 'verify'], { HOME }).exited).toMatchObject({
    code: 0,
    output: expect.stringContaining('3 files'),
  });
  expect((await server.stop()).code).toBe(0);
  expect(await readdir(join(HOME, '.local/share/parenting-activity-planner'))).toContain(
    'database',
  );
}

test(
  'the tarball installs outside the checkout, runs, and keeps its data elsewhere',
  { timeout: 600_000 },
  async () => {
    await npm(fileURLToPath(ROOT), 'pack', '--ignore-scripts', '--pack-destination', folder);
    const tarball = (await readdir(folder)).find((name) => name.endsWith('.tgz'))!;
    await expectToInstallAndRun('tarball', join(folder, tarball));
  },
);

// It installs and builds the last commit from nothing, which takes several minutes.
test.runIf(process.env.TEST_GIT_INSTALL)('so does a git URL', { timeout: 1_800_000 }, () =>
  expectToInstallAndRun('git', `git+${ROOT.href.replace(/\/$/, '')}`),
);
