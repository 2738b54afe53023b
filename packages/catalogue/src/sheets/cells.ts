import { termKey } from '@planner/shared';

/** Why a cell can't be understood, and the cure. */
export class CellError extends Error {}

/** How one kind of value looks in a cell. `read` gets tidy text, and undefined means "missing". */
export interface CellFormat {
  write(value: unknown): string | number;
  read(text: string): unknown;
  numeric?: boolean;
  choices?: string[];
  /** Whether several choices can be typed in one cell. */
  several?: boolean;
}

/** Undoes what spreadsheets and keyboards do to text unasked, so that it never counts as an edit. */
export function tidy(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/…/g, '...')
    .split(/[\r\n]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n')
    .replace(/^'+(?=[=+\-@])/, ''); // The apostrophe that keeps a CSV cell from being a formula.
}

const meansNothing = (text: string) => /^(|none|nothing|n\/a|-)\.?$/i.test(text);
const items = (value: unknown) => value as string[];

export const prose: CellFormat = {
  write: (value) => String(value ?? ''),
  read: (text) => text.replaceAll('\n', ' ') || undefined,
};

export const optionalProse: CellFormat = {
  ...prose,
  read: (text) => (meansNothing(text) ? undefined : prose.read(text)),
};

export const wholeNumber = (unit: 'months' | 'minutes'): CellFormat => ({
  numeric: true,
  write: Number,
  read(text) {
    if (!text) return undefined;
    const [, digits, typedUnit = ''] = /^(\d+)(?:[.,]00?)? ?([a-z]*?)s?$/i.exec(text) ?? [];
    if (digits && unit.startsWith(typedUnit.toLowerCase())) return Number(digits);
    throw new CellError(`"${text}" is not a whole number of ${unit}: type one, like 12`);
  },
});

export const lines: CellFormat = {
  write: (value) => items(value).join('\n'),
  read: (text) =>
    meansNothing(text) ? [] : text.split('\n').map((line) => line.replace(/^• ?/, '')),
};

export const numberedLines: CellFormat = {
  write: (value) => lines.write(items(value).map((line, place) => `${place + 1}. ${line}`)),
  read: (text) =>
    items(lines.read(text)).map((line) => line.replace(/^\d+[.)](?: |(?=\p{L}))/u, '')),
};

const splitList = (text: string) =>
  meansNothing(text) ? [] : text.split(/[,;\n]/).flatMap((piece) => piece.trim() || []);

export const commaList: CellFormat = { write: (value) => items(value).join(', '), read: splitList };

export const idList: CellFormat = { ...lines, read: (text) => splitList(text.toLowerCase()) };

/** A value's names. The first is shown, and any of them, or the value itself, can be typed. */
type Names<T> = (value: T) => string[];

const nameKey = (name: string) => termKey(name.replaceAll('&', 'and'));

function vocabulary<T extends string>(values: readonly T[], names?: Names<T>) {
  const label = (value: unknown) => names?.(value as T)[0] ?? String(value).replaceAll('-', ' ');
  const choices = values.map(label);
  const byKey = new Map(
    values.flatMap((value) =>
      [value, ...(names?.(value) ?? [])].map((name) => [nameKey(name), value]),
    ),
  );
  const find = (name: string) => byKey.get(nameKey(name));
  const require = (name: string) => {
    const value = find(name);
    if (value) return value;
    throw new CellError(`"${name}" is not one of the choices: use ${choices.join('; ')}`);
  };
  return { label, choices, find, require };
}

export function oneOf<T extends string>(values: readonly T[], names?: Names<T>): CellFormat {
  const { label, choices, require } = vocabulary(values, names);
  return { choices, write: label, read: (text) => (text ? require(text) : undefined) };
}

export function someOf<T extends string>(values: readonly T[], names?: Names<T>): CellFormat {
  const { label, choices, find, require } = vocabulary(values, names);
  return {
    choices,
    several: true,
    write: (value) => items(value).map(label).join('; '),
    read(text) {
      const pieces = splitList(text);
      const chosen = new Set<T>();
      for (let piece = pieces.shift(); piece; piece = pieces.shift()) {
        // "Personal, Social and Emotional Development" has a comma of its own.
        const whole = pieces[0] && find(`${piece} ${pieces[0]}`);
        if (whole) pieces.shift();
        chosen.add(whole || require(piece));
      }
      return [...chosen];
    },
  };
}
