import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { createRequire } from 'node:module';
import { isIPv6, type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { answerCommands } from '../admin/channel';
import { createIdentity } from '../lib/auth/identity';
import { createMailer } from '../lib/auth/mailer';
import { createPhotoCopier } from '../lib/media/photos';
import { OperatorError } from '../lib/operator-error';
import { unavailable } from '../lib/outage';
import { createRateLimits } from '../lib/rate-limits';
import { provideServices, type Services } from '../lib/services';
import type { Settings } from '../lib/settings';
import { dispatch, refuse } from './requests';
import { claimSecret, openStorage } from './storage';
import { startUpkeep } from './upkeep';

/** Two folders up from here, in src/ and in dist/ alike. */
const API_FOLDER = fileURLToPath(new URL('../..', import.meta.url));
const DRAIN_MS = 5000;

export async function startServer(settings: Settings, routesFolder = API_FOLDER) {
  if (settings.isPublic && !settings.smtpUrl) {
    throw new OperatorError(
      'PUBLIC_URL is a public address, so set SMTP_URL to email the sign-in codes.',
    );
  }
  // The port comes first: finding it busy should not wait for the database.
  let listener: RequestListener = (_request, response) =>
    refuse(response, unavailable('The server is starting'));
  const http = createServer(
    { requestTimeout: 15 * 60_000, keepAliveTimeout: 65_000 },
    (request, response) => listener(request, response),
  );
  const url = await listen(http, settings);

  const storage = await openStorage(settings);
  const { db, secret } = storage;
  // Copies with different secrets would sign each other's users out.
  if (
    settings.databaseUrl &&
    !(await claimSecret(db, secret, { replace: Boolean(settings.secret) }))
  ) {
    await storage.close();
    throw new OperatorError(
      'This database is used with another secret. Set SECRET to the same value on every copy.',
    );
  }
  const publicUrl = settings.publicUrl ?? url;
  const services: Services = {
    ...storage,
    publicUrl,
    identity: createIdentity(db, secret, publicUrl),
    sendCode: createMailer(settings),
    limits: createRateLimits(db, secret),
    copyPhoto: createPhotoCopier(),
  };
  provideServices(services);
  storage.lock?.removeAllListeners('request').on('request', answerCommands(storage));
  listener = dispatch(settings, await loadRoutes(routesFolder));
  const stopUpkeep = startUpkeep(storage);

  async function stop(): Promise<void> {
    await Promise.all([drain(http), stopUpkeep()]);
    await storage.close();
  }
  return { url, services, stop };
}

async function listen(http: Server, { port, host }: Settings): Promise<string> {
  try {
    await once(http.listen(port, host), 'listening');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `Can’t listen on HOST ${host} and PORT ${port} (${message}).`,
    );
  }
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `http://${isIPv6(name) ? `[${name}]` : name}:${(http.address() as AddressInfo).port}`;
}

async function loadRoutes(dir: string) {
  Object.assign(process.env, { NODE_ENV: 'production', NEXT_TELEMETRY_DISABLED: '1' });
  // Loaded only now, since it reads those as it loads.
  const next: typeof import('next').default = createRequire(import.meta.url)('next');
  const app = next({ dev: false, dir, quiet: true });
  await app.prepare();
  return app.getRequestHandler();
}

/** Lets requests under way finish, for a few seconds at most. */
async function drain(http: Server): Promise<void> {
  const closeIdle = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
  await once(http.close(), 'close');
  clearInterval(closeIdle);
  clearTimeout(deadline);
}
