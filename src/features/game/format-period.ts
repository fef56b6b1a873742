import { i18n } from '@/i18n';
import { OVERTIME_PERIOD, type Period } from '@domain/sheet/types';

/** "Period 2" and "Overtime", or in short "2P" and "OT". */
export function formatPeriod(period: Period, length: 'long' | 'short'): string {
  return period === OVERTIME_PERIOD
    ? i18n.t(`game.overtime.${length}`)
    : i18n.t(`game.period.${length}`, { period });
}
