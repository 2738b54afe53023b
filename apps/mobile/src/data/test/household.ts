import { randomUUID } from 'node:crypto';
import { createFakeApi } from '@planner/fake-api';
import { AVA, note } from '@planner/fake-api/client';
import { sweep } from '../files/sweep';
import { retryFailed } from '../outbox';
import { createRecord, deleteRecord, editRecord, restoreRecord } from '../records';
import { storedColumns, toStored } from '../rows';
import { records } from '../schema';
import { openFaultyPhone, type Line } from './faultyPhone';
import { EMAIL, type Phone } from './phone';
import type { Tap, Turn } from './story';

/** Two phones of one account, and a diary of what their carers were told had been saved. */
export async function openHousehold() {
  let serverTime = Date.now();
  const server = createFakeApi({ now: () => new Date((serverTime += 1)) });
  const clock = { now: 0 };
  let trouble: Turn | undefined;
  const line: Line = {
    server,
    lateRequests: [],
    newToken: () => server.tokenFor(EMAIL),
    nextFault: (request) =>
      trouble?.faults.shift() ?? (trouble?.outage?.test(request) ? 500 : undefined),
    async meanwhile() {
      if (!trouble?.lateTap || trouble.killAfter !== undefined) return;
      const { phone, lateTap } = trouble;
      trouble.lateTap = undefined;
      await act(phone, lateTap);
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

  async function act(phone: number, { does, pick }: Tap) {
    const { app } = phones[phone]!;
    const { database } = app;
    if (does === 'write' || does === 'photo')
      return create(app, does === 'photo' ? 1 + (pick % 2) : 0);
    if (does === 'retry') return retryFailed(database, { memories: true });
    if (does === 'sweep') return sweep(database, app.library, new Date());
    const rows = await database.read((sql) =>
      sql.select({ ...storedColumns, kind: records.kind }).from(records),
    );
    const kind = does === 'delete or restore child' ? 'children' : 'memories';
    const choices = rows.filter((row) => row.kind === kind && !(does === 'edit' && row.deletedAt));
    const row = choices.reverse()[pick % choices.length];
    if (!row) return;
    if (does === 'edit') {
      const [shown, text] = [toStored<'memories'>(row), `Words ${(written += 1)}`];
      await editRecord(database, 'memories', shown, { text });
      diary.words.delete(shown.text!);
      diary.words.set(text, row.id);
      return;
    }
    await (row.deletedAt ? restoreRecord : deleteRecord)(database, kind, row.id);
    diary.lifecycle.push({ id: row.id, phone, does: row.deletedAt ? 'restore' : 'delete' });
  }

  async function deliverLateRequests() {
    for (const request of line.lateRequests.splice(0)) await server.fetch(request);
  }

  async function play(turn: Turn) {
    const phone = phones[turn.phone]!;
    if (turn.catchesUpFirst) await phone.sync(clock, 20);
    async function tapAndSync() {
      for (const tap of turn.taps) await act(turn.phone, tap);
      trouble = { ...turn, faults: [...turn.faults] };
      await phone.sync(clock, turn.rounds);
    }
    await (turn.killAfter === undefined
      ? tapAndSync()
      : phone.killDuring(turn.killAfter, tapAndSync));
    trouble = undefined;
    if (turn.rounds !== 1) await deliverLateRequests();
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
