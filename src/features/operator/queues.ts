import { MAX_QUEUE_COUNT } from './api';

export const QUEUES = [
  { name: 'sheets', icon: 'document-text', routeName: 'ReviewQueue' },
  { name: 'inquiries', icon: 'chatbubble-ellipses', routeName: 'InquiryInbox' },
  { name: 'reports', icon: 'flag', routeName: 'ReportQueue' },
] as const;

export function formatQueueCount(count: number | undefined): string {
  if (count === undefined) return '–';
  return count > MAX_QUEUE_COUNT ? `${MAX_QUEUE_COUNT}+` : String(count);
}
