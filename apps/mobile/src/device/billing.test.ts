import type { Entitlement } from '@planner/shared';
import { afterEach, expect, test, vi } from 'vitest';
import { localBilling } from './billing';

const NONE: Entitlement = { status: 'none', until: null };
const PLAN: Entitlement = { status: 'active', until: '2999-01-01T00:00:00Z' };
const ENDED: Entitlement = { status: 'expired', until: '2020-01-01T00:00:00Z' };
const TRIAL: Entitlement = { status: 'trial', until: '2998-01-01T00:00:00Z' };
afterEach(() => void vi.useRealTimers());

function phoneWith(onServer: Entitlement) {
  const world = { onServer, online: true, serverWorks: true };
  const kept = new Map<string, string>();
  async function read() {
    if (!world.serverWorks) throw new Error('The server had a problem');
    return world.onServer;
  }
  const billing = localBilling({
    accountId: 'ava',
    vault: {
      read: async (key) => kept.get(key) ?? null,
      write: async (key, value) => void kept.set(key, value),
      remove: async (key) => void kept.delete(key),
    },
    account: {
      read,
      startTrial: async () => (world.onServer = (await read()) === NONE ? TRIAL : world.onServer),
    },
    isOnline: async () => world.online,
  });
  return { world, billing };
}

test('a trial begun offline lasts 14 days, and can’t be had again', async () => {
  vi.setSystemTime('2027-03-01T10:00:00Z');
  const { world, billing } = phoneWith(NONE);
  world.online = false;
  await billing.startTrial();
  vi.setSystemTime('2027-03-15T09:59:59Z');
  expect((await billing.getEntitlement()).status).toBe('trial');
  vi.setSystemTime('2027-03-15T10:00:00Z');
  expect((await billing.getEntitlement()).status).toBe('expired');
  await expect(billing.startTrial()).rejects.toThrow('already had');
});

test('an offline trial gives way to the account’s own, which has ended', async () => {
  const { world, billing } = phoneWith(ENDED);
  world.online = false;
  await billing.startTrial();
  expect(await billing.reconcile()).toEqual(ENDED);
});

test.each([
  ['startTrial', NONE, false, 'had a problem'],
  ['startTrial', ENDED, true, 'already had'],
  ['restore', PLAN, false, 'had a problem'],
  ['restore', NONE, true, 'no plan'],
  ['restore', ENDED, true, 'has ended'],
] as const)('%s that fails changes nothing (%j)', async (action, onServer, serverWorks, words) => {
  const { world, billing } = phoneWith(onServer);
  world.serverWorks = serverWorks;
  await expect(billing[action]()).rejects.toThrow(words);
  expect(await billing.getEntitlement()).toEqual(NONE);
});

test('a granted plan arrives with Restore, and ends when the operator ends it', async () => {
  const { world, billing } = phoneWith(NONE);
  await billing.startTrial();
  world.onServer = PLAN;
  expect(await billing.reconcile()).toEqual(TRIAL);
  expect(await billing.restore()).toEqual(PLAN);
  world.onServer = ENDED;
  expect(await billing.reconcile()).toEqual(ENDED);
});
