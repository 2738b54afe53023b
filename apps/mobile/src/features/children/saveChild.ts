import { DAYS_UNTIL_PURGE, plural } from '@planner/shared';
import { and, eq } from 'drizzle-orm';
import { confirm } from '@/components/Dialog';
import { showToast } from '@/components/toast';
import { today } from '@/components/useLocalTime';
import { isLive } from '@/data/records';
import { records } from '@/data/schema';
import { currentSession } from '@/data/session';
import { store } from '@/data/store';
import type { ChildFormResult } from './childFormSchema';
import { chosenChildId, type Child } from './useChildren';

export async function saveChild(values: ChildFormResult, shown: Child | undefined): Promise<void> {
  const notYetChanged = values.notYet.join() !== (shown?.notYet.join() ?? '');
  const fields = { ...values, ...(notYetChanged && { notYetConfirmedOn: today() }) };
  if (shown) await store.edit('children', shown, fields);
  await chosenChildId.set(shown?.id ?? (await store.create('children', fields)));
}

export async function deleteChild({ id, name }: Child): Promise<void> {
  await store.delete('children', id);
  showToast(`${name} was deleted`, { label: 'Undo', run: () => store.restore('children', id) });
}

export async function confirmChildDeletion({ id, name }: Child): Promise<boolean> {
  const count = await currentSession().database.read((sql) =>
    sql.$count(records, and(isLive('memories'), eq(records.childId, id))),
  );
  const memories =
    count === 0
      ? `${name} has no memories yet.`
      : `This also deletes ${plural(count, 'memory', 'memories')}.`;
  return confirm({
    title: `Delete ${name}?`,
    text: `${memories} Any share links will end. You can restore ${name} from Recently deleted for ${DAYS_UNTIL_PURGE} days.`,
    action: `Delete ${name}`,
  });
}
