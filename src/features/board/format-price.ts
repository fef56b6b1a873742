import { i18n } from '@/i18n';
import { formatNumber } from '@/i18n/format-number';

export function formatPrice(priceKrw: number): string {
  return priceKrw === 0
    ? i18n.t('board.market.free')
    : i18n.t('board.market.price', { amount: formatNumber(priceKrw) });
}
