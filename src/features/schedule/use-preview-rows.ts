import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/lib/query-state';
import { showActionToast } from '@/lib/toast';
import { type CheckedRow, checkSchedule } from '@domain/schedule/check-schedule';
import { replaceRow } from '@domain/schedule/schedule-rows';
import type { ScheduleRow } from '@domain/schedule/types';
import type { Season } from '@domain/season/types';

import { useSavedGames } from './hooks';

type PreviewRows = {
  query: QueryState<CheckedRow[]>;
  isEdited: boolean;
  editRow(row: ScheduleRow): void;
  removeRows(rows: ScheduleRow[]): void;
};

/** The preview's editable rows, checked again after every change. */
export function usePreviewRows(season: Season, initialRows: ScheduleRow[]): PreviewRows {
  const { t } = useTranslation();
  const [allRows, setAllRows] = useState(initialRows);
  const [removedRowNumbers, setRemovedRowNumbers] = useState<ReadonlySet<number>>(new Set());
  const savedGames = useSavedGames(allRows);
  const checkedRows = useMemo(() => {
    const rows = allRows.filter((row) => !removedRowNumbers.has(row.rowNumber));
    return savedGames.data && checkSchedule(rows, season, savedGames.data);
  }, [allRows, removedRowNumbers, season, savedGames.data]);

  function removeRows(rows: ScheduleRow[]): void {
    setRemovedRowNumbers(new Set([...removedRowNumbers, ...rows.map((row) => row.rowNumber)]));
    showActionToast(t('schedule.preview.removed', { count: rows.length }), {
      label: t('common.undo'),
      onPress: () => setRemovedRowNumbers(removedRowNumbers),
    });
  }

  return {
    query: { data: checkedRows, error: savedGames.error, refetch: savedGames.refetch },
    isEdited: allRows !== initialRows || removedRowNumbers.size > 0,
    editRow: (row) => setAllRows(replaceRow(allRows, row)),
    removeRows,
  };
}
