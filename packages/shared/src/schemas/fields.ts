import * as z from 'zod';

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,80}$/, 'An id is 1 to 80 letters, digits, - or _');
export const calendarDateSchema = z.iso.date('Use a real date, written YYYY-MM-DD');
export const instantSchema = z.iso.datetime({ offset: true });
export const localTimeSchema = z.iso.datetime({ local: true, precision: -1 });

/** The lower-case SHA-256 of a file's bytes, so the phone knows a key before it uploads. */
export const mediaKeySchema = z.string().regex(/^[0-9a-f]{64}$/, 'Not a media key');

/** Trimmed text of at most `max` characters. PostgreSQL can store neither NUL nor half an emoji. */
export function textSchema(label: string, max: number) {
  return z
    .string(`${label} required`)
    .trim()
    .refine(
      (text) => !/[\0\p{Surrogate}]/u.test(text),
      `${label} holds a character that can’t be saved`,
    )
    .refine(
      (text) => text.length <= max || [...text].length <= max,
      `${label} can be up to ${max.toLocaleString('en-GB')} characters`,
    );
}

export function requiredTextSchema(label: string, max: number) {
  return textSchema(label, max).min(1, `${label} required`);
}

export function optional<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}
