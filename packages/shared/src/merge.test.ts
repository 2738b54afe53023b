import fc from 'fast-check';
import { expect, test } from 'vitest';
import { childSchema, memorySchema, mergeEdit } from './index';

const memory = (fields = {}) =>
  memorySchema.parse({ childId: 'c', type: 'text', text: 'old', takenOn: '2027-01-06', ...fields });
const child = (fields = {}) =>
  childSchema.parse({ name: 'Ava', birthDate: '2025-11-06', ...fields });

test('edits to different fields both hold', () => {
  expect(
    mergeEdit('memories', memory(), memory({ text: 'mine' }), memory({ starred: true })),
  ).toEqual({
    fields: memory({ text: 'mine', starred: true }),
    copy: null,
  });
});

test('no new text is lost, and nothing that either side keeps private is shared', () => {
  const edit = fc.record({
    text: fc.constantFrom('old', 'a', 'b'),
    caption: fc.constantFrom(null, 'c', 'd'),
    onlyMe: fc.boolean(),
  });
  const property = fc.property(edit, edit, (mine, theirs) => {
    const { fields, copy } = mergeEdit('memories', memory(), memory(mine), memory(theirs));
    const written = [mine.text, theirs.text, mine.caption, theirs.caption].filter(
      (words) => words && words !== 'old',
    );
    expect([fields.text, fields.caption, copy?.text, copy?.caption]).toEqual(
      expect.arrayContaining(written),
    );
    expect(fields.onlyMe).toBe(mine.onlyMe || theirs.onlyMe);
    expect(copy?.onlyMe ?? true).toBe(true);
  });
  fc.assert(property, { seed: 11, numRuns: 300 });
});

test('"only me" wins a conflict, but can be switched off without one', () => {
  const before = memory({ onlyMe: true });
  expect(mergeEdit('memories', before, memory(), { ...before, text: 'secret' }).fields.onlyMe).toBe(
    true,
  );
  expect(mergeEdit('memories', before, memory(), before).fields.onlyMe).toBe(false);
});

test('allergens added on two phones are all kept', () => {
  const merged = mergeEdit(
    'children',
    child({ avoid: ['fish'] }),
    child({ avoid: ['egg'] }),
    child({ avoid: ['fish', 'milk'] }),
  );
  expect(merged.fields.avoid).toEqual(['milk', 'egg']);
});

test('a merge past a limit still keeps both sides’ allergens', () => {
  const [mine, theirs] = [
    child({ interests: [...'abcdef'], avoid: ['egg'] }),
    child({ interests: [...'uvwxyz'], avoid: ['milk'] }),
  ];
  const { fields } = mergeEdit('children', child(), mine, theirs);
  expect(fields).toMatchObject({ interests: [...'abcdef'], avoid: ['milk', 'egg'] });
});
