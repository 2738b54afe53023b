import { randomUUID } from 'node:crypto';
import { createFakeApi } from '@planner/fake-api';
import { AVA, note } from '@planner/fake-api/client';
import fc from 'fast-check';
import { sweep } from '../files/sweep';
import { retryFailed } from '../outbox';
import { createRecord, deleteRecord, editRecord, restoreRecord } from '../records';
import { storedColumns, toStored } from '../rows';
import { records } from '../schema';
import { FAULTS, openFaultyPhone, type FaultyPhone, type Line } from './faultyPhone';
import { EMAIL, type Phone } from './phone';

const often = <const Value>(times: number, value: Value): Value[] => Array(times).fill(value);
const TAPS = [
  ...often(2, 'write'),
  ...often(2, 'photo'),
  ...often(5, 'edit'),
  ...often(3, 'delete'),
  ...often(3, 'restore'),
  'delete child',
  'retry',
  'sweep',
] as const;

const tap = fc.record({ phone: fc.nat(1), does: fc.constantFrom(...TAPS), pick: fc.nat(5) });
export type Tap = typeof tap extends fc.Arbitrary<infer Value> ? Value : never;
const sometimes = <Value>(value: fc.Arbitrary<Value>, oneIn: number) =>
  fc.oneof(
    { arbitrary: fc.constant(undefined), weight: oneIn - 1 },
    { arbitrary: value, weight: 1 },
  );

const sync = fc.record({
  phone: fc.nat(1),
  rounds: fc.constantFrom(1, 2, 20),
  /** One for each request in turn. */
  faults: fc.array(sometimes(fc.constantFrom(...FAULTS), 2), { maxLength: 4 }),
  /** After those, every such request fails, so that writes run out of retries. */
  outage: sometimes(fc.constantFrom(/^PUT/, /^DELETE/, /restore/, /media/), 3),
  during: sometimes(tap, 3),
});

export const story = fc.array(
  fc.record({
    tap: sometimes(tap, 1),
    sync: sometimes(sync, 2),
    killAfter: sometimes(fc.nat(25), 6),
  }),
  { minLength: 6, maxLength: 12, size: 'max' },
);
type Step = (typeof story extends fc.Arbitrary<infer Value> ? Value : never)[number];

/** Two phones of one account, and a diary of what their carers were told had been saved. */
export async function openHousehold() {
  let serverTime = Date.now();
  const server = createFakeApi({ now: () => new Date((serverTime += 1)) });
  const clock = { now: 0 };
  let trouble: Step['sync'];
  const line: Line = {
    server,
    lateRequests: [],
    newToken: () => server.tokenFor(EMAIL),
    nextFault: (request) =>
      trouble?.faults.shift() ?? (trouble?.outage?.test(request) ? 500 : undefined),
    async meanwhile() {
      const during = trouble?.during;
      if (trouble) trouble.during = undefined;
      if (during && !phones[during.phone]!.isDoomed()) await act(during);
    },
  };
  const phones = [await openFaultyPhone(line), await openFaultyPhone(line)];
  const diary = {
    /** The memory that each text was written in, until a carer writes over that text. */
    words: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
    created: [] as string[],
    lifecycle: [] as { id: string; phone: number; does: 'delete' | 'restore' }[],
  };
  let written = 0;

  async function create({ database, library }: Phone, photos: number) {
    const text = `Words ${(written += 1)}`;
    const mediaKeys = [];
    for (let place = 0; place < photos; place += 1) {
      const bytes = new TextEncoder().encode(`${text} photo ${place}`);
      mediaKeys.push(await library.keep(bytes, 'photo'));
      diary.files.set(mediaKeys.at(-1)!, bytes);
    }
    const type = photos ? 'photo' : 'text';
    const id = await createRecord(database, 'memories', {
      ...note(childId, text),
      type,
      mediaKeys,
    });
    diary.words.set(text, id);
    diary.created.push(id);
  }

  async function act({ phone, does, pick }: Tap) {
    const { app } = phones[phone]!;
    const { database } = app;
    if (does === 'write' || does === 'photo')
      return create(app, does === 'photo' ? 1 + (pick % 2) : 0);
    if (does === 'retry') return retryFailed(database, { memories: true });
    if (does === 'sweep') return sweep(database, app.library, new Date());
    const rows = await database.read((sql) =>
      sql.select({ ...storedColumns, kind: records.kind }).from(records),
    );
    const choices = rows
      .filter(({ deletedAt }) => Boolean(deletedAt) === (does === 'restore'))
      .filter(
        ({ kind }) => does === 'restore' || (kind === 'children') === (does === 'delete child'),
      );
    const row = choices[pick % choices.length];
    if (!row) return;
    if (does === 'edit') {
      const [shown, text] = [toStored<'memories'>(row), `Words ${(written += 1)}`];
      await editRecord(database, 'memories', shown, { text });
      diary.words.delete(shown.text!);
      diary.words.set(text, row.id);
      return;
    }
    const change = does === 'restore' ? restoreRecord : deleteRecord;
    await change(database, row.kind as 'memories', row.id);
    diary.lifecycle.push({ id: row.id, phone, does: does === 'restore' ? does : 'delete' });
  }

  const mortally = (phone: FaultyPhone, after: number | undefined, work: () => Promise<unknown>) =>
    after === undefined ? work() : phone.killDuring(after, work);

  async function deliverLateRequests() {
    for (const request of line.lateRequests.splice(0)) await server.fetch(request);
  }

  async function play({ tap, sync, killAfter }: Step) {
    if (tap) await mortally(phones[tap.phone]!, sync ? undefined : killAfter, () => act(tap));
    if (!sync) return deliverLateRequests();
    const phone = phones[sync.phone]!;
    trouble = { ...sync, faults: [...sync.faults] };
    await mortally(phone, killAfter, () => phone.sync(clock, sync.rounds));
    trouble = undefined;
  }

  /** The line clears, and each carer taps Retry on whatever shows as failed. */
  async function calmDown() {
    await deliverLateRequests();
    for (let turn = 0, quietTurns = 0; quietTurns < 2 && turn < 16; turn += 1) {
      const [phone, { sequence }] = [phones[turn % 2]!, server.state];
      await retryFailed(phone.app.database, { memories: true });
      const finished = await phone.sync(clock, 20);
      const idle = finished && (await phone.app.unsent()).length === 0;
      quietTurns = !idle ? 0 : sequence === server.state.sequence ? quietTurns + 1 : 1;
    }
  }

  const childId = randomUUID();
  await createRecord(phones[0]!.app.database, 'children', AVA, childId);
  await create(phones[0]!.app, 0);
  for (const phone of phones) await phone.sync(clock, 1);
  return { server, phones, diary, childId, play, calmDown };
}
export type Household = Awaited<ReturnType<typeof openHousehold>>;
