import type { z } from 'zod';

import { type Account, createAccount } from '@dev/emulator/accounts';
import { type Client, createClient } from '@dev/emulator/client';
import type { Callable } from '@domain/callable';
import { buildMembershipId } from '@domain/team/membership';
import type { Membership, Team } from '@domain/team/types';
import { collections } from '@functions/lib/collections';
import { insertMembership, insertTeam } from '@tests/support/fixtures';
import { runCallable } from '@tests/support/run-callable';

export async function insertCoachedTeam(
  overrides: Partial<Team> = {},
): Promise<{ team: Team; teamId: string; headCoach: Client }> {
  const team = await insertTeam(overrides);
  return { team, teamId: team.id, headCoach: await insertMemberClient(team, { role: 'head_coach' }) };
}

export async function insertMember(team: Team, overrides: Partial<Membership> = {}): Promise<Account> {
  const account = await createAccount();
  await insertMembership(team, account, overrides);
  return account;
}

export async function insertMemberClient(team: Team, overrides: Partial<Membership> = {}): Promise<Client> {
  const client = await createClient();
  await insertMembership(team, client, overrides);
  return client;
}

export async function readTeam(teamId: string): Promise<Team | undefined> {
  return (await collections.teams.doc(teamId).get()).data();
}

export async function readMembership(teamId: string, userId: string): Promise<Membership | undefined> {
  return (await collections.memberships.doc(buildMembershipId(teamId, userId)).get()).data();
}

/** Calls `callable` with all `inputs` simultaneously and returns the reason of each refusal. */
export async function runConcurrentCalls<Input extends z.ZodType>(
  caller: Account,
  callable: Callable<Input>,
  inputs: z.input<Input>[],
): Promise<string[]> {
  const results = await Promise.allSettled(
    inputs.map((input) => runCallable(callable.name, { uid: caller.userId, token: {} }, input)),
  );
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason.details?.reason] : []));
}
