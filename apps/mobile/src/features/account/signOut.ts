import { plural } from '@planner/shared';
import { confirm } from '@/components/Dialog';
import { currentSession, endSession } from '@/data/session';
import { unsentRevokes } from '../sharing/links';
import { unsentRevokesInWords } from '../sharing/linkWords';
import { readBacklog } from './useBacklog';

export async function signOut(): Promise<void> {
  const { database, api } = currentSession();
  const { memories } = await database.read(readBacklog);
  const revokes = unsentRevokes.get().length;
  const warnings = [
    memories > 0 && {
      title: `${plural(memories, 'memory is', 'memories are')} not backed up`,
      text: 'Unsent memories stay on this device, and upload when you next sign in here.',
    },
    revokes > 0 && {
      title: unsentRevokesInWords(revokes),
      text: 'The server hasn’t heard yet, and won’t until you next sign in here.',
    },
  ];
  const choices = { action: 'Sign out anyway', cancelLabel: 'Stay signed in' };
  for (const warning of warnings) {
    if (warning && !(await confirm({ ...warning, ...choices }))) return;
  }
  await endSession();
  // Without a connection the token is forgotten all the same, and lapses on the server.
  await api.signOut().catch(console.warn);
}
