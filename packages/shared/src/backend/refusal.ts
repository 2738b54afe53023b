import type * as z from 'zod';
import type { ErrorReply } from '../protocol';

/** A request that is turned down, with the status and reply to send. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly reply: ErrorReply;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    details: Omit<ErrorReply, 'error'> = {},
  ) {
    super(message);
    this.reply = { error: { code, message }, ...details };
  }
}

/** By name, because the server and its routes are bundled apart and each has its own class. */
export const isRefusal = (error: unknown): error is Refusal =>
  error instanceof Error && error.name === 'Refusal';

export const notFound = () => new Refusal(404, 'not_found', 'That could not be found');
export const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again');
export const invalid = (message: string) => new Refusal(422, 'invalid_input', message);
export const badJson = () => new Refusal(400, 'bad_json', 'The request body must be JSON');
export const tooLarge = (message: string) => new Refusal(413, 'too_large', message);
export const wrongCode = () =>
  new Refusal(400, 'wrong_code', 'That code is wrong or has expired. Check it, or get a new one.');

/** The one ownership rule: another account's row answers exactly as one that doesn't exist. */
export function owned<Row extends { userId: string }>(
  row: Row | null | undefined,
  userId: string,
): Row {
  if (row?.userId !== userId) throw notFound();
  return row;
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const message = issue?.message.slice(0, 200) ?? 'Invalid input';
  // Our own messages name their field; zod's stock ones don't.
  const needsField = /^(Invalid|Too) /.test(message) && issue?.path.length;
  throw invalid(needsField ? `${issue.path.join('.')}: ${message}` : message);
}
