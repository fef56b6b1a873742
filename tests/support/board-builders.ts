import { randomUUID } from 'node:crypto';

import { buildInitialPostFields } from '@domain/board/new-post';
import type { Comment, Post, Report } from '@domain/board/types';

export const LISTING_FIELDS = {
  board: 'market',
  category: 'skates',
  priceKrw: 150_000,
  saleStatus: 'selling',
} satisfies Partial<Post>;

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: randomUUID(),
    authorId: randomUUID(),
    author: { displayName: 'Jiwoo Han', photoKey: null },
    body: 'Count me in.',
    createdAt: Date.now(),
    editedAt: null,
    ...overrides,
  };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    ...buildComment({ author: { displayName: 'Sejin Oh', photoKey: null }, body: 'Mokdong, 10 pm.' }),
    ...buildInitialPostFields({ board: 'global', teamId: null }, false),
    title: 'Pickup game on Friday',
    photoKeys: [],
    thumbnailKey: null,
    category: null,
    priceKrw: null,
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: randomUUID(),
    reporterId: randomUUID(),
    postId: randomUUID(),
    commentId: null,
    reason: 'spam',
    detail: '',
    status: 'open',
    createdAt: Date.now(),
    ...overrides,
  };
}
