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

/** Adds typed interests to a list, leaving out what is there already in another case or number. */
export function withTyped(list: readonly string[], typed: string): string[] {
  const all = [...list, ...splitTypedList(typed).map(asChip)];
  const keys = all.map(keyOf);
  return all.filter((item, index) => keys.indexOf(keyOf(item)) === index);
}

/** For forms: chips beside a text box. What is still in the box when Save is tapped counts too. */
export const chosenAndTypedSchema = z
  .object({ chosen: z.array(z.string()), typed: z.string() })
  .transform(({ chosen, typed }) => withTyped(chosen, typed));
