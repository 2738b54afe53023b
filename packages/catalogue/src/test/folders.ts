import {
  appendFileSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { entryYaml } from '../yaml-text';
import { FERRY, GUIDE, ROLL, SOCKS, sourceOf } from './examples';

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export function appendTo(folder: string, file: string, text: string) {
  mkdirSync(dirname(join(folder, file)), { recursive: true });
  appendFileSync(join(folder, file), text);
}

/** A small catalogue on disk, with comments that only a careful edit would keep. */
export function exampleCatalogue(activities = [FERRY, SOCKS, ROLL], guides = [GUIDE]): string {
  const folder = scratchFolder();
  const source = sourceOf(activities, guides);
  for (const { file, value } of [...source.activities, ...source.guides]) {
    const text = entryYaml(value).replace(/(minutes: \d+)/, '$1   # of play');
    appendTo(folder, file, `# A note - for contributors\n${text}\n`);
  }
  return folder;
}

export function filesIn(folder: string): Record<string, string> {
  return Object.fromEntries(
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => statSync(join(folder, file)).isFile())
      .map((file) => [file, readFileSync(join(folder, file), 'utf8')]),
  );
}
