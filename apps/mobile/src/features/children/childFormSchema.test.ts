import { dateInWords, daysAfter, formatTypedDate } from '@planner/shared';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { birthDateRule, childFormSchema, type ChildFormValues } from './childFormSchema';

vi.mock('@/device/locale', () => ({ deviceDateOrder: () => 'dmy' }));

const TODAY = '2027-01-06';
const parse = (typed: Partial<ChildFormValues>, savedBirthDate?: string) =>
  childFormSchema(birthDateRule(TODAY, savedBirthDate)).safeParse({
    name: 'Ava',
    birthDate: '06/11/2025',
    avatar: 'fox',
    interests: { chosen: [], typed: '' },
    dueDate: '',
    avoid: [],
    notYet: [],
    ...typed,
  });

test.each<[Partial<ChildFormValues>, string]>([
  [{ name: ' ' }, 'name: Name required'],
  [{ name: '🦊'.repeat(41) }, 'name: Name can be up to 40 characters'],
  [{ birthDate: '' }, 'birthDate: Birth date required'],
  [{ birthDate: '06/11' }, 'birthDate: Enter the whole date, as DD/MM/YYYY'],
  [{ birthDate: '29/02/2025', dueDate: '01/04/2025' }, 'birthDate: That date doesn’t exist'],
  [{ birthDate: '07/01/2027' }, 'birthDate: That date is in the future'],
  [{ birthDate: '06/01/2021' }, 'birthDate: That date is too early'],
  [{ dueDate: '05/11/2025' }, 'dueDate: That is before the birth date'],
  [{ dueDate: '27/03/2026' }, 'dueDate: That is more than 20 weeks after'],
  [{ interests: { chosen: [...'abcdefghij'], typed: 'k' } }, 'interests: Choose up to 10'],
])('%j is refused beside its field', (typed, fault) => {
  const faults = parse(typed).error?.issues.map(
    ({ path, message }) => `${String(path[0])}: ${message}`,
  );
  expect(faults).toEqual([expect.stringContaining(fault)]);
});

test.each<Partial<ChildFormValues>>([
  { name: '🦊'.repeat(40) },
  { name: 'ليلى' },
  { birthDate: '06/01/2027', dueDate: '01/03/2027' },
  { birthDate: '07/01/2021' },
  { dueDate: '26/03/2026' },
])('%j is taken', (typed) => expect(parse(typed).error).toBeUndefined());

test('a child who has turned six can be saved, but not made older', () => {
  expect(parse({ birthDate: '01/01/2020' }, '2020-01-01').success).toBe(true);
  expect(parse({ birthDate: '31/12/2019' }, '2020-01-01').success).toBe(false);
});

test('what is left in the interests box is saved, once', () => {
  const interests = { chosen: ['water'], typed: ' WATER, Dinosaur;; fire  engines\nFire-engine' };
  expect(parse({ interests }).data?.interests).toEqual(['water', 'dinosaurs', 'fire engines']);
});

test('every way of writing a birthday gives the same child', () => {
  fc.assert(
    fc.property(fc.nat(2190), (daysOld) => {
      const date = daysAfter(TODAY, -daysOld);
      const [year, month, day] = date.split('-').map(Number);
      const dotted = `${day}.${month}.${year! % 100}`;
      for (const birthDate of [date, formatTypedDate(date, 'dmy'), dateInWords(date), dotted])
        expect(parse({ birthDate }).data?.birthDate).toBe(date);
    }),
    { seed: 1 },
  );
});
