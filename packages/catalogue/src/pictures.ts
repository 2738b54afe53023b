import { createRequire } from 'node:module';
import { CatalogueError } from './finding';

interface IconSet {
  width: number;
  height: number;
  icons: Record<string, { body: string; width?: number; height?: number }>;
}

// Required on first use: the drawings are 9 MB, and most commands never need them.
const require = createRequire(import.meta.url);

function iconName(emoji: string): string | undefined {
  const names: Record<string, string> = require('@iconify-json/fluent-emoji-flat/chars.json');
  // The set's keys leave out the selector that asks for colour: ☀️ and ☀ are one picture.
  const key = [...emoji.replaceAll('\uFE0F', '')]
    .map((character) => character.codePointAt(0)?.toString(16).padStart(4, '0'))
    .join('-');
  return names[key];
}

export const hasPicture = (emoji: string) => iconName(emoji) !== undefined;

/** A whole SVG document for each emoji, from Microsoft's Fluent Emoji Flat (MIT licence). */
export function picturesFor(emojis: Iterable<string>): Record<string, string> {
  const set: IconSet = require('@iconify-json/fluent-emoji-flat/icons.json');
  const pictures: Record<string, string> = {};
  for (const emoji of emojis) {
    const icon = set.icons[iconName(emoji) ?? ''];
    if (!icon) throw new CatalogueError(`Fluent Emoji Flat has no picture for ${emoji}.`);
    const viewBox = `0 0 ${icon.width ?? set.width} ${icon.height ?? set.height}`;
    pictures[emoji] =
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${icon.body}</svg>`;
  }
  return pictures;
}
