import { once } from 'node:events';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { launch, until, type Launched } from '../process';
import { postgresFolder, seaweedProgram } from './programs';

async function freePorts(count: number): Promise<number[]> {
  const holders = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(holders.map((holder) => once(holder, 'listening')));
  const ports = holders.map((holder) => (holder.address() as AddressInfo).port);
  await Promise.all(holders.map((holder) => once(holder.close(), 'close')));
  return ports;
}

/** A service in a folder of its own, which a test can take down and bring back. */
async function running<Settings>(
  folder: string,
  env: Settings,
  begin: () => Promise<Launched>,
  signal: NodeJS.Signals,
) {
  let program = await begin();
  const crash = () => program.stop(signal);
  return {
    env,
    crash,
    async recover() {
      program = await begin();
    },
    async remove() {
      await crash();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export async function startPostgres() {
  const folder = await mkdtemp(join(tmpdir(), 'planner-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (nobody) await chown(folder, nobody.uid, nobody.gid);
  const tool = (name: string, ...args: string[]) =>
    launch([join(postgresFolder(), name), '-D', folder, ...args], {}, { ...nobody, cwd: folder });
  const made = await tool('initdb', '-U', 'planner', '-A', 'trust', '-E', 'UTF8', '--no-sync')
    .exited;
  if (made.code !== 0) throw new Error(made.output);
  const [port] = await freePorts(1);

  async function begin() {
    const program = tool('postgres', '-h', '127.0.0.1', '-p', `${port}`, '-k', '');
    await until(() => program.output().includes('ready to accept connections'), program);
    return program;
  }
  // SIGQUIT stops it with no checkpoint, as a crash would.
  return running(
    folder,
    { DATABASE_URL: `postgres://planner@127.0.0.1:${port}/postgres` },
    begin,
    'SIGQUIT',
  );
}

export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'planner-seaweed-'));
  const [accessKeyId, secretAccessKey] = ['planner', 'only-for-tests'];
  const identity = {
    name: 'planner',
    credentials: [{ accessKey: accessKeyId, secretKey: secretAccessKey }],
    actions: ['Admin'],
  };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const ports = await freePorts(8);
  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part, place) => [
    `-${part}.port=${ports[place]}`,
    `-${part}.port.grpc=${ports[place + 4]}`,
  ]);
  const flags = [
    ...['-ip=127.0.0.1', `-dir=${folder}`, '-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
    ...[
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=256',
      '-volume.max=30',
      '-volume.minFreeSpace=100MiB',
    ],
    ...['-filer.localSocket=filer.sock', '-s3.localSocket=s3.sock'],
  ];
  const [endpoint, Bucket] = [`http://127.0.0.1:${ports[0]}`, 'media'];
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
  });

  async function takesFiles(): Promise<boolean> {
    await Promise.allSettled([client.createBucket({ Bucket })]);
    // Several at once: for its first 20 seconds it has one volume, and fails writes that need more.
    const probes = [...'abcdef'].map(async (Key) => {
      await client.putObject({ Bucket, Key, Body: Buffer.alloc(100_000) });
      await client.deleteObject({ Bucket, Key });
    });
    return (await Promise.allSettled(probes)).every(({ status }) => status === 'fulfilled');
  }
  async function begin() {
    const program = launch(
      [seaweedProgram(), 'server', ...flags, ...portFlags],
      { HOME: folder },
      { cwd: folder },
    );
    await until(takesFiles, program);
    return program;
  }
  const env = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  };
  return running(folder, env, begin, 'SIGKILL');
}
