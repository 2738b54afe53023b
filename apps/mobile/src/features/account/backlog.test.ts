import { expect, test } from 'vitest';
import type { UnsentWrite } from '@/data/outbox';
import { backlogInWords, backlogOf } from './backlog';

const write = (kind: UnsentWrite['kind'], recordId: string, problem: string | null = null) => ({
  kind,
  recordId,
  problem,
});

test.each([
  [[], ''],
  [[write('memories', 'a'), write('memories', 'a')], '1 memory'],
  [[write('children', 'c'), write('favourites', 'f')], '2 changes'],
  [
    [write('memories', 'a'), write('children', 'c'), write('memories', 'b')],
    '2 memories and 1 other change',
  ],
])('%j reads as "%s"', (unsent, words) => {
  expect(backlogInWords(backlogOf(unsent))).toBe(words);
});

test('a failure is told even when it is not first in the queue', () => {
  const unsent = [write('memories', 'a'), write('memories', 'b', 'Too large')];
  expect(backlogOf(unsent).problem).toBe('Too large');
});
