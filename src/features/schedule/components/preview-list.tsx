import { type ReactElement, useState } from 'react';

import { CardRow, List } from '@/components/ui';
import { type CheckedRow, countFlaggedRows } from '@domain/schedule/check-schedule';
import type { ScheduleRow } from '@domain/schedule/types';

import { PreviewRow } from './preview-row';
import { PreviewSummary, type RowFilter } from './preview-summary';
import { RowEditorSheet } from './row-editor-sheet';
import type { SeasonWithTeams } from '../hooks';

type Props = SeasonWithTeams & {
  rows: CheckedRow[];
  skippedRowNumbers: number[];
  onEditRow(row: ScheduleRow): void;
  onRemoveRows(rows: ScheduleRow[]): void;
};

export function PreviewList({
  season,
  teams,
  rows,
  skippedRowNumbers,
  onEditRow,
  onRemoveRows,
}: Props): ReactElement {
  const [filter, setFilter] = useState<RowFilter>(() =>
    countFlaggedRows(rows).errorCount > 0 ? 'flagged' : 'all',
  );
  const [selectedRow, setSelectedRow] = useState<CheckedRow | null>(null);
  const flaggedRows = rows.filter((row) => row.issues.length > 0);
  const visibleRows = filter === 'flagged' && flaggedRows.length > 0 ? flaggedRows : rows;

  function saveRow(row: ScheduleRow): void {
    setSelectedRow(null);
    onEditRow(row);
  }

  function removeRow(row: ScheduleRow): void {
    setSelectedRow(null);
    onRemoveRows([row]);
  }

  return (
    <>
      <List
        data={visibleRows}
        keyExtractor={(row) => String(row.rowNumber)}
        ListHeaderComponent={
          <PreviewSummary
            rows={rows}
            skippedRowNumbers={skippedRowNumbers}
            filter={filter}
            onFilterChange={setFilter}
            onRemoveRows={onRemoveRows}
          />
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === visibleRows.length - 1}>
            <PreviewRow row={item} onPress={() => setSelectedRow(item)} />
          </CardRow>
        )}
      />
      {selectedRow && (
        <RowEditorSheet
          season={season}
          teams={teams}
          row={selectedRow}
          onSave={saveRow}
          onRemove={() => removeRow(selectedRow)}
          onClose={() => setSelectedRow(null)}
        />
      )}
    </>
  );
}
