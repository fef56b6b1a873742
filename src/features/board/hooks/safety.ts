import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/features/auth';
import { showSuccessToast } from '@/lib/toast';
import { hasBlockedAuthor } from '@domain/board/permissions';
import type { ReportForm } from '@domain/board/schemas';
import type { AuthoredText, ContentTarget } from '@domain/board/types';

import { createReport, setUserBlocked } from '../api/safety';

/** Leaves out the posts or comments of blocked users. */
export function useUnblockedTexts<Text extends AuthoredText>(texts: Text[] | undefined): Text[] | undefined {
  const { user } = useSession();
  return useMemo(() => texts?.filter((text) => !hasBlockedAuthor(user, text)), [texts, user]);
}

export function useIsSuspended(): boolean {
  return useSession().user.suspendedAt !== null;
}

export function useSetUserBlocked(blockedUserId: string): UseMutationResult<void, Error, boolean> {
  const { t } = useTranslation();
  const { user } = useSession();
  return useMutation({
    mutationFn: (isBlocked) => setUserBlocked(user, blockedUserId, isBlocked),
    onSuccess: (_result, isBlocked) =>
      showSuccessToast(t(isBlocked ? 'board.block.blocked' : 'board.block.unblocked')),
  });
}

export function useCreateReport(target: ContentTarget): UseMutationResult<void, Error, ReportForm> {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [reportId] = useState(randomUUID);
  return useMutation({
    mutationFn: (form) => createReport({ id: reportId, reporterId: userId, ...target, ...form }),
    onSuccess: () => showSuccessToast(t('board.report.sent')),
  });
}
