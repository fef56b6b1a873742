import { i18n } from '@/i18n';
import type { Position } from '@domain/account/types';

export function formatPosition(position: Position | null): string {
  return position ? i18n.t(`team.roster.groups.${position}`) : i18n.t('team.roster.noPosition');
}
