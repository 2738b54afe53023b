import {
  buildRecap,
  dateInWords,
  howOld,
  lengthInWords,
  listInWords,
  markup,
  monthAt,
  monthInWords,
  type Markup,
  type Recap,
} from '@planner/shared';
import { type RecapSource } from '../recaps';
import type { SharedMemory, Visit } from './visit';

const NAMED_IN_RECAP = 3;

const fileUrl = ({ token }: Visit, memoryId: string, place: number) =>
  `/s/${token}/${memoryId}/${place}`;

const tile = (url: string, label: string) =>
  markup`<a href="${url}"><img src="${url}?size=thumb" alt="${label}" loading="lazy"></a>`;

export function memoryCard(visit: Visit, memory: SharedMemory): Markup {
  const { type, caption, text, tags, takenOn, activityTitle, starred } = memory;
  return markup`<article>${type === 'photo' && photos(visit, memory)}<div class="told">
    <p class="when"><time datetime="${takenOn}">${dateInWords(takenOn)}</time>
      <span>${howOld(visit.child.birthDate, takenOn)}</span></p>
    ${caption && markup`<h3 dir="auto">${caption}</h3>`}
    ${type === 'voice' && voiceNote(visit, memory)}
    ${text && markup`<p class="words" dir="auto">${text}</p>`}
    ${activityTitle && markup`<p class="played">We played: ${activityTitle}</p>`}
    ${starred && markup`<p class="star">★ A highlight</p>`}
    ${tags.length > 0 && markup`<ul class="tags">${tags.map((tag) => markup`<li>${tag}</li>`)}</ul>`}
  </div></article>`;
}

function photos(visit: Visit, { id, mediaKeys }: SharedMemory): Markup {
  const [first, ...others] = mediaKeys.map((_key, place) => fileUrl(visit, id, place));
  const tiles = others.map((url, place) => tile(url, `Photo ${place + 2} of ${mediaKeys.length}`));
  // The width and height only hold the photo's place until it loads.
  return markup`<a href="${first}"><img src="${first}" alt="Photo of ${visit.child.name}" width="800" height="600" loading="lazy"></a>
    ${tiles.length > 0 && markup`<div class="tiles">${tiles}</div>`}`;
}

function voiceNote(visit: Visit, { id, durationSec }: SharedMemory): Markup {
  const url = fileUrl(visit, id, 0);
  const length = durationSec && ` · ${lengthInWords(durationSec)}`;
  return markup`<p class="played">Voice note${length || ''}<span>Press play to listen</span></p>
    <audio controls preload="none" src="${url}" aria-label="Voice note"><a href="${url}">Listen</a></audio>`;
}

/** `memories` are the month's that the link covers, so the recap can't hint at any others. */
export function recapCard(visit: Visit, month: string, memories: RecapSource[]): Markup {
  const recap = buildRecap(month, memories);
  const finished = month < monthAt(new Date(), visit.timezone);
  const name = monthInWords(month).replace(/ \d+$/, '');
  const played = recap.activityIds.map(
    (id) => memories.find((memory) => memory.activityId === id)?.activityTitle,
  );
  const highlights = memories.filter((memory) => memory.starred).map((memory) => memory.caption);
  return markup`<section class="recap"><h3>${finished ? `${name}’s recap` : `${name} so far`}</h3>
    ${counts(recap)}${mosaic(visit, recap, memories)}
    ${namedLine('Played', played)}${namedLine('Loved', recap.topTags)}${namedLine('Highlights', highlights)}
  </section>`;
}

function counts({ counts: { photo, voice, text } }: Recap): Markup {
  return markup`<ul class="counts"><li><b>${photo}</b> photo<br>${photo === 1 ? 'memory' : 'memories'}</li>
    <li><b>${voice}</b> voice<br>${voice === 1 ? 'note' : 'notes'}</li>
    <li><b>${text}</b> written<br>${text === 1 ? 'memory' : 'memories'}</li></ul>`;
}

function mosaic(visit: Visit, { coverMediaKeys }: Recap, memories: RecapSource[]) {
  const tiles = coverMediaKeys.map((key, place) => {
    const holder = memories.find((memory) => memory.mediaKeys.includes(key));
    return (
      holder &&
      tile(
        fileUrl(visit, holder.id, holder.mediaKeys.indexOf(key)),
        `Photo ${place + 1} of the month`,
      )
    );
  });
  // One photo is no mosaic, and it is about to appear full size.
  if (tiles.length < 2) return undefined;
  const inPairs = tiles.length === 2 || tiles.length === 4;
  return markup`<div class="tiles${!inPairs && ' many'}">${tiles}</div>`;
}

function namedLine(label: string, names: (string | null | undefined)[]) {
  const known = names.flatMap((name) => (name ? shorten(name) : []));
  const more = known.length - NAMED_IN_RECAP;
  const shown = known.slice(0, NAMED_IN_RECAP).concat(more > 0 ? `${more} more` : []);
  return known.length > 0 && markup`<p><b>${label}:</b> ${listInWords(shown)}</p>`;
}

function shorten(text: string): string {
  const characters = [...text];
  return characters.length > 60 ? `${characters.slice(0, 59).join('')}…` : text;
}
