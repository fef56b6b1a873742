import { limit, orderBy, query, where } from 'firebase/firestore';

import { getCollection, watchDocument, watchDocuments } from '@/lib/firestore';
import { type LiveSource, mapLiveSource } from '@/lib/use-live-query';
import type { Comment, Report } from '@domain/board/types';
import type { EpochMs } from '@domain/document';

export type SuspendedUser = { id: string; suspendedAt: EpochMs };

export function watchOpenReports(reportLimit: number): LiveSource<Report[]> {
  return watchDocuments(
    query(getCollection('reports'), where('status', '==', 'open'), orderBy('createdAt'), limit(reportLimit)),
  );
}

export function watchComment(postId: string, commentId: string): LiveSource<Comment | null> {
  return watchDocument(`posts/${postId}/comments/${commentId}`);
}

export function watchSuspendedUsers(userLimit: number): LiveSource<SuspendedUser[]> {
  const source = watchDocuments<SuspendedUser>(
    query(
      getCollection('users'),
      where('suspendedAt', '!=', null),
      orderBy('suspendedAt', 'desc'),
      limit(userLimit),
    ),
  );
  // The other fields, such as the email, must not reach the cache on the operator's device.
  return mapLiveSource(source, (users) => users.map(({ id, suspendedAt }) => ({ id, suspendedAt })));
}
