// Writes what the app bundles but git doesn't keep: the catalogue, its index, pictures and icons.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildCatalogue, picturesFor } from '@planner/catalogue';
import sharp from 'sharp';
import { indexOf } from '../src/features/activities/searchIndex';

const app = join(import.meta.dirname, '..');
const output = (name: string) => join(app, 'assets/generated', name);
const markFile = join(app, 'assets/mark.svg');

/** A picture is named in the source by its emoji, so the source is the list of those to bundle. */
async function emojiInSource(): Promise<string[]> {
  const names = await readdir(join(app, 'src'), { recursive: true });
  const sources = names.filter((name) => /(?<!\.test)\.tsx?$/.test(name));
  const texts = await Promise.all(sources.map((name) => readFile(join(app, 'src', name), 'utf8')));
  return [...new Set(texts.join().match(/\p{Extended_Pictographic}\uFE0F?/gu))].sort();
}

/** One curly quote would make an engine decode and hold the whole text at two bytes a letter. */
const asciiJson = (value: unknown) =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

await mkdir(output(''), { recursive: true });
const catalogue = buildCatalogue({ skipInvalid: process.argv.includes('--skip-invalid') });
const pictures = { ...picturesFor(await emojiInSource()), mark: await readFile(markFile, 'utf8') };
const mark = sharp(markFile, { density: 620 }).resize(1024);

await Promise.all([
  writeFile(output('activities.catalogue'), asciiJson(catalogue)),
  writeFile(output('search-index.catalogue'), asciiJson(indexOf(catalogue.activities))),
  writeFile(output('pictures.json'), JSON.stringify(pictures)),
  mark.clone().toFile(output('mark.png')),
  mark.clone().flatten({ background: '#FFF3DC' }).toFile(output('icon.png')),
]);
console.log(`Bundled ${catalogue.activities.length} activities, version ${catalogue.version}`);
