import type { ServerRecord } from '@planner/shared';
import { ApiError } from '../apiError';
import { mediaFileName } from '../mediaNames';
import type { RecordRow, Write } from '../schema';
import type { SyncContext } from './context';

/** Makes one try at a queued write, and resolves with the record as the server then has it. */
export function send(
  context: SyncContext,
  write: Write,
  row: RecordRow | undefined,
): Promise<ServerRecord> {
  const { action, kind, recordId, writeId } = write;
  context.onSending({ recordId, progress: 0 });
  if (action === 'put') return putWithMedia(context, write, row);
  return context.api[action === 'delete' ? 'deleteRecord' : 'restoreRecord'](
    kind,
    recordId,
    writeId,
  );
}

const unreadable = () =>
  new ApiError('refused', 'A photo or recording in it can’t be read on this device.');

/** The server says which files it lacks, so none is uploaded twice and none is assumed to be there. */
async function putWithMedia(
  { api, media, onSending }: SyncContext,
  write: Write,
  row: RecordRow | undefined,
): Promise<ServerRecord> {
  const { kind, recordId, writeId, after } = write;
  const put = () =>
    api.putRecord(kind, recordId, {
      ...after,
      writeId,
      createdAt: row?.createdAt,
      baseRevision: row?.revision,
    });
  try {
    return await put();
  } catch (error) {
    const missing = error instanceof ApiError ? error.reply?.missing : undefined;
    if (!missing || !after || !('type' in after)) throw error;
    for (const [done, key] of missing.entries()) {
      const bytes = await media.read(mediaFileName(key, after.type)).catch(console.warn);
      if (!bytes) throw unreadable();
      const report = (fraction: number) =>
        onSending({ recordId, progress: (done + fraction) / missing.length });
      const uploaded = await api.uploadMedia(bytes, report);
      if (uploaded.key !== key) throw unreadable();
      report(1);
    }
    return put();
  }
}
