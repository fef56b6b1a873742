import type { CommentThread } from './api/comments';
import type { PostFilter } from './api/posts';

export const boardKeys = {
  posts: (filter: PostFilter) => ['posts', filter] as const,
  teamNotices: (teamIds: string[]) => ['teamNotices', teamIds] as const,
  post: (postId: string) => ['post', postId] as const,
  authorRole: (teamId: string | null, authorId: string | null) => ['authorRole', teamId, authorId] as const,
  likes: (postId: string) => ['likes', postId] as const,
  comments: (thread: CommentThread) => ['comments', thread] as const,
  privateComments: (postId: string) => ['privateComments', postId] as const,
};
