import { limit, orderBy, query, serverTimestamp, where } from 'firebase/firestore';

import { createDocumentIfMissing, getCollection, watchDocument, watchDocuments } from '@/lib/firestore';
import type { LiveSource } from '@/lib/use-live-query';
import type { InquiryContent } from '@domain/inquiry/schemas';
import type { Inquiry, InquiryStatus } from '@domain/inquiry/types';

export function watchInquiry(inquiryId: string): LiveSource<Inquiry | null> {
  return watchDocument(`inquiries/${inquiryId}`);
}

export function watchUserInquiries(userId: string, inquiryLimit: number): LiveSource<Inquiry[]> {
  return watchDocuments(
    query(
      getCollection('inquiries'),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(inquiryLimit),
    ),
  );
}

/** Open inquiries come oldest first, and answered ones by their latest reply. */
export function watchInbox(status: InquiryStatus, inquiryLimit: number): LiveSource<Inquiry[]> {
  const order = status === 'open' ? orderBy('createdAt') : orderBy('answeredAt', 'desc');
  return watchDocuments(
    query(getCollection('inquiries'), where('status', '==', status), order, limit(inquiryLimit)),
  );
}

export function createInquiry({
  id,
  ...fields
}: InquiryContent & Pick<Inquiry, 'id' | 'userId'>): Promise<void> {
  return createDocumentIfMissing(`inquiries/${id}`, {
    ...fields,
    reply: null,
    status: 'open',
    createdAt: serverTimestamp(),
    answeredAt: null,
  });
}
