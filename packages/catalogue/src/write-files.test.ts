import { expect, it } from 'vitest';
import { loadSource } from './load';
import { appendTo, exampleCatalogue, filesIn } from './test/folders';
import { JOURNAL_FILE, undoHalfWritten, writeFiles } from './write-files';

const GUIDES = 'guides/18-23.yaml';

it('puts everything back when a later file cannot be written', () => {
  const folder = exampleCatalogue();
  const files = filesIn(folder);
  const edits = [
    { file: GUIDES, before: files[GUIDES]!, after: 'changed' },
    { file: 'new.yaml', before: null, after: 'new' },
    { file: 'new.yaml/impossible.yaml', before: null, after: 'new' },
  ];
  expect(() => writeFiles(folder, edits)).toThrow(/EEXIST|ENOTDIR/);
  expect(filesIn(folder)).toEqual(files);
});

it('will not overwrite a file that changed after it was read', () => {
  const folder = exampleCatalogue();
  const files = filesIn(folder);
  const edit = { file: GUIDES, before: 'what was read', after: 'changed' };
  expect(() => writeFiles(folder, [edit])).toThrow('changed during the import');
  expect(filesIn(folder)).toEqual(files);
});

it('refuses to read or write what a killed import left, until it is undone', () => {
  const folder = exampleCatalogue();
  const files = filesIn(folder);
  appendTo(
    folder,
    JOURNAL_FILE,
    JSON.stringify([{ file: GUIDES, before: files[GUIDES], after: '' }]),
  );
  appendTo(folder, GUIDES, '- half an ent');
  expect(() => loadSource(folder)).toThrow('pnpm catalogue recover');
  expect(() => writeFiles(folder, [])).toThrow('pnpm catalogue recover');
  expect(undoHalfWritten(folder)).toBe(true);
  expect(filesIn(folder)).toEqual(files);
});
