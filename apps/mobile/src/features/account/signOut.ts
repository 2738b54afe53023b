import { plural } from '@planner/shared';
import { confirm } from '@/components/Dialog';
import { listUnsent } from '@/data/outbox';
import { currentSession, endSession } from '@/data/session';

export async function signOut(): Promise<void> {
  const { database, api } = currentSession();
  const unsent = await database.read(listUnsent);
  const memories = new Set(
    unsent.filter(({ kind }) => kind === 'memories').map(({ recordId }) => recordId),
  );
  const agreed =
    memories.size === 0 ||
    (await confirm({
      title: `${plural(memories.size, 'memory is', 'memories are')} not backed up`,
      text: 'Unsent memories stay on this device, and upload when you next sign in here.',
      action: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
    }));
  if (!agreed) return;
  await endSession();
  // Without a connection the token is forgotten all the same, and lapses on the server.
  await api.signOut().catch(console.warn);
}
