import type { Db } from '@planner/db';
import type { Identity } from './auth/identity';
import type { SendCode } from './auth/mailer';
import type { PhotoCopier } from './media/photos';
import type { MediaStore } from './media/store';
import type { RateLimits } from './rate-limits';
import type { Settings } from './settings';

/** Where everything is kept. The admin commands need no more than this. */
export interface Storage {
  settings: Settings;
  secret: string;
  db: Db;
  store: MediaStore;
}

export interface Services extends Storage {
  publicUrl: string;
  identity: Identity;
  sendCode: SendCode;
  limits: RateLimits;
  copyPhoto: PhotoCopier;
}

// Next.js bundles the routes apart from the server, so a module variable would not be shared.
const shared = globalThis as { plannerServices?: Services };

export function provideServices(provided: Services): void {
  shared.plannerServices = provided;
}

export function services(): Services {
  if (!shared.plannerServices) throw new Error('Routes run only inside the planner’s own server');
  return shared.plannerServices;
}
