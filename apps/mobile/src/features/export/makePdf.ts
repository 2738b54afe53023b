import { dateInWords, listInWords, plural } from '@planner/shared';
import { ask } from '@/components/Dialog';
import { currentSession } from '@/data/session';
import { handOnPdf } from '@/device/pdf';
import { shrinkPhoto } from '@/device/shrinkPhoto';
import type { ListedMemory } from '../archive/queries';
import { rangeInWords } from '../archive/rangeInWords';
import type { Child } from '../children/useChildren';
import { bookHtml } from './book';
import { safeName } from './fileNames';
import { gatherPhotos, type Gathering } from './gatherPhotos';
import { datesOf, readVolume, type ExportScope, type Volume } from './volumes';

// About 200 dots an inch at the largest size on the page.
const PRINT_SIZE = { edge: 1100, quality: 0.78 };
const DATES_NAMED = 3;

interface PdfJob extends Pick<Gathering, 'signal' | 'onProgress'> {
  child: Child;
  scope: ExportScope;
  volume: Volume;
  /** "Part 2 of 3", where there are several. */
  part: string | null;
}

function askToGoOn(count: number, holders: ListedMemory[]) {
  const dates = [...new Set(holders.map(({ takenOn }) => dateInWords(takenOn)))];
  const more = dates.splice(DATES_NAMED).length;
  if (more > 0) dates.push(plural(more, 'more day'));
  return ask({
    title: `${plural(count, 'photo')} can’t be included`,
    text: `From ${listInWords(dates)}. This device has no copy that it can show, and couldn’t fetch one. Try again once you’re online and everything has uploaded, or go on with a note in each gap.`,
    answers: [{ value: true, label: 'Make it anyway' }],
  });
}

export async function makePdf(job: PdfJob): Promise<void> {
  const { child, scope, volume, part, signal } = job;
  const { database, library } = currentSession();
  const memories = await database.read((sql) => readVolume(sql, scope, volume));
  const withPhotos = memories.filter(({ type }) => type === 'photo');
  const keys = [...new Set(withPhotos.flatMap(({ mediaKeys }) => mediaKeys))];
  const shrink = (uri: string) => shrinkPhoto(uri, PRINT_SIZE);
  const photos = await gatherPhotos(keys, { ...job, library, shrink });
  if (signal.aborted) return;

  const holders = withPhotos.filter(({ mediaKeys }) => !mediaKeys.every((key) => photos.has(key)));
  if (holders.length > 0 && !(await askToGoOn(keys.length - photos.size, holders))) return;

  const dates = datesOf(volume);
  const title = `${safeName(child.name, 'memories')} ${safeName(dates.from, 'to', dates.to, part)}`;
  const subtitle = [rangeInWords(dates), part].filter(Boolean).join(' · ');
  await handOnPdf({ title, html: bookHtml({ title, subtitle, child, memories, photos }), signal });
}
