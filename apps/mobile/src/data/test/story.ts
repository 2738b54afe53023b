import fc from 'fast-check';
import { FAULTS } from './faultyPhone';

const often = <const Value>(times: number, value: Value): Value[] => Array(times).fill(value);

const sometimes = <Value>(value: fc.Arbitrary<Value>, oneIn: number) =>
  fc.oneof(
    { arbitrary: fc.constant(undefined), weight: oneIn - 1 },
    { arbitrary: value, weight: 1 },
  );

const tap = fc.record({
  does: fc.constantFrom(
    ...([
      ...often(6, 'edit'),
      ...often(10, 'delete or restore'),
      'write',
      'photo',
      'photo',
    ] as const),
    ...(['delete or restore child', 'retry', 'sweep'] as const),
  ),
  /** Which memory, newest first. Most taps fall on the same one, since that is where phones clash. */
  pick: fc.constantFrom(0, 0, 0, 0, 1, 2),
});

/** One carer picks up their phone, taps, and puts it down while it syncs. */
const turn = fc.record({
  phone: fc.nat(1),
  catchesUpFirst: fc.boolean(),
  taps: fc.array(tap, { minLength: 1, maxLength: 3 }),
  rounds: fc.constantFrom(0, 1, 1, 20, 20),
  /** One for each request in turn. */
  faults: fc.array(fc.constantFrom(undefined, 'drop-reply', 'drop-reply', ...FAULTS), {
    maxLength: 2,
  }),
  /** After those, every such request fails, so that writes run out of retries. */
  outage: sometimes(fc.constantFrom(/^PUT/, /^DELETE/, /restore/, /media/), 3),
  /** Made while a reply is on its way. */
  lateTap: sometimes(tap, 4),
  killAfter: sometimes(fc.nat(30), 6),
});

export const story = fc.array(turn, { minLength: 3, maxLength: 6 });

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Tap = ValueOf<typeof tap>;
export type Turn = ValueOf<typeof turn>;
