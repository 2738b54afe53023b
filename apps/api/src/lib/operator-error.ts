/** A problem for whoever runs the server to fix. It is printed as one line, with no stack. */
export class OperatorError extends Error {}

/** The innermost error. Drizzle's wrappers quote query parameters, which must stay out of logs. */
export function rootCause(error: unknown): Error & { code?: unknown } {
  if (!(error instanceof Error)) return new Error(String(error));
  const inner = error instanceof AggregateError ? error.errors[0] : error.cause;
  return inner ? rootCause(inner) : error;
}
