import { foldText, INTERESTS, termKey } from '@planner/shared';
import * as z from 'zod';

const keyOf = (item: string) => termKey(item) || foldText(item);

/** "Diggers, trains; dogs" is three things. */
export const splitTypedList = (typed: string) =>
  typed
    .split(/[,;\n、，]/)
    .map((item) => item.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

/** "Dinosaur" typed in is the Dinosaurs chip. */
const asChip = (interest: string) =>
  INTERESTS.find((tag) => termKey(tag) === termKey(interest)) ?? interest;

/** Leaves out what has come before in another case or number. */
export function withoutRepeats(items: readonly string[]): string[] {
  const keys = items.map(keyOf);
  return items.filter((item, index) => keys.indexOf(keyOf(item)) === index);
}

/** Adds typed interests to those that are chosen. */
export const withTyped = (list: readonly string[], typed: string) =>
  withoutRepeats([...list, ...splitTypedList(typed).map(asChip)]);

/** For forms: chips beside a text box. What is still in the box when Save is tapped counts too. */
export const chosenAndTypedSchema = z
  .object({ chosen: z.array(z.string()), typed: z.string() })
  .transform(({ chosen, typed }) => withTyped(chosen, typed));
