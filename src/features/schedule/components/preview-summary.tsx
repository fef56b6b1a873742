import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, SegmentedControl, StatRow } from '@/components/ui';
import { formatNumber } from '@/i18n/format-number';
import { type CheckedRow, countFlaggedRows } from '@domain/schedule/check-schedule';

const MAX_LISTED_ROW_COUNT = 10;
const ROW_FILTERS = ['all', 'flagged'] as const;
export type RowFilter = (typeof ROW_FILTERS)[number];

function formatRowNumbers(rowNumbers: number[]): string {
  const text = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  return rowNumbers.length > MAX_LISTED_ROW_COUNT ? `${text}, …` : text;
}

type Props = {
  rows: CheckedRow[];
  skippedRowNumbers: number[];
  filter: RowFilter;
  onFilterChange(filter: RowFilter): void;
  onRemoveRows(rows: CheckedRow[]): void;
};

export function PreviewSummary({
  rows,
  skippedRowNumbers,
  filter,
  onFilterChange,
  onRemoveRows,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { errorCount, warningCount } = countFlaggedRows(rows);
  const duplicateRows = rows.filter((row) => row.issues.some(({ kind }) => kind === 'duplicate'));

  return (
    <View className="gap-3 pb-3 pt-1">
      <Card className="gap-3 p-4">
        <StatRow
          stats={[
            { label: t('schedule.preview.games'), value: formatNumber(rows.length) },
            {
              label: t('schedule.preview.errors'),
              value: formatNumber(errorCount),
              color: errorCount > 0 ? 'danger' : 'tertiary',
            },
            {
              label: t('schedule.preview.warnings'),
              value: formatNumber(warningCount),
              color: warningCount > 0 ? 'accent' : 'tertiary',
            },
          ]}
        />
        {duplicateRows.length > 0 && (
          <Button
            variant="secondary"
            size="compact"
            label={t('schedule.preview.removeDuplicates', { count: duplicateRows.length })}
            onPress={() => onRemoveRows(duplicateRows)}
          />
        )}
      </Card>
      {skippedRowNumbers.length > 0 && (
        <Banner
          tone="info"
          icon="information-circle"
          message={t('schedule.preview.skipped', {
            count: skippedRowNumbers.length,
            rowNumbers: formatRowNumbers(skippedRowNumbers),
          })}
        />
      )}
      {errorCount + warningCount === 0 ? (
        <Banner tone="success" icon="checkmark-circle" message={t('schedule.preview.noIssues')} />
      ) : (
        <SegmentedControl
          options={ROW_FILTERS.map((value) => ({ value, label: t(`schedule.preview.filters.${value}`) }))}
          value={filter}
          onChange={onFilterChange}
        />
      )}
    </View>
  );
}
