import { isRefusal, Refusal, signedOut } from '@planner/shared/backend';
import { newToken } from './accounts';
import { listen } from './listen';
import { purgeDeleted } from './records';
import { route } from './routes';
import { emptyState, type State } from './state';

/**
 * A status is answered without acting. `timeout` never answers, and fails once the request is
 * aborted. `drop-reply` acts, then fails as a broken connection does.
 */
export type Fault = 401 | 500 | 'timeout' | 'drop-reply' | (number & {});

export interface FaultOptions {
  /** How many requests it strikes; one by default. */
  times?: number;
  /** Tested against "METHOD /path", as in `/^PUT .*memories/`. Every request by default. */
  match?: RegExp;
}

/**
 * The backend's routes, in memory, for tests. It takes any non-empty bytes as a media file, has no
 * rate limits and offers no Apple or Google sign-in.
 */
export function createFakeApi({ now = () => new Date() }: { now?: () => Date } = {}) {
  let state = emptyState();
  let faults: ({ fault: Fault } & Required<FaultOptions>)[] = [];
  const requests: string[] = [];

  function takeFault(line: string): Fault | undefined {
    const armed = faults.find(({ times, match }) => times > 0 && match.test(line));
    if (armed) armed.times -= 1;
    return armed?.fault;
  }

  async function answer(request: Request, status?: number): Promise<Response> {
    try {
      if (status === 401) throw signedOut();
      if (status) throw new Refusal(status, 'injected', `The server answered ${status}`);
      const body = new Uint8Array(await request.arrayBuffer());
      const reply = route({ state, request, body, now: now() });
      return reply instanceof Response ? reply : jsonReply(reply, 200);
    } catch (error) {
      if (isRefusal(error)) return jsonReply(error.reply, error.status);
      throw error;
    }
  }

  async function fetch(request: Request): Promise<Response> {
    const line = `${request.method} ${new URL(request.url).pathname}`;
    requests.push(line);
    const fault = takeFault(line);
    if (fault === 'timeout') return untilAborted(request.signal);
    if (fault !== 'drop-reply') return answer(request, fault);
    await answer(request);
    throw new TypeError('The connection was lost');
  }

  return {
    fetch,
    listen: () => listen(fetch),
    /** Every request so far, as "METHOD /path". */
    requests,
    codeFor: (email: string) => state.codes.get(email.trim().toLowerCase()),
    /** A sign-in without the requests that it takes. */
    tokenFor: (email: string) => newToken(state, email, now()),
    failNext(fault: Fault, { times = 1, match = /^/ }: FaultOptions = {}) {
      faults.push({ fault, times, match });
    },
    clearFaults() {
      faults = [];
    },
    endSessions: () => state.sessions.clear(),
    /** As if 30 days had passed: deleted records become tombstones, and unused media goes. */
    purge: () => purgeDeleted(state, now()),
    /** Sets an account's plan, as the operator can. */
    grant(email: string, until: string | null) {
      const user = [...state.users.values()].find((known) => known.email === email);
      if (!user) throw new Error(`${email} has not signed in`);
      Object.assign(user, { entitlement: 'active', entitlementUntil: until });
    },
    backup: (): State => ({
      ...copyOf(state),
      restoredTo: state.restoredTo ?? now().toISOString(),
    }),
    /** Goes back to a backup, ending every sign-in and link as a real restore does. */
    restoreBackup(backup: State) {
      state = { ...copyOf(backup), epoch: emptyState().epoch, sessions: new Map() };
      for (const link of state.links.values()) link.revoked = true;
    },
    /** The data itself, for a test to inspect. */
    get state() {
      return state;
    },
  };
}
export type FakeApi = ReturnType<typeof createFakeApi>;

const jsonReply = (body: unknown, status: number) =>
  new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });

function untilAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const giveUp = () => reject(signal.reason);
    if (signal.aborted) giveUp();
    signal.addEventListener('abort', giveUp);
  });
}

/** Not structuredClone, whose Maps come from outside Jest's sandbox. */
function copyOf(state: State): State {
  const copyRows = <Row>(rows: Map<string, Row>) =>
    new Map([...rows].map(([id, row]) => [id, { ...row }]));
  return {
    ...state,
    codes: new Map(),
    sessions: new Map(state.sessions),
    media: new Map(state.media),
    users: copyRows(state.users),
    records: copyRows(state.records),
    links: copyRows(state.links),
  };
}
