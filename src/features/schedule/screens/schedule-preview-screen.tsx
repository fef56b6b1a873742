import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard, EmptyState, QueryView, Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui';
import { showSuccessToast } from '@/lib/toast';
import { useCallable } from '@/lib/use-callable';
import { createGamesCallable } from '@domain/schedule/callables';
import type { CheckedRow } from '@domain/schedule/check-schedule';
import type { Table } from '@domain/schedule/read-table';
import { buildNewGames } from '@domain/schedule/schedule-rows';
import type { ScheduleRow } from '@domain/schedule/types';

import { PreviewList } from '../components/preview-list';
import { PreviewSaveBar } from '../components/preview-save-bar';
import { SchedulingScreen } from '../components/scheduling-screen';
import type { SeasonWithTeams } from '../hooks';
import { usePreviewRows } from '../use-preview-rows';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock className="h-[86px] rounded-card" />
    <SkeletonBlock className="h-11 rounded-control" />
    <SkeletonRows rowCount={4} />
  </Skeleton>
);

export type SchedulePreviewParams = Table<ScheduleRow> & { seasonId: string };

function SchedulePreview({
  season,
  teams,
  table,
}: SeasonWithTeams & { table: Table<ScheduleRow> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [batchId] = useState(randomUUID);
  const { query, isEdited, editRow, removeRows } = usePreviewRows(season, table.rows);
  const createGames = useCallable(createGamesCallable, { meta: { isErrorShownInline: true } });

  function saveRows(rows: ScheduleRow[]): void {
    createGames.mutate(
      { seasonId: season.id, games: buildNewGames(rows, batchId) },
      {
        onSuccess: () => {
          showSuccessToast(t('schedule.saved', { count: rows.length }));
          // This also closes the form underneath, which guards its values only while it has focus.
          navigation.dispatch(StackActions.popTo('SeasonAdmin', { seasonId: season.id }));
        },
      },
    );
  }

  function renderRows(rows: CheckedRow[]): ReactElement {
    if (rows.length === 0) {
      return (
        <EmptyState
          icon="calendar"
          title={t('schedule.preview.emptyTitle')}
          message={t('schedule.preview.emptyMessage')}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      );
    }
    return (
      <>
        <PreviewList
          season={season}
          teams={teams}
          rows={rows}
          skippedRowNumbers={table.skippedRowNumbers}
          onEditRow={editRow}
          onRemoveRows={removeRows}
        />
        <PreviewSaveBar
          rows={rows}
          isSaving={createGames.isPending}
          error={createGames.error}
          onSave={() => saveRows(rows)}
        />
      </>
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={SKELETON}>
        {renderRows}
      </QueryView>
      <DiscardGuard hasUnsavedChanges={isEdited && query.data?.length !== 0 && !createGames.isSuccess} />
    </>
  );
}

export function SchedulePreviewScreen({ route }: StaticScreenProps<SchedulePreviewParams>): ReactElement {
  const { t } = useTranslation();
  return (
    <SchedulingScreen title={t('schedule.preview.title')} seasonId={route.params.seasonId}>
      {(data) => <SchedulePreview {...data} table={route.params} />}
    </SchedulingScreen>
  );
}
