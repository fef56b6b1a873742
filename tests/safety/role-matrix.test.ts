import { RequestError } from '@functions/lib/request-error';
import { expectRefusal } from '@tests/support/expect-refusal';
import { CALLABLE_NAMES, runCallable } from '@tests/support/run-callable';

import { CALLABLE_CASES, OPERATOR_CASES } from './callable-cases';
import {
  type Accounts,
  buildCaller,
  createAccounts,
  insertLeague,
  type League,
  type Role,
  ROLES,
} from './league-fixture';

let accounts: Accounts;

beforeAll(async () => {
  accounts = await createAccounts();
});

async function listAllowedRoles(tryRequest: (role: Role) => Promise<boolean>): Promise<Role[]> {
  const allowedRoles: Role[] = [];
  for (const role of ROLES) {
    if (await tryRequest(role)) allowedRoles.push(role);
  }
  return allowedRoles;
}

it('has a case for every callable', () => {
  expect(CALLABLE_CASES.map(({ name }) => name).sort()).toEqual([...CALLABLE_NAMES].sort());
});

it.each(CALLABLE_CASES)(
  'allows $name to exactly the expected roles',
  async ({ name, allowedRoles, buildInput }) => {
    let league = await insertLeague(accounts);

    const actualRoles = await listAllowedRoles(async (role) => {
      try {
        await runCallable(name, buildCaller(accounts, role), buildInput(league, role));
      } catch (error) {
        expect(error).toBeInstanceOf(RequestError);
        return false;
      }
      league = await insertLeague(accounts);
      return true;
    });

    expect(actualRoles).toEqual(allowedRoles);
  },
);

describe('a head coach', () => {
  let league: League;

  beforeAll(async () => {
    league = await insertLeague(accounts);
  });

  it.each(OPERATOR_CASES)('is refused $name with operator_required', async ({ name, buildInput }) => {
    const call = runCallable(name, buildCaller(accounts, 'headCoach'), buildInput(league, 'headCoach'));

    await expectRefusal(call, 'operator_required');
  });
});
