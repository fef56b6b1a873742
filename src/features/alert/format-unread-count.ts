import { i18n } from '@/i18n';
import { formatCappedCount } from '@/lib/format-capped-count';

export function formatUnreadCount(unreadCount: number): string {
  return i18n.t('alert.unreadCount', { unreadCount: formatCappedCount(unreadCount) });
}
