import { dateInWords, markup, monthInWords, monthOf, type Markup } from '@planner/shared';
import { memoryCard, recapCard } from './cards';
import { pageReply } from './document';
import { memoriesBefore, memoriesInMonth, writePlace, type Place, type Visit } from './visit';

const MEMORIES_PER_PAGE = 20;
/** With the styles and the heading, a page stays under 50 KB. Long memories make it end sooner. */
const TIMELINE_BYTES = 42_000;

export async function relativePage(visit: Visit, before: Place | undefined): Promise<Response> {
  const { child, scopeFrom, token } = visit;
  const { entries, next } = await timeline(visit, before);
  const title = `${child.name}’s memories`;
  const content = markup`<header><div class="badge" aria-hidden="true">${[...child.name][0]?.toUpperCase()}</div>
      <h1>${title}</h1>
      <p>Shared with you${scopeFrom && `, from ${dateInWords(scopeFrom)}`}, newest first. Tap a photo to make it bigger.</p></header>
    ${entries}
    ${entries.length === 0 && markup`<article class="empty"><h3>Nothing here yet</h3><p>New memories will appear on this page, so do look again soon.</p></article>`}
    <nav>${next && markup`<a rel="next" href="/s/${token}?before=${writePlace(next)}">See older memories</a>`}
      ${before && markup`<a href="/s/${token}">Back to the newest</a>`}</nav>
    <footer>Anyone with this link can see this page, so please keep it in the family.</footer>`;
  return pageReply(title, content);
}

/** A page of memories, with each month's recap ahead of its newest one. */
async function timeline(visit: Visit, before: Place | undefined) {
  const memories = await memoriesBefore(visit, before, MEMORIES_PER_PAGE + 1);
  const entries: Markup[] = [];
  let bytes = 0;
  let last = before;
  for (const memory of memories.slice(0, MEMORIES_PER_PAGE)) {
    const month = monthOf(memory.takenOn);
    const startsMonth = !last?.takenOn.startsWith(month);
    const entry = markup`${(startsMonth || entries.length === 0) && markup`<h2>${monthInWords(month)}</h2>`}
      ${startsMonth && recapCard(visit, month, await memoriesInMonth(visit, month))}${memoryCard(visit, memory)}`;
    bytes += Buffer.byteLength(entry.text);
    if (bytes > TIMELINE_BYTES && entries.length > 0) break;
    entries.push(entry);
    last = memory;
  }
  return { entries, next: entries.length < memories.length ? last : undefined };
}
