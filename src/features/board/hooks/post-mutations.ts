import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/features/auth';
import { useOwnTeamIds } from '@/features/membership';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useServices } from '@/services/services';
import { type NoticeChange, setPostNoticeCallable } from '@domain/board/callables';
import { canPinNotice } from '@domain/board/permissions';
import type { BoardScope, Post, SaleStatus } from '@domain/board/types';

import type { PostFormOutput } from './post-form';
import { storePostPhotos } from '../api/post-photos';
import { createPost, deleteOwnPost, editPost, setSaleStatus } from '../api/posts';
import { removeContentAsOperator } from '../api/safety';

export function useCanPinNotice(scope: BoardScope): boolean {
  const { isOperator } = useSession();
  const { staffTeamIds } = useOwnTeamIds();
  return canPinNotice(scope, { isOperator, staffTeamIds });
}

/** Edits `post`, or creates a post when it is undefined. Resolves to the post's id. */
export function useSavePost(
  scope: BoardScope,
  post?: Post,
): UseMutationResult<string, Error, PostFormOutput> {
  const { profile } = useSession();
  const { mediaStore } = useServices();
  const [postId] = useState(() => post?.id ?? randomUUID());

  return useMutation({
    mutationFn: async ({ title, body, listing, photos, isNotice }) => {
      const media = await storePostPhotos(photos, post, mediaStore);
      const content = { title, body, category: null, priceKrw: null, ...listing, ...media };
      if (post) await editPost(postId, content);
      else await createPost({ postId, scope, author: profile, content, isNotice });
      return postId;
    },
  });
}

export function useSetSaleStatus(postId: string): UseMutationResult<void, Error, SaleStatus> {
  return useMutation({
    scope: { id: `saleStatus:${postId}` },
    mutationFn: (saleStatus) => setSaleStatus(postId, saleStatus),
  });
}

export function useSetPostNotice(): UseMutationResult<null, Error, NoticeChange> {
  const { t } = useTranslation();
  return useCallable(setPostNoticeCallable, {
    onSuccess: (_result, { isNotice }) =>
      showSuccessToast(t(isNotice ? 'board.notice.pinned' : 'board.notice.unpinned')),
  });
}

/** `onDeleted` runs even when the deletion has already unmounted the caller. */
export function useDeletePost(post: Post, onDeleted: () => void): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { userId } = useSession();
  return useMutation({
    mutationFn: () =>
      post.authorId === userId
        ? deleteOwnPost(post.id)
        : removeContentAsOperator({ postId: post.id, commentId: null }),
    onSuccess: () => {
      showSuccessToast(t('board.post.deleted'));
      onDeleted();
    },
  });
}
