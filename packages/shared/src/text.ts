// Letters that Unicode doesn't split into a base letter and an accent.
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ς: 'σ',
};

/** One spelling for comparing what people type: "Zoë’s  Łódź" gives "zoe's lodz". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđðħıßæœþς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐-―]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

// prettier-ignore
const IRREGULAR_PLURALS = new Map(Object.entries({
  mice: 'mouse', geese: 'goose', feet: 'foot', teeth: 'tooth', children: 'child', buses: 'bus',
  leaves: 'leaf', wolves: 'wolf', elves: 'elf', calves: 'calf', scarves: 'scarf', loaves: 'loaf',
  octopuses: 'octopus', circuses: 'circus', firemen: 'fireman', snowmen: 'snowman',
}));

/** A key that a folded word shares with its plural. It need not be a word: "cookie" gives "cooky". */
export function singularKey(word: string): string {
  if (word.length < 4) return word;
  return (
    IRREGULAR_PLURALS.get(word) ??
    word
      .replace(/([^su])s$/, '$1')
      .replace(/(ch|sh|ss|x|..o)e$/, '$1')
      .replace(/ie$/, 'y')
  );
}

export function foldedWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/'/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

/** "Fire-Engines" and "fire engine" give one key. */
export function termKey(text: string): string {
  return foldedWords(text).map(singularKey).join('');
}

// `toLocaleString` would build a formatter on every call.
const counts = new Intl.NumberFormat('en-GB');

export function plural(count: number, one: string, many = `${one}s`): string {
  return `${counts.format(count)} ${count === 1 ? one : many}`;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "a", "a and b", "a, b and c". */
export function listInWords(items: readonly string[], joiner = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${joiner} ${items.at(-1)}`;
}

/** A recording's length, as "0:07" or "4:30". */
export function lengthInWords(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);
