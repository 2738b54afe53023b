import { expect, it } from 'vitest';
import { findingLine } from './finding';
import { loadSource } from './load';
import { SOCKS } from './test/examples';
import { appendTo, exampleCatalogue, scratchFolder } from './test/folders';
import { entryYaml } from './yaml-text';

const FILE = 'activities/18-23/art.yaml';
const GOOD = entryYaml(SOCKS);

it.each([
  [
    GOOD.replace('Roll some socks', 'Next: roll socks'),
    'sock-toss: steps item 1 must be text: put quotes',
  ],
  [GOOD.replace('Ready, steady', 'Ready: steady'), /sock-toss: .* at line 23.* quote text/],
  [
    GOOD.replace('mess: none', 'mess: tons'),
    'sock-toss: mess can\'t be "tons": choose from none, some, lots',
  ],
  [GOOD.replace(/ {2}why.*\n/, ''), 'sock-toss: why is missing'],
  [`${GOOD}  saftey: Watch.\n`, 'sock-toss: has no field called saftey'],
  [`${GOOD}  minutes: 6\n`, 'sock-toss: Map keys must be unique'],
  [
    GOOD.replace('minutes: 5', 'minutes: 5.5'),
    'sock-toss: minutes must be a whole number from 1 to 180',
  ],
  [GOOD.replace(/.*Roll some.*\n/, ''), 'sock-toss: steps must list 3 to 6'],
  [GOOD.replace('[balls]', '[balls, balls]'), 'sock-toss: interestTags lists one twice'],
  [GOOD.replace('id: sock-toss', 'id: Sock toss'), 'Sock toss: id must be lower-case words'],
  [GOOD.replace(/say: .*/, 'say: *giggle*'), 'holds a YAML alias'],
  ['title: Not a list', 'the file: must be a list'],
  ['- just words', 'entry 1: must be a set of'],
])('reports bad file %# in one line, and reads the other files', (text, message) => {
  const folder = exampleCatalogue();
  appendTo(folder, FILE, text);
  const { unreadable, activities } = loadSource(folder);
  expect(unreadable.map(findingLine)).toEqual([expect.stringMatching(`^${FILE}: [^\n]+$`)]);
  expect(findingLine(unreadable[0]!)).toMatch(message);
  expect(activities).toHaveLength(3);
});

it('keeps the good entries of a file that has a bad one', () => {
  const folder = exampleCatalogue();
  appendTo(folder, 'activities/18-23/balls.yaml', '- id: half-written\n');
  expect(loadSource(folder).activities).toHaveLength(3);
});

it('refuses a folder that is not a catalogue', () => {
  expect(() => loadSource(scratchFolder())).toThrow('has no activities folder');
});
