import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import pRetry from 'p-retry';
import { OperatorError, rootCause } from '../operator-error';
import type { Settings } from '../settings';
import type { MediaStore } from './store';

export async function openS3Store({
  bucket: Bucket,
  ...connection
}: NonNullable<Settings['s3']>): Promise<MediaStore> {
  // The client is bundled, so its notice about later releases and Node 20 is nothing to act on.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const client = new S3({
    ...connection,
    // What self-hosted stores most widely support.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Each download holds a socket for as long as its slowest reader takes.
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 60_000,
      httpAgent: { maxSockets: 1000 },
      httpsAgent: { maxSockets: 1000 },
    },
  });
  await client.headBucket({ Bucket }).catch((error: unknown) => {
    const { name, message } = rootCause(error);
    throw new OperatorError(
      `Can’t open the bucket ${Bucket} at S3_ENDPOINT (${name}: ${message}).`,
    );
  });

  return {
    async put(Key, localPath) {
      const { size: ContentLength } = await stat(localPath);
      function send() {
        const Body = createReadStream(localPath);
        return client.putObject({ Bucket, Key, Body, ContentLength }).finally(() => Body.destroy());
      }
      // The client retries everything but a stream, which it can't rewind.
      await pRetry(send, { retries: 2, minTimeout: 250 });
    },
    async read(Key, range) {
      try {
        const Range = range && `bytes=${range.start}-${range.end}`;
        return (await client.getObject({ Bucket, Key, Range })).Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async remove(names) {
      await Promise.all(names.map((Key) => client.deleteObject({ Bucket, Key })));
    },
    async *list() {
      for await (const page of paginateListObjectsV2({ client }, { Bucket })) {
        yield* (page.Contents ?? []).flatMap(({ Key }) => Key ?? []);
      }
    },
  };
}
