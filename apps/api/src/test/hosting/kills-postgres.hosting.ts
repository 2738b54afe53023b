import { test } from 'vitest';
import { folderForThisFile, hostingForThisFile } from './fixtures';
import { expectKillsToLoseNothing } from './kills';

const DATA_DIR = await folderForThisFile();
const { env } = await hostingForThisFile();

test('50 kills lose nothing on PostgreSQL and S3', { timeout: 600_000 }, () =>
  expectKillsToLoseNothing({ ...env, DATA_DIR }),
);
