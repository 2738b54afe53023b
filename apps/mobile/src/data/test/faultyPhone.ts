import type { FakeApi } from '@planner/fake-api';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { ApiError } from '../apiError';
import { noteNewSignIn } from '../sync/round';
import { emptyDisk } from './disk';
import { openPhone } from './phone';

const URL = 'http://server.invalid';

/** `late` times out, and reaches the server afterwards. */
export const FAULTS = ['offline', 'drop-reply', 'timeout', 'late', 401, 500] as const;
export type Fault = (typeof FAULTS)[number];

export interface Line {
  server: FakeApi;
  newToken(): string;
  nextFault(request: string): Fault | undefined;
  /** Runs once the server has acted, while its reply is on the way. */
  meanwhile(): Promise<void>;
  lateRequests: Request[];
}

class Killed extends Error {}

function adapterOver(line: Line, token: () => string): AxiosAdapter {
  return async (config) => {
    const method = config.method!.toUpperCase();
    const fault = line.nextFault(`${method} ${config.url}`);
    if (fault === 'offline') throw new AxiosError('Offline', 'ERR_NETWORK');
    if (fault === 401) line.server.state.sessions.delete(token());
    if (fault === 500) line.server.failNext(500);
    const request = new Request(axios.getUri(config), {
      method,
      body: config.data,
      headers: { authorization: `Bearer ${token()}` },
    });
    if (fault === 'late') line.lateRequests.push(request);
    if (fault === 'late' || fault === 'timeout') throw new AxiosError('Timed out', 'ETIMEDOUT');
    const reply = await line.server.fetch(request);
    const data = await (config.responseType ? reply.arrayBuffer() : reply.json());
    await line.meanwhile();
    if (fault === 'drop-reply') throw new AxiosError('Cut off', 'ERR_NETWORK');
    const response = { status: reply.status, statusText: '', headers: {}, data, config };
    if (reply.ok) return response;
    throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, request, response);
  };
}

/** A phone on a bad line, whose app can be killed between any two SQL statements. */
export async function openFaultyPhone(line: Line) {
  const disk = await emptyDisk();
  let token = line.newToken();
  let statementsLeft = Infinity;
  let inTransaction = false;
  const live = () => {
    if (statementsLeft-- <= 0) throw new Killed();
  };
  const sqlite: typeof disk.sqlite = {
    ...disk.sqlite,
    query: async (source, values) => (live(), disk.sqlite.query(source, values)),
    async execute(source) {
      live();
      await disk.sqlite.execute(source);
      inTransaction = source === 'BEGIN IMMEDIATE';
    },
  };
  const launch = () =>
    openPhone(line.server, URL, {
      disk: { ...disk, sqlite },
      token,
      adapter: adapterOver(line, () => token),
    });

  const phone = {
    app: await launch(),

    /** Runs `work` and restarts the app, having killed it if it got as far as `statements`. */
    async killDuring(statements: number, work: () => Promise<unknown>) {
      statementsLeft = statements;
      await work().catch((error) => {
        if (statementsLeft >= 0) throw error;
      });
      statementsLeft = Infinity;
      // SQLite rolls back what was left open, the next time that the file is read.
      if (inTransaction) await sqlite.execute('ROLLBACK');
      phone.app = await launch();
    },

    /** Syncs through up to `rounds` backoffs, and signs in again after a 401. True if it finished. */
    async sync(clock: { now: number }, rounds: number) {
      try {
        for (let round = 0; round < rounds; round += 1) {
          const due = await phone.app.sync(clock.now);
          if (due === null) return true;
          clock.now = Math.max(clock.now, due);
        }
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (error.problem !== 'signed-out') return false;
        token = line.newToken();
        await noteNewSignIn(phone.app.database);
      }
      return false;
    },
  };
  return phone;
}
