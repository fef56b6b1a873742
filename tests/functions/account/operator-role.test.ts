import { getAuth } from 'firebase-admin/auth';

import { type Account, createAccount } from '@dev/emulator/accounts';
import { type Client, createClient } from '@dev/emulator/client';
import { submitSheet } from '@dev/season-file/submit-sheet';
import { deleteAccountCallable, setOperatorRoleCallable } from '@domain/account/callables';
import { publishGameCallable } from '@domain/sheet/callables';
import { grantFirstOperator } from '@functions/account/operator-role';
import { collections } from '@functions/lib/collections';
import { adminApp } from '@functions/lib/firestore';
import { expectRefusal } from '@tests/support/expect-refusal';
import { insertPhoto } from '@tests/support/media-fixtures';
import {
  buildContent,
  insertParticipants,
  insertStartedGame,
  readGame,
} from '@tests/support/result-fixtures';

async function listOperatorIds(): Promise<string[]> {
  return (await collections.users.where('isOperator', '==', true).get()).docs.map((user) => user.id);
}

async function hasOperatorClaim(userId: string): Promise<boolean> {
  return (await getAuth(adminApp).getUser(userId)).customClaims?.is_operator === true;
}

function grantRole(caller: Client, { email }: Pick<Account, 'email'>): Promise<null> {
  return caller.call(setOperatorRoleCallable, { email, isOperator: true });
}

function revokeRole(caller: Client, { userId }: Account): Promise<null> {
  return caller.call(setOperatorRoleCallable, { userId, isOperator: false });
}

let operator: Client;

// The last-operator rule is global. Test files run one at a time, so earlier files' operators are unused.
beforeEach(async () => {
  const operatorIds = await listOperatorIds();
  await Promise.all(operatorIds.map((userId) => collections.users.doc(userId).update({ isOperator: false })));
  operator = await createClient({ isOperator: true });
});

describe('setOperatorRole', () => {
  it('grants the claim and the user document by a loosely typed email', async () => {
    const { userId, email } = await createAccount();

    await grantRole(operator, { email: ` ${email.toUpperCase()} ` });

    expect(await listOperatorIds()).toContain(userId);
    expect(await hasOperatorClaim(userId)).toBe(true);
  });

  it('refuses an unregistered email', async () => {
    await expectRefusal(grantRole(operator, { email: 'unregistered@example.com' }), 'account_not_found');
  });

  it('refuses a player before it looks up the email', async () => {
    await expectRefusal(
      grantRole(await createClient(), { email: 'unregistered@example.com' }),
      'operator_required',
    );
  });

  it('revokes the claim and the user document', async () => {
    const otherOperator = await createAccount({ isOperator: true });

    await revokeRole(operator, otherOperator);

    expect(await listOperatorIds()).toEqual([operator.userId]);
    expect(await hasOperatorClaim(otherOperator.userId)).toBe(false);
  });

  it('stops a revoked operator’s old token from publishing', async () => {
    const participants = await insertParticipants();
    const { homeCoach, operator: revokedOperator } = participants;
    const { id: gameId } = await insertStartedGame(participants);
    const photoKeys = [await insertPhoto(homeCoach.userId)];
    const sheetId = await submitSheet(homeCoach, { gameId, photoKeys, content: buildContent(participants) });

    await revokeRole(operator, revokedOperator);

    await expectRefusal(revokedOperator.call(publishGameCallable, { gameId, sheetId }), 'operator_required');
    expect(await getAuth(adminApp).verifyIdToken(await revokedOperator.getIdToken())).toMatchObject({
      is_operator: true,
    });
    expect((await readGame(gameId)).status).toBe('awaiting_review');
  });
});

describe('the last operator', () => {
  it('cannot be revoked', async () => {
    await expectRefusal(revokeRole(operator, operator), 'last_operator');
  });

  it('cannot delete their account', async () => {
    await expectRefusal(operator.call(deleteAccountCallable, {}), 'last_operator');
  });

  it.each<[string, (first: Client, second: Client) => Promise<null>[]]>([
    ['revoke each other', (first, second) => [revokeRole(first, second), revokeRole(second, first)]],
    ['revoke themselves', (first, second) => [revokeRole(first, first), revokeRole(second, second)]],
    [
      'delete their accounts',
      (...clients) => clients.map((client) => client.call(deleteAccountCallable, {})),
    ],
  ])('remains when two operators %s at once', async (_description, startCalls) => {
    const otherOperator = await createClient({ isOperator: true });

    await Promise.allSettled(startCalls(operator, otherOperator));

    const operatorIds = await listOperatorIds();
    expect(await Promise.all(operatorIds.map(hasOperatorClaim))).toEqual([true]);
  });
});

describe('grantFirstOperator', () => {
  it('refuses while an operator exists', async () => {
    const { email } = await createAccount();

    await expect(grantFirstOperator(email)).rejects.toThrow(`Operator ${operator.email} already exists.`);
  });

  it('grants the role when no operator exists', async () => {
    await collections.users.doc(operator.userId).update({ isOperator: false });
    const { userId, email } = await createAccount();

    await grantFirstOperator(email);

    expect(await listOperatorIds()).toEqual([userId]);
    expect(await hasOperatorClaim(userId)).toBe(true);
  });
});
