import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { SOCKS } from './test/examples';
import { exampleCatalogue, filesIn, scratchFolder } from './test/folders';

const TIMEOUT = 60_000;

const run = (folder: string, ...words: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'cli.ts', '--dir', folder, ...words], {
    cwd: import.meta.dirname,
    encoding: 'utf8',
  });

it('fails the check with a line for each problem', { timeout: TIMEOUT }, () => {
  const { status, stdout } = run(
    exampleCatalogue([{ ...SOCKS, materials: ['Marbles'] }], []),
    'check',
  );
  expect(stdout).toMatch(/^activities\/18-23\/balls.yaml: sock-toss: materials names "marbles"/);
  expect(status).toBe(1);
});

it('exports, keeps a reviewed sheet, previews and imports', { timeout: TIMEOUT }, () => {
  const folder = exampleCatalogue();
  const files = filesIn(folder);
  const sheet = join(scratchFolder(), 'review.csv');
  expect(run(folder, 'export', sheet, '--band', '18-23').status).toBe(0);
  writeFileSync(sheet, readFileSync(sheet, 'utf8').replace(',Sock toss', 'approved,Sock toss'));
  expect(run(folder, 'export', sheet).stderr).toContain('already exists');

  const words = ['import', sheet, '--educator', 'Fictional Fran', '--qualification', 'None at all'];
  expect(run(folder, ...words, '--dry-run').stdout).toContain('Reviewed by Fictional Fran');
  expect(filesIn(folder)).toEqual(files);
  expect(run(folder, ...words).status).toBe(0);
  expect(filesIn(folder)).toEqual({
    ...files,
    'sign-offs.yaml': expect.stringContaining('id: sock-toss'),
  });
});
