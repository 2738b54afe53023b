import { foldText } from '@planner/shared';

const compiled = new Map<string, RegExp>();

/** Matches any of some comma-separated patterns as whole words, singular or plural. */
export function anyOf(patterns: string, flags = ''): RegExp {
  const key = flags + patterns;
  const regex =
    compiled.get(key) ??
    new RegExp(`\\b(?:${patterns.trim().split(/,\s+/).join('|')})(?:e?s)?\\b`, flags);
  compiled.set(key, regex);
  return regex;
}

/** Folded, with hyphens as spaces, so that one pattern finds "pom-pom" and "Pom pom". */
export function sentencesOf(texts: readonly (string | undefined)[]): string[] {
  return texts.flatMap((text = '') =>
    foldText(text)
      .replaceAll('-', ' ')
      .split(/(?<=[.!?]["']?) /),
  );
}

export function without(sentences: string[], patterns?: string): string[] {
  if (!patterns) return sentences;
  return sentences.map((sentence) => sentence.replace(anyOf(patterns, 'g'), '_'));
}

export function firstMatch(sentences: string[], patterns?: string): string | undefined {
  if (!patterns) return undefined;
  return sentences.map((sentence) => anyOf(patterns).exec(sentence)?.[0]).find(Boolean);
}
