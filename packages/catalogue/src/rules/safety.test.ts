import { ALLERGENS, HAZARDS, type Allergen, type Hazard } from '@planner/shared';
import { expect, it } from 'vitest';
import type { WrittenActivity } from '../schema';
import { SOCKS } from '../test/examples';
import { safetyProblems } from './safety';

type Fields = Partial<WrittenActivity>;

const messagesFor = (fields: Fields) =>
  [...safetyProblems({ ...SOCKS, minAgeMonths: 36, ...fields })]
    .map(({ message }) => message)
    .join('\n');

const using = (material: string, minAgeMonths = 36): Fields => ({
  materials: [material],
  minAgeMonths,
});
const doing = (step: string, minAgeMonths = 36): Fields => ({ steps: [step], minAgeMonths });

const HAZARD_EXAMPLES: Record<Hazard, Fields> = {
  'tummy-time': doing('Lay your baby tummy down.', 2),
  holding: doing('Rest your baby on your chest.', 0),
  sling: using('A sling'),
  water: using('A bowl of warm water'),
  windows: doing('Stand by the window.'),
  kitchen: doing('Open a kitchen cupboard.'),
  fabric: using('A light scarf', 9),
  cords: using('A length of string'),
  sun: { ...doing('Sit in the sun.'), setting: 'outdoor' },
  roads: { ...doing('Walk along the pavement.'), setting: 'outdoor' },
  food: using('A ripe banana'),
  plants: using('A pot of soil'),
  animals: doing('Help them hold a snail.'),
  climbing: doing('Let them climb over the cushions.'),
  paint: using('Chunky crayons'),
  'raw-flour': using('Cornflour'),
  heat: doing('Preheat the oven.'),
  scissors: using('Children’s scissors'),
  salt: using('A tray of salt'),
  'small-parts': using('Ten pom-poms'),
};

it.each(HAZARDS)('asks for the hazard %s until it is tagged', (hazard) => {
  expect(messagesFor(HAZARD_EXAMPLES[hazard])).toContain(`lacks ${hazard}`);
  expect(messagesFor({ ...HAZARD_EXAMPLES[hazard], hazards: [hazard] })).toBe('');
});

const ALLERGEN_EXAMPLES: Record<Allergen, string> = {
  wheat: 'A cereal box',
  milk: 'Two yoghurt pots',
  egg: 'An egg box',
  peanuts: 'Smooth peanut butter',
  nuts: 'Ground almonds',
  sesame: 'Hummus',
  soya: 'Tofu',
  fish: 'A clean tuna tin',
  latex: 'Elastic bands',
  pets: 'A dog brush',
};

it.each(ALLERGENS)('asks for the allergen %s until it is tagged', (allergen) => {
  const fields = using(ALLERGEN_EXAMPLES[allergen]);
  expect(messagesFor(fields)).toContain(`lacks ${allergen}`);
  expect(messagesFor({ ...fields, allergens: [allergen] })).toBe('');
});

it('refuses a hazard before its month, unless it is kept from the child', () => {
  const coins = using('Three coins', 20);
  expect(messagesFor(coins)).toContain('starts at 36 months');
  expect(messagesFor({ ...coins, safety: 'Keep the scissors out of reach.' })).toContain(
    'starts at 36 months',
  );
  expect(messagesFor({ ...coins, safety: 'Keep the coins out of reach.' })).toBe('');
});

it.each([
  'Bat the BALLOONS about.',
  'Add some water-beads.',
  'Fill a zip-lock bag.',
  'Offer whole grapes.',
  'Drizzle on honey.',
  'The dough is taste-safe.',
  'Hang the picture over the cot.',
  'Tie the towel round their neck.',
  'Toss your baby gently.',
  'Pretend that the marble is a planet.',
  'The prize is a balloon.',
])('bans "%s"', (harder) => {
  expect(messagesFor({ harder })).toContain('forbid at every age');
});

it.each([
  using('A toy egg'),
  using('A hat with no strings', 9),
  using('Socks rolled into eggs'),
  using('A paintbrush', 6),
  using('A picture of a pine cone', 3),
  using('An ice cube tray', 20),
  using('A black crayon for the adult', 0),
  doing('Pretend to pour water into the bowl.'),
  doing('Sing about the duck pond.'),
  doing('The rug is the pavement.'),
  doing('Puff up like a balloon.'),
  doing('Blow out the pretend candles.'),
  doing('Gently shake your baby’s rattle.', 6),
])('raises no alarm for %j', (fields) => {
  expect(messagesFor(fields)).toBe('');
});
