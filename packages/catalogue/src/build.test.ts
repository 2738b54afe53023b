import { expect, it, vi } from 'vitest';
import { buildCatalogue, picturesFor } from './index';
import { FERRY, ROLL, SOCKS } from './test/examples';
import { appendTo, exampleCatalogue } from './test/folders';

it('builds uncredited activities, with only the pictures that they use', () => {
  const { activities, pictures } = buildCatalogue({ folder: exampleCatalogue() });
  expect(activities).toEqual(
    [SOCKS, ROLL, FERRY].map((each) => ({ ...each, source: 'catalogue' })),
  );
  expect(Object.keys(pictures)).toEqual(['🧦', '⚽', '💧']);
});

it('changes its version with the content, and only then', () => {
  const versionOf = (folder: string) => buildCatalogue({ folder }).version;
  const version = versionOf(exampleCatalogue());
  expect(versionOf(exampleCatalogue())).toBe(version);
  expect(versionOf(exampleCatalogue([FERRY, SOCKS, { ...ROLL, minutes: 6 }]))).not.toBe(version);
});

it('throws on an unreadable entry, unless told to skip it', () => {
  const folder = exampleCatalogue();
  appendTo(folder, 'activities/18-23/balls.yaml', '- id: half-written\n');
  expect(() => buildCatalogue({ folder })).toThrow('half-written: title is missing');
  expect(buildCatalogue({ folder, skipInvalid: true }).activities).toHaveLength(3);
});

it('takes its folder from CATALOGUE_DIR', () => {
  vi.stubEnv('CATALOGUE_DIR', exampleCatalogue([FERRY], []));
  const { activities } = buildCatalogue();
  vi.unstubAllEnvs();
  expect(activities.map(({ id }) => id)).toEqual([FERRY.id]);
});

it('keys each picture by the emoji exactly as given', () => {
  const pictures = picturesFor(['☀\uFE0F', '☀']);
  expect(pictures['☀\uFE0F']).toMatch(/^<svg xmlns=".+" viewBox="0 0 32 32">.+<\/svg>$/);
  expect(pictures['☀']).toBe(pictures['☀\uFE0F']);
  expect(() => picturesFor(['sun'])).toThrow('no picture for sun');
});
