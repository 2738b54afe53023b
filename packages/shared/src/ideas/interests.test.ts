import { expect, test } from 'vitest';
import { INTERESTS, interestTagFor, reasonFor, termKey, withLaterSkills } from '../index';
import { activity } from '../test/activities';
import { INTEREST_WORDS } from './interest-words';

test.each([
  ['diggers', 'vehicles'],
  [' TRAINS ', 'vehicles'],
  ['Fire-Engines', 'vehicles'],
  ['buses', 'vehicles'],
  ['big yellow diggers', 'vehicles'],
  ['puppies', 'animals'],
  ['mice', 'animals'],
  ['horses', 'animals'],
  ['unicorns', 'pretend'],
  ['princesses', 'pretend'],
  ['superheroes', 'pretend'],
  ['café', 'pretend'],
  ['football', 'balls'],
  ['baking', 'food'],
  ['cookies', 'food'],
  ['ice cream', 'food'],
  ['bugs', 'nature'],
  ['leaves', 'nature'],
  ['T-Rex', 'dinosaurs'],
  ['peek-a-boo', 'people'],
  ['story', 'stories'],
  ['constructor', null],
  ['🙂', null],
])('%s means %s', (typed, tag) => expect(interestTagFor(typed)).toBe(tag));

test('over 300 family words each mean the interest that lists them', () => {
  const words = INTERESTS.flatMap((tag) =>
    INTEREST_WORDS[tag].split(',').map((word) => ({ tag, word })),
  );
  expect(words.filter(({ tag, word }) => interestTagFor(word) !== tag)).toEqual([]);
  expect(new Set(words.map(({ word }) => termKey(word))).size).toBeGreaterThan(300);
});

test.each([
  [{ interestTags: ['water'], minAgeMonths: 14 }, 'Ava loves water · new at 14 months'],
  [{ interestTags: ['vehicles'] }, 'Vehicles, as Ava loves diggers'],
  [{ interestTags: ['building'], keywords: ['digger'] }, 'Ava loves diggers'],
  [{ seasons: ['winter'] }, 'Good in winter'],
  [{ seasons: ['summer'], learningAreas: ['maths'] }, 'Good for numbers and shapes'],
  [{ source: 'custom' }, 'Your own idea'],
])('the reason for %j', (fields: any, reason) => {
  const context = {
    name: 'Ava',
    interests: ['water', 'diggers'],
    age: 14,
    season: 'winter' as const,
  };
  expect(reasonFor(activity('a', fields), context)).toBe(reason);
});

test('not walking rules out jumping, but not crawling rules out nothing else', () => {
  expect(withLaterSkills(['walking'])).toEqual(['walking', 'jumping']);
  expect(withLaterSkills(['crawling'])).toEqual(['crawling']);
});
