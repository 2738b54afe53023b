import { foldText } from '@planner/shared';

/** Matches any of some comma-separated patterns as whole words, singular or plural. */
export function anyOf(patterns: string, flags = ''): RegExp {
  const choices = patterns.trim().split(/,\s+/).join('|');
  return new RegExp(`\\b(?:${choices})(?:e?s)?\\b`, flags);
}

/** Folded, with hyphens as spaces, so that one pattern finds "pom-pom" and "Pom pom". */
export function sentencesOf(texts: readonly (string | undefined)[]): string[] {
  return texts.flatMap((text = '') =>
    foldText(text)
      .replaceAll('-', ' ')
      .split(/(?<=[.!?]["']?) /),
  );
}

export function firstMatch(sentences: readonly string[], pattern?: RegExp): string | undefined {
  for (const sentence of sentences) {
    const match = pattern?.exec(sentence);
    if (match) return match[0];
  }
  return undefined;
}
