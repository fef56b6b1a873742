import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSession } from '@/features/auth';
import type { Post } from '@domain/board/types';

import { fetchLikeSummary, type LikeSummary, setLike } from '../api/likes';
import { boardKeys } from '../query-keys';

type LikeState = { isLiked: boolean; likeCount: number; toggleLike(): void };

/** Shows the latest tap at once. Writes run one at a time, and a failure falls back to the stored state. */
export function useLike(post: Post): LikeState {
  const { userId } = useSession();
  const queryClient = useQueryClient();
  const queryKey = boardKeys.likes(post.id);
  const { data, refetch } = useQuery({ queryKey, queryFn: () => fetchLikeSummary(post.id, userId) });
  const summary = data ?? { isLiked: false, otherLikeCount: post.likeCount };

  useEffect(() => {
    void refetch();
  }, [post.likeCount, refetch]);

  const likeWrite = useMutation({
    scope: { id: `like:${post.id}` },
    mutationFn: (isLiked: boolean) => setLike(post.id, userId, isLiked),
    onSuccess: (_result, isLiked) => {
      queryClient.setQueryData<LikeSummary>(queryKey, (stored = summary) => ({ ...stored, isLiked }));
      // Replaces a fetch that started before the write and would restore the old state.
      void refetch();
    },
  });

  // A mutation's own state renders in a later task, so a rapid second tap would repeat the first.
  const [pendingIsLiked, setPendingIsLiked] = useState<boolean | null>(null);
  const isLiked = pendingIsLiked ?? summary.isLiked;

  function toggleLike(): void {
    setPendingIsLiked(!isLiked);
    // React Query calls this onSettled for the latest tap only.
    likeWrite.mutate(!isLiked, { onSettled: () => setPendingIsLiked(null) });
  }

  return { isLiked, likeCount: summary.otherLikeCount + Number(isLiked), toggleLike };
}
