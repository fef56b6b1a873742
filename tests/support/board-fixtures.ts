import type { Account } from '@dev/emulator/accounts';
import { buildUserSummary } from '@domain/account/user-summary';
import type { Comment, Post, Report } from '@domain/board/types';
import { collections } from '@functions/lib/collections';

import { buildComment, buildPost, buildReport } from './board-builders';

export async function insertPost({ userId, profile }: Account, overrides: Partial<Post> = {}): Promise<Post> {
  const post = buildPost({ authorId: userId, author: buildUserSummary(profile), ...overrides });
  await collections.posts.doc(post.id).create(post);
  return post;
}

export async function insertComment(
  post: Post,
  { userId, profile }: Account,
  overrides: Partial<Comment> = {},
): Promise<Comment> {
  const comment = buildComment({ authorId: userId, author: buildUserSummary(profile), ...overrides });
  await collections.comments(post.id).doc(comment.id).create(comment);
  return comment;
}

export async function insertReport(overrides: Partial<Report>): Promise<Report> {
  const report = buildReport(overrides);
  await collections.reports.doc(report.id).create(report);
  return report;
}

export async function readPost(postId: string): Promise<Post | undefined> {
  return (await collections.posts.doc(postId).get()).data();
}

export async function readPostsByAuthor({ userId }: Account): Promise<Post[]> {
  return (await collections.posts.where('authorId', '==', userId).get()).docs.map((post) => post.data());
}
