import { randomUUID } from 'node:crypto';

import { collection, doc, getDoc, getDocs } from 'firebase/firestore';

import { writeAuthoredText } from '@dev/demo-board/board-writes';
import { type Client, createClient } from '@dev/emulator/client';
import {
  removeBoardContentCallable,
  resolveReportCallable,
  setPostNoticeCallable,
  setUserSuspensionCallable,
} from '@domain/board/callables';
import type { BoardScope, Post, Report } from '@domain/board/types';
import { collections } from '@functions/lib/collections';
import { LISTING_FIELDS } from '@tests/support/board-builders';
import { insertComment, insertPost, insertReport, readPost } from '@tests/support/board-fixtures';
import { expectRefusal } from '@tests/support/expect-refusal';
import { insertMembership, insertTeam } from '@tests/support/fixtures';

let operator: Client;
let captain: Client;
let player: Client;
let teamScope: BoardScope;

beforeAll(async () => {
  [operator, captain, player] = await Promise.all([
    createClient({ isOperator: true }),
    createClient(),
    createClient(),
  ]);
  const team = await insertTeam();
  await insertMembership(team, captain, { role: 'captain' });
  await insertMembership(team, player);
  teamScope = { board: 'team', teamId: team.id };
});

async function readReportStatus({ id }: Report): Promise<Report['status'] | undefined> {
  return (await collections.reports.doc(id).get()).data()?.status;
}

describe('setPostNotice', () => {
  function pinPost(caller: Client, post: Post): Promise<null> {
    return caller.call(setPostNoticeCallable, { postId: post.id, isNotice: true });
  }

  it('lets staff pin a teammate’s post', async () => {
    const post = await insertPost(player, teamScope);

    await pinPost(captain, post);

    expect(await readPost(post.id)).toMatchObject({ isNotice: true });
  });

  it('lets an operator unpin a global notice', async () => {
    const post = await insertPost(player, { isNotice: true });

    await operator.call(setPostNoticeCallable, { postId: post.id, isNotice: false });

    expect(await readPost(post.id)).toMatchObject({ isNotice: false });
  });

  it('refuses a player on their own team post', async () => {
    await expectRefusal(pinPost(player, await insertPost(player, teamScope)), 'staff_required');
  });

  it('refuses staff on the global board', async () => {
    await expectRefusal(pinPost(captain, await insertPost(captain)), 'operator_required');
  });

  it('refuses a market post', async () => {
    await expectRefusal(
      pinPost(operator, await insertPost(player, LISTING_FIELDS)),
      'market_notice_not_allowed',
    );
  });

  it('refuses a deleted post', async () => {
    await expectRefusal(pinPost(operator, await insertPost(player, { deleted: true })), 'not_found');
  });
});

describe('removeBoardContent', () => {
  it('makes a post and its comments unreadable, for the author too', async () => {
    const post = await insertPost(player, teamScope);

    await operator.call(removeBoardContentCallable, { postId: post.id, commentId: null });

    const denial = { code: 'permission-denied' };
    await expect(getDoc(doc(player.firestore, `posts/${post.id}`))).rejects.toMatchObject(denial);
    await expect(getDocs(collection(player.firestore, `posts/${post.id}/comments`))).rejects.toMatchObject(
      denial,
    );
  });

  it('deletes only the comment, also when repeated', async () => {
    const post = await insertPost(player);
    const target = { postId: post.id, commentId: (await insertComment(post, player)).id };

    await operator.call(removeBoardContentCallable, target);
    await operator.call(removeBoardContentCallable, target);

    expect((await collections.comments(post.id).get()).empty).toBe(true);
    expect(await readPost(post.id)).toMatchObject({ deleted: false });
  });

  it('refuses team staff', async () => {
    const post = await insertPost(player, teamScope);

    await expectRefusal(
      captain.call(removeBoardContentCallable, { postId: post.id, commentId: null }),
      'operator_required',
    );
  });
});

describe('resolveReport', () => {
  it('removes the reported post and closes its other reports', async () => {
    const post = await insertPost(player);
    const report = await insertReport({ postId: post.id });
    const duplicateReport = await insertReport({ postId: post.id });

    await operator.call(resolveReportCallable, { reportId: report.id, status: 'removed' });

    expect(await readPost(post.id)).toMatchObject({ deleted: true });
    expect(await Promise.all([report, duplicateReport].map(readReportStatus))).toEqual([
      'removed',
      'removed',
    ]);
  });

  it('dismisses a report without deleting its post, also when repeated', async () => {
    const post = await insertPost(player);
    const report = await insertReport({ postId: post.id });

    await operator.call(resolveReportCallable, { reportId: report.id, status: 'dismissed' });
    await operator.call(resolveReportCallable, { reportId: report.id, status: 'dismissed' });

    expect(await readPost(post.id)).toMatchObject({ deleted: false });
    expect(await readReportStatus(report)).toBe('dismissed');
  });

  it('refuses to reverse another operator’s decision', async () => {
    const { id: reportId } = await insertReport({ status: 'dismissed' });

    await expectRefusal(
      operator.call(resolveReportCallable, { reportId, status: 'removed' }),
      'report_already_resolved',
    );
  });

  it('refuses the reporter', async () => {
    const { id: reportId } = await insertReport({ reporterId: player.userId });

    await expectRefusal(
      player.call(resolveReportCallable, { reportId, status: 'removed' }),
      'operator_required',
    );
  });
});

describe('setUserSuspension', () => {
  async function createSuspendedClient(): Promise<Client> {
    const client = await createClient();
    await operator.call(setUserSuspensionCallable, { userId: client.userId, isSuspended: true });
    return client;
  }

  async function writeComment(client: Client): Promise<void> {
    const post = await insertPost(client);
    await writeAuthoredText(client, `posts/${post.id}/comments/${randomUUID()}`, { body: 'Hello' });
  }

  it('stops a suspended user from commenting', async () => {
    const client = await createSuspendedClient();

    await expect(writeComment(client)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('lets a restored user comment', async () => {
    const client = await createSuspendedClient();

    await operator.call(setUserSuspensionCallable, { userId: client.userId, isSuspended: false });

    await expect(writeComment(client)).resolves.toBeUndefined();
  });

  it('refuses to suspend an operator', async () => {
    const call = operator.call(setUserSuspensionCallable, { userId: operator.userId, isSuspended: true });

    await expectRefusal(call, 'operator_not_suspendable');
  });

  it('refuses team staff', async () => {
    const call = captain.call(setUserSuspensionCallable, { userId: player.userId, isSuspended: true });

    await expectRefusal(call, 'operator_required');
  });
});
