import { expect, it } from 'vitest';
import { valuesOf } from '../load';
import { FERRY, ROLL, SOCKS, sourceOf } from '../test/examples';
import { drawSample } from './sample';
import { closestPairs } from './similar';

it('puts the closest pair first', () => {
  const twin = { ...SOCKS, id: 'glove-toss', title: 'Glove toss' };
  const pairs = closestPairs(sourceOf([SOCKS, FERRY, ROLL, twin]).activities, 2);
  expect(pairs).toHaveLength(2);
  expect(valuesOf(pairs[0]!.pair)).toEqual([SOCKS, twin]);
  expect(pairs[0]!.score).toBeGreaterThan(0.8);
  expect(pairs[1]!.score).toBeLessThan(0.2);
});

it('draws by the seed, whatever order the activities come in', () => {
  const { activities } = sourceOf(
    Array.from({ length: 50 }, (_, n) => ({ ...SOCKS, id: `game-${n}` })),
  );
  const draw = drawSample(activities, 10, 'one');
  expect(new Set(draw).size).toBe(10);
  expect(drawSample(activities.toReversed(), 10, 'one')).toEqual(draw);
  expect(drawSample(activities, 10, 'two')).not.toEqual(draw);
});
