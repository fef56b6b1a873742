import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/features/auth';
import type { PagedQueryState } from '@/lib/query-state';
import { showSuccessToast } from '@/lib/toast';
import { useLiveList } from '@/lib/use-live-list';
import { listPrivateThreads, type PrivateThread } from '@domain/board/private-threads';
import type { Comment } from '@domain/board/types';

import { useUnblockedTexts } from './safety';
import {
  type CommentThread,
  createComment,
  deleteOwnComment,
  editComment,
  watchComments,
  watchPrivateComments,
} from '../api/comments';
import { removeContentAsOperator } from '../api/safety';
import { boardKeys } from '../query-keys';

/** The thread's latest comments, oldest first. `loadMore` adds earlier ones. */
export function useComments(thread: CommentThread): PagedQueryState<Comment> {
  const query = useLiveList(boardKeys.comments(thread), (commentLimit) =>
    watchComments(thread, commentLimit),
  );
  const comments = useUnblockedTexts(query.data);
  return { ...query, data: useMemo(() => comments && [...comments].reverse(), [comments]) };
}

export function usePrivateThreads(postId: string): PagedQueryState<PrivateThread> {
  const { userId, user } = useSession();
  const query = useLiveList(boardKeys.privateComments(postId), (commentLimit) =>
    watchPrivateComments(postId, userId, commentLimit),
  );
  return { ...query, data: query.data && listPrivateThreads(query.data, user.blockedUserIds) };
}

/** Resolves to the comment's id, which stays the same across retries. */
export function useCreateComment(thread: CommentThread): UseMutationResult<string, Error, string> {
  const { profile } = useSession();
  const [commentId, setCommentId] = useState(randomUUID);
  return useMutation({
    mutationFn: async (body) => {
      await createComment(thread, commentId, profile, body);
      return commentId;
    },
    onSuccess: () => setCommentId(randomUUID()),
  });
}

export function useEditComment(
  thread: CommentThread,
  commentId: string,
): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (body) => editComment(thread, commentId, body) });
}

export function useDeleteComment(
  thread: CommentThread,
  comment: Comment,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { userId } = useSession();
  return useMutation({
    mutationFn: () =>
      comment.authorId === userId
        ? deleteOwnComment(thread, comment.id)
        : removeContentAsOperator({ postId: thread.postId, commentId: comment.id }),
    onSuccess: () => showSuccessToast(t('board.comment.deleted')),
  });
}
