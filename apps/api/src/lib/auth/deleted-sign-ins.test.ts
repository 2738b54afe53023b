import { accepted, signIn, type Client } from '@planner/fake-api/client';
import { expect, test } from 'vitest';
import { serverForThisFile } from '../../test/server';

const server = await serverForThisFile();

async function answerTo(phone: Client) {
  const { status, body } = await phone.get('/api/v1/me');
  return [status, body.error?.code];
}

test('only the sign-ins of a deleted account are told that it is deleted', async () => {
  const [first, stranger] = [await signIn(server), await signIn(server)];
  const second = await signIn(server, first.email);
  await accepted(stranger.post('/auth/sign-out'));
  await accepted(first.call('DELETE', '/api/v1/account'));
  const afresh = await signIn(server, first.email);

  expect(await Promise.all([first, second, stranger, afresh].map(answerTo))).toEqual([
    [401, 'account_deleted'],
    [401, 'account_deleted'],
    [401, 'signed_out'],
    [200, undefined],
  ]);
});
