import { randomUUID } from 'node:crypto';

import { deleteDoc, doc, serverTimestamp, updateDoc } from 'firebase/firestore';

import { writeAuthoredText, writeLike } from '@dev/demo-board/board-writes';
import { type Account, createAccount } from '@dev/emulator/accounts';
import { type Client, createClient } from '@dev/emulator/client';
import type { Alert } from '@domain/alert/types';
import type { Post } from '@domain/board/types';
import { queueCommentAlert } from '@functions/board/comment-alerts';
import { syncPostCounter } from '@functions/board/post-counters';
import { collections } from '@functions/lib/collections';
import { readMediaBytes } from '@functions/lib/media-bytes';
import { LISTING_FIELDS } from '@tests/support/board-builders';
import { insertComment, insertPost, readPost } from '@tests/support/board-fixtures';
import { insertMembership, insertTeam } from '@tests/support/fixtures';
import { insertPhoto } from '@tests/support/media-fixtures';
import { waitUntil } from '@tests/support/wait-until';

let author: Client;
let reader: Client;

beforeAll(async () => {
  [author, reader] = await Promise.all([createClient(), createClient({ displayName: 'Jiwoo Han' })]);
});

function waitForPostFields(postId: string, expectedFields: Partial<Post>): Promise<void> {
  return waitUntil(async () => expect(await readPost(postId)).toMatchObject(expectedFields));
}

describe('new_comment alerts', () => {
  /** Waits for the alerts about the comment of `commenter`, which are created in one batch. */
  async function waitForAlerts(post: Post, commenter: Account): Promise<Alert[]> {
    const query = collections.alerts
      .where('targetId', '==', post.id)
      .where('actorId', '==', commenter.userId);
    await waitUntil(async () => {
      expect((await query.get()).empty).toBe(false);
      expect((await collections.alertRequests.where('targetId', '==', post.id).get()).empty).toBe(true);
    });
    return (await query.get()).docs.map((snapshot) => snapshot.data());
  }

  it('alerts the author once when the trigger runs twice', async () => {
    const post = await insertPost(author);
    const comment = await insertComment(post, reader);
    await waitForAlerts(post, reader);

    await queueCommentAlert(post.id, 'comments', comment.id);

    expect(await waitForAlerts(post, reader)).toMatchObject([
      {
        type: 'new_comment',
        userId: author.userId,
        actorName: 'Jiwoo Han',
        details: { postTitle: post.title },
      },
    ]);
  });

  it('alerts earlier commenters, and not the author, of the author’s reply', async () => {
    const post = await insertPost(author);
    await insertComment(post, reader);

    await insertComment(post, author);

    expect(await waitForAlerts(post, author)).toMatchObject([{ userId: reader.userId }]);
  });

  it('does not alert a user who blocked the commenter', async () => {
    const blocker = await createAccount();
    await collections.users.doc(blocker.userId).update({ blockedUserIds: [reader.userId] });
    const post = await insertPost(blocker);
    await insertComment(post, author);

    await insertComment(post, reader);

    expect(await waitForAlerts(post, reader)).toMatchObject([{ userId: author.userId }]);
  });

  it('does not alert an author who has left the team', async () => {
    const [team, departedMember] = await Promise.all([insertTeam(), createAccount()]);
    await insertMembership(team, departedMember, { status: 'left' });
    await insertMembership(team, author);
    const post = await insertPost(departedMember, { board: 'team', teamId: team.id });
    await insertComment(post, author);

    await insertComment(post, reader);

    expect(await waitForAlerts(post, reader)).toMatchObject([{ userId: author.userId }]);
  });

  it('alerts only the other party of a private comment', async () => {
    const post = await insertPost(author, LISTING_FIELDS);
    await insertComment(post, await createAccount());

    await writeAuthoredText(author, `posts/${post.id}/privateComments/${randomUUID()}`, {
      body: 'Call me.',
      readerIds: [author.userId, reader.userId],
    });

    expect(await waitForAlerts(post, author)).toMatchObject([{ userId: reader.userId }]);
  });
});

describe('post media', () => {
  function waitForMediaDeletion(key: string): Promise<void> {
    return waitUntil(async () => expect(await readMediaBytes(key)).toBeNull());
  }

  it('deletes the photo that an edit removes and keeps the others', async () => {
    const [keptKey, removedKey] = [await insertPhoto(author.userId), await insertPhoto(author.userId)];
    const post = await insertPost(author, { photoKeys: [keptKey, removedKey] });

    await updateDoc(doc(author.firestore, `posts/${post.id}`), {
      photoKeys: [keptKey],
      editedAt: serverTimestamp(),
    });

    await waitForMediaDeletion(removedKey);
    expect(await readMediaBytes(keptKey)).not.toBeNull();
  });

  it('deletes the media of a deleted post, except another user’s', async () => {
    const [photoKey, thumbnailKey] = [await insertPhoto(author.userId), await insertPhoto(author.userId)];
    const foreignKey = await insertPhoto(reader.userId);
    const post = await insertPost(author, { photoKeys: [photoKey, foreignKey], thumbnailKey });

    await updateDoc(doc(author.firestore, `posts/${post.id}`), { deleted: true });

    await waitForMediaDeletion(photoKey);
    await waitForMediaDeletion(thumbnailKey);
    expect(await readMediaBytes(foreignKey)).not.toBeNull();
  });
});

describe('post counters', () => {
  it('counts comments as they are created and deleted', async () => {
    const post = await insertPost(author);
    const comment = await insertComment(post, author);
    await insertComment(post, author);
    await waitForPostFields(post.id, { commentCount: 2 });

    await deleteDoc(doc(author.firestore, `posts/${post.id}/comments/${comment.id}`));

    await waitForPostFields(post.id, { commentCount: 1 });
  });

  it('counts a like once when its trigger repeats', async () => {
    const post = await insertPost(author);
    await writeLike(reader, post.id);
    await waitForPostFields(post.id, { likeCount: 1 });

    await syncPostCounter(post.id, 'likeCount', reader.userId);

    expect(await readPost(post.id)).toMatchObject({ likeCount: 1 });
  });

  it('ignores a creation trigger that arrives after the like was removed', async () => {
    const post = await insertPost(author);
    await writeLike(reader, post.id);
    await deleteDoc(doc(reader.firestore, `posts/${post.id}/likes/${reader.userId}`));

    await syncPostCounter(post.id, 'likeCount', reader.userId);

    expect(await readPost(post.id)).toMatchObject({ likeCount: 0 });
  });

  it('counts 50 simultaneous likes and then 20 simultaneous removals exactly', async () => {
    const post = await insertPost(author);
    const userIds = Array.from({ length: 50 }, () => randomUUID());

    // The emulator runs few triggers at a time, so each also runs here, which doubles as a repeated delivery.
    await Promise.all(
      userIds.map(async (userId) => {
        await collections.likes(post.id).doc(userId).create({ id: userId, userId, createdAt: Date.now() });
        await syncPostCounter(post.id, 'likeCount', userId);
      }),
    );
    const countAfterLikes = (await readPost(post.id))?.likeCount;
    await Promise.all(userIds.slice(0, 20).map((userId) => collections.likes(post.id).doc(userId).delete()));

    expect(countAfterLikes).toBe(50);
    await waitForPostFields(post.id, { likeCount: 30 });
  });
});
