import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePost } from '@/features/board';
import type { PagedQueryState, QueryState } from '@/lib/query-state';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useLiveList } from '@/lib/use-live-list';
import { useLiveQuery } from '@/lib/use-live-query';
import {
  type ReportResolution,
  resolveReportCallable,
  setUserSuspensionCallable,
  type SuspensionChange,
} from '@domain/board/callables';
import type { Comment, Post, Report } from '@domain/board/types';

import { type SuspendedUser, watchComment, watchOpenReports, watchSuspendedUsers } from './api';
import { moderationKeys } from './query-keys';

export function useOpenReports(): PagedQueryState<Report> {
  return useLiveList(moderationKeys.openReports, watchOpenReports);
}

export function useSuspendedUsers(): PagedQueryState<SuspendedUser> {
  return useLiveList(moderationKeys.suspendedUsers, watchSuspendedUsers);
}

/** `data` is null once the reported content, or the post of a reported comment, is deleted. */
export function useReportedContent({ id, postId, commentId }: Report): QueryState<Post | Comment | null> {
  const postQuery = usePost(postId);
  const commentSource = commentId !== null && postQuery.data ? watchComment(postId, commentId) : null;
  const commentQuery = useLiveQuery(moderationKeys.reportedComment(id), commentSource);
  return commentSource ? commentQuery : postQuery;
}

export function useResolveReport(): UseMutationResult<null, Error, ReportResolution> {
  const { t } = useTranslation();
  return useCallable(resolveReportCallable, {
    onSuccess: (_result, { status }) => showSuccessToast(t(`moderation.reports.resolved.${status}`)),
  });
}

export function useSetUserSuspension(): UseMutationResult<null, Error, SuspensionChange> {
  const { t } = useTranslation();
  return useCallable(setUserSuspensionCallable, {
    onSuccess: (_result, { isSuspended }) =>
      showSuccessToast(t(isSuspended ? 'moderation.suspension.suspended' : 'moderation.suspension.restored')),
  });
}
