import { Timestamp } from 'firebase-admin/firestore';

import { type Account, createAccount } from '@dev/emulator/accounts';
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

describe('an indexed player', () => {
  let account: Account;

  function waitForPlayerEntry(expected?: Partial<PlayerEntry>): Promise<void> {
    return waitForEntry(getPlayerShardId(account.userId), account.userId, expected);
  }

  beforeEach(async () => {
    account = await createAccount({ displayName: '김민수' });
    await waitForPlayerEntry({ displayName: '김민수' });
  });

  it('gets the new name of their profile', async () => {
    await collections.profiles.doc(account.userId).update({ displayName: '김도윤' });

    await waitForPlayerEntry({ displayName: '김도윤' });
  });

  it('is removed with their profile', async () => {
    await collections.profiles.doc(account.userId).delete();

    await waitForPlayerEntry(undefined);
  });

  it('has a team and jersey until they leave', async () => {
    const { id, teamId } = await insertMembership(await insertTeam(), account, { jersey: 7 });
    await waitForPlayerEntry({ uniforms: [{ teamId, jersey: 7 }] });

    await collections.memberships.doc(id).update({ status: 'left' });

    await waitForPlayerEntry({ uniforms: [] });
  });
});

describe('an indexed team', () => {
  let teamId: string;

  beforeEach(async () => {
    teamId = (await insertTeam({ name: 'Ice Owls' })).id;
    await waitForEntry(TEAM_SHARD_ID, teamId, { name: 'Ice Owls' });
  });

  it('gets its new name and member count', async () => {
    await collections.teams.doc(teamId).update({ name: 'Snow Owls', memberCount: 3 });

    await waitForEntry(TEAM_SHARD_ID, teamId, { name: 'Snow Owls', memberCount: 3 });
  });

  it('is removed when archived', async () => {
    await collections.teams.doc(teamId).update({ archivedAt: Timestamp.now() });

    await waitForEntry(TEAM_SHARD_ID, teamId, undefined);
  });
});
