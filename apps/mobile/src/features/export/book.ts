import {
  lengthInWords,
  dateInWords,
  howOld,
  Markup,
  markup,
  monthInWords,
  type FieldsOf,
} from '@planner/shared';
import { palettes } from '@/theme/tokens';
import { withMonthHeadings } from '../archive/months';

type Memory = FieldsOf<'memories'>;

export interface Book {
  /** Also the file's name. */
  title: string;
  subtitle: string;
  child: { name: string; birthDate: string };
  /** Oldest first. */
  memories: readonly Memory[];
  /** Data URLs by media key. A photo that isn't here is marked as missing on its page. */
  photos: ReadonlyMap<string, string>;
}

const { ink, muted, line, coral, sky, sunTint } = palettes.light;

// Photos are inline rather than in a grid, since iOS breaks pages well only between lines.
const STYLES = new Markup(`
  @page { size: A4; margin: 16mm }
  * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { font: 11pt/1.45 Nunito, ui-rounded, system-ui, sans-serif; color: ${ink}; overflow-wrap: anywhere }
  header { padding: 10mm; border-radius: 6mm; background: ${sunTint}; text-align: center }
  h1 { font-size: 26pt; line-height: 1.2 }
  h2 { margin-top: 9mm; font-size: 17pt; color: ${coral}; break-after: avoid }
  h3 { font-size: 13pt }
  article { margin-top: 4mm; padding-top: 4mm; border-top: 0.3mm solid ${line} }
  .when, h3 { break-after: avoid; break-inside: avoid }
  .when { color: ${muted}; font-size: 9.5pt }
  .note { break-before: avoid; color: ${sky}; font-size: 9.5pt }
  .words { white-space: pre-wrap }
  .photos { margin-top: 2mm; font-size: 0 }
  img, .missing { display: inline-block; margin: 0 2mm 2mm 0; border-radius: 2mm; vertical-align: top }
  img { max-width: 48%; max-height: 56mm }
  img:only-child { max-width: 98%; max-height: 92mm }
  .missing { width: 48%; padding: 10mm 4mm; border: 0.3mm dashed ${muted}; color: ${muted};
    font-size: 9.5pt; text-align: center }
`);

function photosOf({ mediaKeys }: Memory, { photos }: Book): Markup {
  const each = mediaKeys.map((key) =>
    photos.has(key)
      ? markup`<img alt="" src="${photos.get(key)}">`
      : markup`<span class="missing">This photo wasn’t available when the PDF was made.</span>`,
  );
  return markup`<div class="photos">${each}</div>`;
}

function entry(memory: Memory, book: Book): Markup {
  const { type, takenOn, caption, text, tags, activityTitle, durationSec, starred } = memory;
  const facts = [dateInWords(takenOn), howOld(book.child.birthDate, takenOn)];
  if (starred) facts.push('★ A highlight');
  return markup`<article><p class="when">${facts.join(' · ')}</p>
    ${caption && markup`<h3 dir="auto">${caption}</h3>`}
    ${type === 'photo' && photosOf(memory, book)}
    ${text && markup`<p class="words" dir="auto">${text}</p>`}
    ${type === 'voice' && markup`<p class="note">Voice note, ${lengthInWords(durationSec ?? 0)}. Listen to it in the app.</p>`}
    ${activityTitle && markup`<p class="note">We played: ${activityTitle}</p>`}
    ${tags.length > 0 && markup`<p class="note">Tags: ${tags.join(', ')}</p>`}
  </article>`;
}

/** A page that needs no network, and that may run no script. */
export function bookHtml(book: Book): string {
  const entries = withMonthHeadings(book.memories).map((row) =>
    'childIds' in row ? markup`<h2>${monthInWords(row.id)}</h2>` : entry(row, book),
  );
  return markup`<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <title>${book.title}</title><style>${STYLES}</style></head>
    <body><header><h1>${book.child.name}’s memories</h1><p>${book.subtitle}</p></header>
    ${entries}</body></html>`.text;
}
