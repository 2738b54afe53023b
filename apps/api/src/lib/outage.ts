import { Refusal } from '@planner/shared/backend';
import { rootCause } from './operator-error';

export const unavailable = (
  message = 'The server can’t reach its storage just now. Try again soon.',
) => new Refusal(503, 'unavailable', message);

export const diskFull = () =>
  new Refusal(503, 'disk_full', 'The server has run out of space. Try again later.');

// System codes, then PostgreSQL's: 08 is a lost connection, 53 no resources, 57 shutting down,
// 58 a failed disk and 25006 a read-only standby.
const FULL = /^(ENOSPC|EDQUOT|EFBIG|53100)$/;
const UNREACHABLE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|EIO|EROFS|EMFILE|(08|53|57|58)\w{3}|25006)$/;
// node-postgres gives these no code.
const LOST_CONNECTION =
  /^Connection terminated|^timeout exceeded when trying to connect|not queryable$/;

/** The 503 for a failure that lies in the disk, the database or the media store. */
export function outageBehind(error: unknown): Refusal | undefined {
  const cause = rootCause(error);
  const code = String(cause.code);
  if (FULL.test(code)) return diskFull();
  const fromS3 = '$metadata' in cause;
  if (fromS3 || UNREACHABLE.test(code) || LOST_CONNECTION.test(cause.message)) return unavailable();
  return undefined;
}
