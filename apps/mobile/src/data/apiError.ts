import type { ErrorReply } from '@planner/shared';
import { isAxiosError } from 'axios';

/** `unreachable` and `busy` are nobody's fault; `failed` may pass on a retry; `refused` will not. */
export type ApiProblem = 'unreachable' | 'busy' | 'failed' | 'signed-out' | 'refused';

export class ApiError extends Error {
  constructor(
    readonly problem: ApiProblem,
    message: string,
    readonly status?: number,
    readonly reply?: Partial<ErrorReply>,
  ) {
    super(message);
  }
}

export const isAccountDeleted = (error: unknown) =>
  error instanceof ApiError && error.reply?.error?.code === 'account_deleted';

export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorReply> | undefined>(error)) return error;
  if (!error.response) {
    return error.code === 'ETIMEDOUT'
      ? new ApiError('failed', 'The server took too long to answer. Try again.')
      : new ApiError('unreachable', 'Can’t reach the server. Check your connection and try again.');
  }
  const { status, data } = error.response;
  const message = data?.error?.message ?? 'The server had a problem. Try again in a moment.';
  return new ApiError(problemOf(status), message, status, data);
}

function problemOf(status: number): ApiProblem {
  if (status === 401) return 'signed-out';
  if (status === 429) return 'busy';
  return status >= 500 || status === 408 ? 'failed' : 'refused';
}
