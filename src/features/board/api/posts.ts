import { limit, orderBy, query, type QueryConstraint, where } from 'firebase/firestore';

import {
  commitWrites,
  fetchDocuments,
  getCollection,
  getDocumentReference,
  watchDocument,
  watchDocuments,
} from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import type { Profile } from '@domain/account/types';
import { buildInitialPostFields } from '@domain/board/new-post';
import type { BoardScope, MarketCategory, Post, PostContent, SaleStatus } from '@domain/board/types';
import type { Membership, Role } from '@domain/team/types';

import { createAuthoredText, editAuthoredText } from './authored-text';

export type PostFilter = BoardScope & { category?: MarketCategory; saleStatus?: SaleStatus };

type NewPost = {
  postId: string;
  scope: BoardScope;
  author: Profile;
  content: PostContent;
  isNotice: boolean;
};

function watchNewestPosts(constraints: QueryConstraint[], postLimit: number): LiveSource<Post[]> {
  return watchDocuments(
    query(
      getCollection('posts'),
      where('deleted', '==', false),
      ...constraints,
      orderBy('createdAt', 'desc'),
      limit(postLimit),
    ),
  );
}

export function watchPosts(
  { board, teamId, category, saleStatus }: PostFilter,
  postLimit: number,
): LiveSource<Post[]> {
  const conditions = [where('board', '==', board)];
  if (teamId) conditions.push(where('teamId', '==', teamId));
  if (category) conditions.push(where('category', '==', category));
  if (saleStatus) conditions.push(where('saleStatus', '==', saleStatus));
  return watchNewestPosts([...conditions, orderBy('isNotice', 'desc')], postLimit);
}

export function watchTeamNotices(teamIds: string[], noticeLimit: number): LiveSource<Post[]> {
  return watchNewestPosts(
    [where('board', '==', 'team'), where('teamId', 'in', teamIds), where('isNotice', '==', true)],
    noticeLimit,
  );
}

export function watchPost(postId: string): LiveSource<Post | null> {
  return watchDocument(`posts/${postId}`);
}

/** Resolves to null for a user who has left the team, whose membership the rules refuse to return by id. */
export async function fetchMemberRole(teamId: string, userId: string): Promise<Role | null> {
  const [membership] = await fetchDocuments<Membership>(
    query(
      getCollection('memberships'),
      where('teamId', '==', teamId),
      where('userId', '==', userId),
      where('status', '==', 'approved'),
      limit(1),
    ),
  );
  return membership?.role ?? null;
}

export function createPost({ postId, scope, author, content, isNotice }: NewPost): Promise<void> {
  return createAuthoredText(`posts/${postId}`, author, content, buildInitialPostFields(scope, isNotice));
}

export function editPost(postId: string, content: PostContent): Promise<void> {
  return editAuthoredText(`posts/${postId}`, content);
}

export function setSaleStatus(postId: string, saleStatus: SaleStatus): Promise<void> {
  return commitWrites((transaction) =>
    transaction.update(getDocumentReference(`posts/${postId}`), { saleStatus }),
  );
}

export function deleteOwnPost(postId: string): Promise<void> {
  return commitWrites((transaction) =>
    transaction.update(getDocumentReference(`posts/${postId}`), { deleted: true }),
  );
}
