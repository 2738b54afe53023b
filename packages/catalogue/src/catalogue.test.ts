import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, it } from 'vitest';
import { checkSource } from './check';
import { findingLine } from './finding';
import { loadSource } from './load';

const source = loadSource(dirname(import.meta.dirname));

it('ships a catalogue that passes the release check', { timeout: 120_000 }, () => {
  expect(checkSource(source, { release: true }).map(findingLine)).toEqual([]);
});

it('keeps every released activity, if only as withdrawn, since favourites point at it', () => {
  const released = readFileSync(join(import.meta.dirname, 'test/released-ids.txt'), 'utf8');
  const kept = new Set(source.activities.map(({ value }) => value.id));
  expect(released.match(/\S+/g)!.filter((id) => !kept.has(id))).toEqual([]);
});
