import { resolve } from 'node:path';
import { SOCIAL_PROVIDERS, type SocialProvider } from '@planner/shared';
import proxyAddr from 'proxy-addr';
import * as z from 'zod';
import { OperatorError } from './operator-error';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` }).optional();
const webAddress = (example: string) => address(/^https?$/, example);

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress('https://family.example.com'),
  DATA_DIR: z.string(),
  WEB_DIR: z.string(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/planner')
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
  TRUSTED_PROXIES: z.string().default(''),
  STORAGE_QUOTA_MB: wholeNumber(1, 100_000_000).default(20_480),
  S3_ENDPOINT: webAddress('https://s3.example.com'),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  APPLE_KEYS_URL: webAddress('https://appleid.apple.com/auth/keys'),
  GOOGLE_KEYS_URL: webAddress('https://www.googleapis.com/oauth2/v3/certs'),
});
type Environment = z.output<typeof environmentSchema>;
type RawEnvironment = Record<string, string | undefined>;

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(raw: RawEnvironment, defaults: { DATA_DIR: string; WEB_DIR: string }) {
  const given = Object.fromEntries(
    Object.entries(raw).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const { data: env, error } = environmentSchema.safeParse({ ...defaults, ...given });
  if (error)
    throw new OperatorError(`${error.issues[0]?.path.join()} ${error.issues[0]?.message}.`);
  const publicUrl = env.PUBLIC_URL ? new URL(env.PUBLIC_URL) : undefined;
  if (publicUrl && publicUrl.href !== `${publicUrl.origin}/`) {
    throw new OperatorError(`PUBLIC_URL must have no path: use ${publicUrl.origin}.`);
  }
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: publicUrl?.origin,
    isPublic: publicUrl !== undefined && !isLocalName(publicUrl.hostname),
    dataDir: resolve(env.DATA_DIR),
    webDir: resolve(env.WEB_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `no-reply@${publicUrl?.hostname ?? 'localhost'}`,
    secret: env.SECRET,
    isTrustedProxy: trustedProxies(env.TRUSTED_PROXIES),
    quotaBytes: env.STORAGE_QUOTA_MB * 1024 * 1024,
    s3: s3Settings(env),
    providers: SOCIAL_PROVIDERS.flatMap((provider) => providerSettings(provider, env, given)),
  };
}

const isLocalAddress = proxyAddr.compile(['loopback', 'linklocal', 'uniquelocal']);

function isLocalName(hostname: string): boolean {
  return (
    /(^|\.)localhost$|\.local$/.test(hostname) || isLocalAddress(hostname.replace(/[[\]]/g, ''), 0)
  );
}

function trustedProxies(list: string) {
  try {
    return proxyAddr.compile(list.split(/[\s,]+/).filter(Boolean));
  } catch {
    throw new OperatorError(
      'TRUSTED_PROXIES must list addresses or ranges, like 127.0.0.1,10.0.0.0/8.',
    );
  }
}

function s3Settings(env: Environment) {
  const { S3_ENDPOINT: endpoint, S3_BUCKET: bucket, S3_REGION: region } = env;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (endpoint && bucket && accessKeyId && secretAccessKey) {
    return { endpoint, bucket, region, credentials: { accessKeyId, secretAccessKey } };
  }
  if (endpoint || bucket || accessKeyId || secretAccessKey) {
    throw new OperatorError(
      'S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together.',
    );
  }
  return undefined;
}

function providerSettings(provider: SocialProvider, env: Environment, given: RawEnvironment) {
  const prefix = provider.toUpperCase() as Uppercase<SocialProvider>;
  const clientIds = ['ios', 'android', 'web'].flatMap((platform) => {
    const id = given[`${prefix}_CLIENT_ID_${platform.toUpperCase()}`];
    return id ? [[platform, id] as const] : [];
  });
  if (clientIds.length === 0) return [];
  return [
    { provider, clientIds: Object.fromEntries(clientIds), keysUrl: env[`${prefix}_KEYS_URL`] },
  ];
}
