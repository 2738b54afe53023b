import escapeHtml from 'escape-html';

export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | string | number | false | null | undefined | Part[];

function render(part: Part): string {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(render).join('');
  return part || part === 0 ? escapeHtml(String(part)) : '';
}

/** A template in which every value is escaped, unless it is itself markup. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  const pieces = literals.map(
    (literal, place) => literal.replace(/\n\s*/g, ' ') + render(parts[place]),
  );
  return new Markup(pieces.join(''));
}
