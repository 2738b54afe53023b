import { messageOf } from '@planner/shared';
import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { entitlementKey } from '@/device/billing';
import { forgetHandedOn } from '@/device/handOnFile';
import { mediaFolderOf, type MediaFolder } from '@/device/mediaFolder';
import { serverAddress } from '@/device/serverAddress';
import { becomeSoleInstance } from '@/device/soleInstance';
import { deleteSqliteFile, openSqliteFile } from '@/device/sqlite';
import { vault } from '@/device/vault';
import { createApi, type Api } from './api';
import { isAccountDeleted } from './apiError';
import { openDatabase, type Database } from './database';
import { createMediaLibrary, type MediaLibrary } from './files/library';
import { spareDrafts, sweep } from './files/sweep';
import { forgetUnwritten, recoverUnwritten } from './keptValues';
import { mirrorSettled, startMirror, useMirror } from './mirror';
import { createStoreRegister, type KeptStore, type StoreOwner } from './storeRegister';
import { startSyncLoop, type SyncLoop } from './sync/loop';
import { noteNewSignIn } from './sync/round';

const SIGN_IN_KEY = 'sign-in';
const FIRST_SYNC_PATIENCE_MS = 4000;
const SWEEP_AFTER_MS = 20_000;

interface SignIn extends StoreOwner {
  token: string;
}

export interface Session extends StoreOwner {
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
const enterBroken = (error: unknown) => enter({ status: 'broken', message: messageOf(error) });

/** For the routes that need no sign-in. */
export const publicApi = createApi({ baseURL: serverAddress });

async function eraseStore({ storeId, accountId }: KeptStore): Promise<void> {
  await mediaFolderOf(storeId).removeAll();
  forgetHandedOn();
  forgetUnwritten(storeId);
  await vault.remove(entitlementKey(accountId));
  await deleteSqliteFile(`${storeId}.db`);
}

const stores = createStoreRegister(
  vault,
  (email) => digestStringAsync(CryptoDigestAlgorithm.SHA256, email),
  eraseStore,
);

let open: { session: Session; stop(): void } | null = null;

/** The signed-in account's store and server. Only signed-in screens exist to call it. */
export function currentSession(): Session {
  if (!open) throw new Error('You are signed out.');
  return open.session;
}

async function openSession({ token, ...owner }: SignIn, isNewSignIn: boolean): Promise<void> {
  const { storeId, email } = owner;
  const database = await openDatabase(await openSqliteFile(`${storeId}.db`), randomUUID);
  await recoverUnwritten({ database, storeId });
  if (isNewSignIn) await noteNewSignIn(database);
  const stopMirror = await startMirror(database);
  const media = mediaFolderOf(storeId);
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
  await spareDrafts(database, library);
  const sync = startSyncLoop({ database, api, media });
  const session = { ...owner, database, media, library, api, sync };
  const sweeper = setTimeout(
    () => sweep(database, library, new Date()).catch(console.warn),
    SWEEP_AFTER_MS,
  );
  open = {
    session,
    stop() {
      clearTimeout(sweeper);
      sync.stop();
      stopMirror();
    },
  };
  if (isNewSignIn) await fetchChildren(sync);
  if (open?.session === session) enter({ status: 'signed-in', session });
}

/** They decide the first screen, and one who was edited lately arrives after all their memories. */
async function fetchChildren(sync: SyncLoop): Promise<void> {
  const round = sync.syncNow();
  await Promise.race([round, new Promise((wake) => setTimeout(wake, FIRST_SYNC_PATIENCE_MS))]);
  if (useMirror.getState().children.length === 0) await round;
  await mirrorSettled();
}

export async function resumeSession(): Promise<void> {
  try {
    await becomeSoleInstance(() => enter({ status: 'waiting-for-other-tab' }));
    const saved = await vault.read(SIGN_IN_KEY);
    if (!saved) return enter({ status: 'signed-out' });
    // The first version saved no store id, and kept no register.
    const { storeId, ...rest } = JSON.parse(saved) as Omit<SignIn, 'storeId'> & Partial<SignIn>;
    const signIn = { ...rest, storeId: storeId ?? rest.accountId };
    if (!storeId) await stores.remember(signIn);
    await openSession(signIn, false);
  } catch (error) {
    enterBroken(error);
  }
}

export async function beginSession(token: string): Promise<void> {
  const signIn = { ...(await stores.choose(createApi({ baseURL: serverAddress, token }))), token };
  await openSession(signIn, true);
  if (open) await vault.write(SIGN_IN_KEY, JSON.stringify(signIn));
}

function stopSession(next: SessionState): Session | undefined {
  if (!open) return undefined;
  const { session, stop } = open;
  open = null;
  stop();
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
    await session.library.close();
    await eraseStore(session);
    await stores.forget(session.email);
    // Last, so that after a kill or a failure the server's answer to this sign-in starts it again.
    await vault.remove(SIGN_IN_KEY);
    enter({ status: 'signed-out', accountDeleted: true });
  } catch (error) {
    enterBroken(error);
  }
}

export const useAccountEmail = () =>
  useSessionState((state) => (state.status === 'signed-in' ? state.session.email : ''));
