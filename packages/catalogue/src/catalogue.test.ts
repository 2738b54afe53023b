import { dirname } from 'node:path';
import { expect, it } from 'vitest';
import { checkSource } from './check';
import { findingLine } from './finding';
import { loadSource } from './load';

it('ships a catalogue that passes the release check', { timeout: 120_000 }, () => {
  const source = loadSource(dirname(import.meta.dirname));
  expect(checkSource(source, { release: true }).map(findingLine)).toEqual([]);
});
