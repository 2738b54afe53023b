import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { entitlementKey } from '@/device/billing';
import { mediaFolderOf, type MediaFolder } from '@/device/mediaFolder';
import { serverAddress } from '@/device/serverAddress';
import { becomeSoleInstance } from '@/device/soleInstance';
import { deleteSqliteFile, openSqliteFile } from '@/device/sqlite';
import { vault } from '@/device/vault';
import { createApi, type Api } from './api';
import { isAccountDeleted } from './apiError';
import { openDatabase, type Database } from './database';
import { createMediaLibrary, type MediaLibrary } from './files/library';
import { mirrorSettled, startMirror } from './mirror';
import { startSyncLoop, type SyncLoop } from './sync/loop';
import { noteNewSignIn } from './sync/round';

const SIGN_IN_KEY = 'sign-in';
// Long enough for a new phone to fetch its children, which decides the first screen.
const FIRST_SYNC_PATIENCE_MS = 4000;

interface SignIn {
  accountId: string;
  email: string;
  token: string;
}

export interface Session {
  accountId: string;
  email: string;
  database: Database;
  media: MediaFolder;
  library: MediaLibrary;
  api: Api;
  sync: SyncLoop;
}

type SessionState =
  | { status: 'starting' | 'waiting-for-other-tab' }
  | { status: 'broken'; message: string }
  | { status: 'signed-out'; lapsedEmail?: string; accountDeleted?: boolean }
  | { status: 'signed-in'; session: Session };

export const useSessionState = create<SessionState>(() => ({ status: 'starting' }));
const enter = (state: SessionState) => useSessionState.setState(state, true);
const enterBroken = (error: unknown) =>
  enter({ status: 'broken', message: error instanceof Error ? error.message : String(error) });

/** For the routes that need no sign-in. */
export const publicApi = createApi({ baseURL: serverAddress });

let open: { session: Session; stopMirror(): void } | null = null;

/** The signed-in account's store and server. Only signed-in screens exist to call it. */
export function currentSession(): Session {
  if (!open) throw new Error('You are signed out.');
  return open.session;
}

async function openSession(
  { accountId, email, token }: SignIn,
  isNewSignIn: boolean,
): Promise<void> {
  const database = await openDatabase(await openSqliteFile(`${accountId}.db`), randomUUID);
  if (isNewSignIn) await noteNewSignIn(database);
  const stopMirror = await startMirror(database);
  const media = mediaFolderOf(accountId);
  const api: Api = createApi({
    baseURL: serverAddress,
    token,
    // A late 401 for an earlier sign-in must not end the present one.
    onSignedOut: (error) =>
      void (
        open?.session.api === api && (isAccountDeleted(error) ? eraseSession() : endSession(email))
      ),
  });
  const library = createMediaLibrary({
    folder: media,
    api,
    sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  });
  const session = {
    accountId,
    email,
    database,
    media,
    library,
    api,
    sync: startSyncLoop({ database, api, media }),
  };
  open = { session, stopMirror };
  if (isNewSignIn) {
    await Promise.race([
      session.sync.syncNow(),
      new Promise((wake) => setTimeout(wake, FIRST_SYNC_PATIENCE_MS)),
    ]);
    await mirrorSettled();
  }
  if (open?.session === session) enter({ status: 'signed-in', session });
}

export async function resumeSession(): Promise<void> {
  try {
    await becomeSoleInstance(() => enter({ status: 'waiting-for-other-tab' }));
    const saved = await vault.read(SIGN_IN_KEY);
    if (saved) await openSession(JSON.parse(saved) as SignIn, false);
    else enter({ status: 'signed-out' });
  } catch (error) {
    enterBroken(error);
  }
}

export async function beginSession(token: string): Promise<void> {
  const { id, email } = await createApi({ baseURL: serverAddress, token }).getUser();
  const signIn = { accountId: id, email, token };
  await openSession(signIn, true);
  if (open) await vault.write(SIGN_IN_KEY, JSON.stringify(signIn));
}

function stopSession(next: SessionState): Session | undefined {
  if (!open) return undefined;
  const { session, stopMirror } = open;
  open = null;
  session.sync.stop();
  stopMirror();
  enter(next);
  return session;
}

/** The account's database stays on the phone, so that its queue goes on at its next sign-in. */
export async function endSession(lapsedEmail?: string): Promise<void> {
  const session = stopSession({ status: 'signed-out', lapsedEmail });
  if (!session) return;
  await vault.remove(SIGN_IN_KEY);
  await session.database.close();
}

/** Removes all that this phone holds of an account that the server has deleted. */
export async function eraseSession(): Promise<void> {
  const session = stopSession({ status: 'starting' });
  if (!session) return;
  try {
    await session.database.close();
    await session.media.removeAll();
    await deleteSqliteFile(`${session.accountId}.db`);
    await vault.remove(entitlementKey(session.accountId));
    // Last, so that after a kill or a failure the server's answer to this sign-in starts it again.
    await vault.remove(SIGN_IN_KEY);
    enter({ status: 'signed-out', accountDeleted: true });
  } catch (error) {
    enterBroken(error);
  }
}

export const useAccountEmail = () =>
  useSessionState((state) => (state.status === 'signed-in' ? state.session.email : ''));
