import { foldText } from '@planner/shared';

const MAX_WORDS = 12;

/** "dont" also finds "don't", and "Ava's" finds "Avas". */
function spellingsOf(word: string): string[] {
  const bare = word.replaceAll("'", '');
  return [...new Set([word, bare, bare.replace(/(?<=\p{L})(s|t|d|m|ll|re|ve)$/u, "'$1")])];
}

/** The words of a search, each as its folded spellings. A memory must hold one spelling of each. */
export function searchTerms(search: string): string[][] {
  const folded = foldText(search);
  const words = folded
    .split(/[\s,;-]+/)
    .map((word) => word.replace(/^[#"'(.]+|[.:!?"')]+$/g, ''))
    .filter(Boolean);
  if (words.length === 0) return folded ? [[folded]] : [];
  return [...new Set(words)].slice(0, MAX_WORDS).map(spellingsOf);
}
