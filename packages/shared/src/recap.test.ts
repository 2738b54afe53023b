import { expect, test } from 'vitest';
import { buildRecap } from './index';

const memory = (id: string, fields: object) => ({
  id,
  type: 'photo' as const,
  mediaKeys: [],
  takenOn: '2026-03-10',
  tags: [],
  activityId: null,
  starred: false,
  ...fields,
});

test('a recap counts the month’s memories, not their photos', () => {
  const recap = buildRecap('2026-03', [
    memory('a', { mediaKeys: ['a1', 'a2'], tags: ['park', 'Beach'], activityId: 'splash' }),
    memory('b', { mediaKeys: ['b1'], tags: ['beach'], activityId: 'splash' }),
    memory('c', { mediaKeys: ['c1'], takenOn: '2026-03-31', starred: true }),
    memory('d', { type: 'text', takenOn: '2026-03-01' }),
    memory('e', { type: 'voice', mediaKeys: ['e1'], takenOn: '2026-04-01' }),
  ]);
  expect(recap).toEqual({
    month: '2026-03',
    counts: { photo: 3, voice: 0, text: 1 },
    coverMediaKeys: ['c1', 'a1', 'b1', 'a2'],
    activityIds: ['splash'],
    topTags: ['Beach', 'park'],
    highlightIds: ['c'],
  });
});
