import { test } from 'vitest';
import { folderForThisFile } from './fixtures';
import { expectKillsToLoseNothing } from './kills';

const DATA_DIR = await folderForThisFile();

test('50 kills lose nothing on the embedded database and disk', { timeout: 600_000 }, () =>
  expectKillsToLoseNothing({ DATA_DIR }),
);
