import { i18n } from '@/i18n';
import { LIMITS } from '@domain/limits';
import type { RowIssue } from '@domain/schedule/check-schedule';

export function formatIssue({ kind, column, text, otherRowNumber }: RowIssue, rowNumber: number): string {
  return i18n.t(`schedule.issues.${kind}`, {
    replace: {
      text,
      rowNumber,
      column: column && i18n.t(`schedule.columns.${column}`),
      other: otherRowNumber
        ? i18n.t('schedule.otherRow', { rowNumber: otherRowNumber })
        : i18n.t('schedule.savedGame'),
      limit: LIMITS.game.rinkLength,
    },
  });
}
