import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePost } from '@/features/board';
import { callFunction } from '@/lib/call-function';
import type { PagedQueryState, QueryState } from '@/lib/query-state';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { useLiveList } from '@/lib/use-live-list';
import { useLiveQuery } from '@/lib/use-live-query';
import {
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

/** Knows only the latest page of suspensions. Suspending a user again changes nothing. */
export function useIsUserSuspended(userId: string | null): boolean {
  return useSuspendedUsers().data?.some(({ id }) => id === userId) ?? false;
}

/** `data` is null once the reported content, or the post of a reported comment, is deleted. */
export function useReportedContent({ id, postId, commentId }: Report): QueryState<Post | Comment | null> {
  const postQuery = usePost(postId);
  const commentSource = commentId !== null && postQuery.data ? watchComment(postId, commentId) : null;
  const commentQuery = useLiveQuery(moderationKeys.reportedComment(id), commentSource);
  return commentSource ? commentQuery : postQuery;
}

export function useDismissReport(reportId: string): UseMutationResult<null, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => callFunction(resolveReportCallable, { reportId, status: 'dismissed' }),
    onSuccess: () => showSuccessToast(t('moderation.reports.resolved.dismissed')),
  });
}

export function useRemoveReportedContent(
  reportId: string,
): UseMutationResult<void, Error, { suspendedUserId: string | null }> {
  const { t } = useTranslation();
  return useMutation({
    // The suspension goes first, because the removal closes the report from which a failure would be retried.
    mutationFn: async ({ suspendedUserId: userId }) => {
      if (userId !== null) await callFunction(setUserSuspensionCallable, { userId, isSuspended: true });
      await callFunction(resolveReportCallable, { reportId, status: 'removed' });
    },
    onSuccess: (_result, { suspendedUserId }) =>
      showSuccessToast(
        t(`moderation.reports.resolved.${suspendedUserId ? 'removedAndSuspended' : 'removed'}`),
      ),
  });
}

export function useSetUserSuspension(): UseMutationResult<null, Error, SuspensionChange> {
  const { t } = useTranslation();
  return useCallable(setUserSuspensionCallable, {
    onSuccess: (_result, { isSuspended }) =>
      showSuccessToast(t(isSuspended ? 'moderation.suspension.suspended' : 'moderation.suspension.restored')),
  });
}
