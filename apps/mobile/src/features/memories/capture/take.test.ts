import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { watchRecording } from './take';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Like a phone's recorder, it reports no length once the system has stopped it. */
function recordUntilCall(callAfterSeconds = Infinity) {
  const began = Date.now();
  const elapsed = () => (Date.now() - began) / 1000;
  const isLive = () => elapsed() <= callAfterSeconds;
  const finish = vi.fn(async () => Uint8Array.of(1, 2, 3));
  const recording = { isLive, finish, seconds: () => (isLive() ? elapsed() : 0) };
  return { finish, ...watchRecording(recording, () => undefined) };
}

test('a call after 40 seconds leaves those 40 seconds', async () => {
  const { take } = recordUntilCall(40);
  await vi.advanceTimersByTimeAsync(90_000);
  expect(await take).toEqual({ ending: 'interrupted', seconds: 40, bytes: Uint8Array.of(1, 2, 3) });
});

test('it stops itself at five minutes', async () => {
  const { take } = recordUntilCall();
  await vi.advanceTimersByTimeAsync(400_000);
  expect(await take).toMatchObject({ ending: 'full', seconds: 300 });
  expect(vi.getTimerCount()).toBe(0);
});

test('Stop and leaving the screen at once finish it only once', async () => {
  const { take, end, finish } = recordUntilCall();
  await vi.advanceTimersByTimeAsync(7100);
  end('stopped');
  end('interrupted');
  expect(await take).toMatchObject({ ending: 'stopped', seconds: 7 });
  expect(finish).toHaveBeenCalledOnce();
});
