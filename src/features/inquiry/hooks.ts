import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useSession } from '@/features/auth';
import type { PagedQueryState, QueryState } from '@/lib/query-state';
import { useLiveList } from '@/lib/use-live-list';
import { useLiveQuery } from '@/lib/use-live-query';
import type { InquiryContent } from '@domain/inquiry/schemas';
import type { Inquiry, InquiryStatus } from '@domain/inquiry/types';

import { createInquiry, watchInbox, watchInquiry, watchUserInquiries } from './api';
import { inquiryKeys } from './query-keys';

export function useInquiry(inquiryId: string): QueryState<Inquiry | null> {
  return useLiveQuery(inquiryKeys.inquiry(inquiryId), watchInquiry(inquiryId));
}

export function useOwnInquiries(): PagedQueryState<Inquiry> {
  const { userId } = useSession();
  return useLiveList(inquiryKeys.own, (inquiryLimit) => watchUserInquiries(userId, inquiryLimit));
}

export function useInbox(status: InquiryStatus): PagedQueryState<Inquiry> {
  return useLiveList(inquiryKeys.inbox(status), (inquiryLimit) => watchInbox(status, inquiryLimit));
}

/** Returns the function that opens a listed inquiry. It caches the inquiry, so the thread also opens offline. */
export function useOpenInquiry(): (inquiry: Inquiry) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (inquiry) => {
    queryClient.setQueryData(inquiryKeys.inquiry(inquiry.id), inquiry);
    navigation.navigate('Inquiry', { inquiryId: inquiry.id });
  };
}

export function useCreateInquiry(): UseMutationResult<void, Error, InquiryContent> {
  const { userId } = useSession();
  const lastAttempt = useRef<(InquiryContent & { id: string }) | null>(null);
  return useMutation({
    mutationFn: (content) => {
      // Edited content takes a new id, or an earlier attempt that did land would discard the edit.
      if (lastAttempt.current?.body !== content.body || lastAttempt.current.category !== content.category) {
        lastAttempt.current = { ...content, id: randomUUID() };
      }
      return createInquiry({ ...lastAttempt.current, userId });
    },
  });
}
