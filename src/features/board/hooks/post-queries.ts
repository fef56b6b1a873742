import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getErrorDetails } from '@/lib/errors';
import type { PagedQueryState, QueryState } from '@/lib/query-state';
import { useLiveList } from '@/lib/use-live-list';
import { type LiveSource, mapLiveSource, useLiveQuery } from '@/lib/use-live-query';
import type { Post } from '@domain/board/types';
import type { Role } from '@domain/team/types';
import { HOUR_MS } from '@domain/time/seoul-time';

import { useUnblockedTexts } from './safety';
import { fetchMemberRole, type PostFilter, watchPost, watchPosts, watchTeamNotices } from '../api/posts';
import { boardKeys } from '../query-keys';

const HOME_NOTICE_COUNT = 2;

/** Caches each post of `source` for usePost, so that it opens at once and offline. */
function cacheEachPost(queryClient: QueryClient, source: LiveSource<Post[]>): LiveSource<Post[]> {
  return mapLiveSource(source, (posts) => {
    for (const post of posts) queryClient.setQueryData(boardKeys.post(post.id), post);
    return posts;
  });
}

export function usePosts(filter: PostFilter): PagedQueryState<Post> {
  const queryClient = useQueryClient();
  const query = useLiveList(boardKeys.posts(filter), (postLimit) =>
    cacheEachPost(queryClient, watchPosts(filter, postLimit)),
  );
  const posts = useUnblockedTexts(query.data);

  // A blocked user's posts can fill whole pages, and an empty list never reaches its end to ask for more.
  const { loadMore } = query;
  useEffect(() => {
    if (posts?.length === 0) loadMore();
  }, [posts, loadMore]);

  return { ...query, data: posts };
}

export function useTeamNotices(teamIds: string[]): Post[] {
  const queryClient = useQueryClient();
  const source =
    teamIds.length > 0 ? cacheEachPost(queryClient, watchTeamNotices(teamIds, HOME_NOTICE_COUNT)) : null;
  return useUnblockedTexts(useLiveQuery(boardKeys.teamNotices(teamIds), source).data) ?? [];
}

/** `data` is null for a post that the user cannot read. The rules refuse a deleted post like another team's. */
export function usePost(postId: string): QueryState<Post | null> {
  const query = useLiveQuery(boardKeys.post(postId), watchPost(postId));
  const isRefused = getErrorDetails(query.error).reason === 'permission_denied';
  return isRefused ? { ...query, data: null } : query;
}

/** The staff role of a team post's author, and otherwise null. */
export function useAuthorStaffRole({ teamId, authorId }: Post): Role | null {
  const { data: role = null } = useQuery({
    queryKey: boardKeys.authorRole(teamId, authorId),
    queryFn: teamId && authorId ? () => fetchMemberRole(teamId, authorId) : skipToken,
    staleTime: HOUR_MS,
  });
  return role === 'player' ? null : role;
}
