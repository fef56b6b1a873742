import { Timestamp } from 'firebase-admin/firestore';

import { createAccount } from '@dev/emulator/accounts';
import { getPlayerShardId, TEAM_SHARD_ID } from '@domain/search/shards';
import type { PlayerEntry, TeamEntry } from '@domain/search/types';
import { collections } from '@functions/lib/collections';
import { insertMembership, insertTeam } from '@tests/support/fixtures';
import { waitUntil } from '@tests/support/wait-until';

/** An undefined `expected` waits for the entry to be absent. */
function waitForEntry(
  shardId: string,
  id: string,
  expected?: Partial<PlayerEntry | TeamEntry>,
): Promise<void> {
  return waitUntil(async () => {
    const shard = (await collections.searchIndex.doc(shardId).get()).data();
    expect({ ...shard?.teams, ...shard?.players }[id]).toEqual(expected && expect.objectContaining(expected));
  });
}

it('follows a profile through creation, renaming and deletion', async () => {
  const { userId } = await createAccount({ displayName: '김민수' });
  const shardId = getPlayerShardId(userId);
  await waitForEntry(shardId, userId, { displayName: '김민수' });

  await collections.profiles.doc(userId).update({ displayName: '김도윤' });
  await waitForEntry(shardId, userId, { displayName: '김도윤' });

  await collections.profiles.doc(userId).delete();
  await waitForEntry(shardId, userId, undefined);
});

it('lists the team and jersey of a player until they leave', async () => {
  const account = await createAccount();
  const shardId = getPlayerShardId(account.userId);
  const { id, teamId } = await insertMembership(await insertTeam(), account, { jersey: 7 });
  await waitForEntry(shardId, account.userId, { uniforms: [{ teamId, jersey: 7 }] });

  await collections.memberships.doc(id).update({ status: 'left' });

  await waitForEntry(shardId, account.userId, { uniforms: [] });
});

it('follows a team through creation, renaming and archiving', async () => {
  const { id } = await insertTeam({ name: 'Ice Owls' });
  await waitForEntry(TEAM_SHARD_ID, id, { name: 'Ice Owls' });

  await collections.teams.doc(id).update({ name: 'Snow Owls', memberCount: 3 });
  await waitForEntry(TEAM_SHARD_ID, id, { name: 'Snow Owls', memberCount: 3 });

  await collections.teams.doc(id).update({ archivedAt: Timestamp.now() });
  await waitForEntry(TEAM_SHARD_ID, id, undefined);
});
