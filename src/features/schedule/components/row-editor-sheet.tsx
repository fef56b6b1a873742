import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FormSheet } from '@/components/ui';
import { useSchemaForm } from '@/lib/use-schema-form';
import type { CheckedRow } from '@domain/schedule/check-schedule';
import { gameFormSchema } from '@domain/schedule/form-schemas';
import type { ScheduleRow } from '@domain/schedule/types';

import { GameFields } from './game-fields';
import { IssueList } from './issue-list';
import { buildDefaultSlot } from '../default-slot';
import type { SeasonWithTeams } from '../hooks';

type Props = SeasonWithTeams & {
  row: CheckedRow;
  onSave(row: ScheduleRow): void;
  onRemove(): void;
  onClose(): void;
};

export function RowEditorSheet({ season, teams, row, onSave, onRemove, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const defaultSlot = buildDefaultSlot(season);
  const form = useSchemaForm(gameFormSchema, {
    homeTeamId: row.homeTeam?.id ?? '',
    awayTeamId: row.awayTeam?.id ?? '',
    date: row.date ?? defaultSlot.date,
    time: row.time ?? defaultSlot.time,
    rink: row.rink ?? defaultSlot.rink,
  });
  const submitForm = form.handleSubmit(({ homeTeamId, awayTeamId, ...slot }) =>
    onSave({
      ...slot,
      rowNumber: row.rowNumber,
      homeTeam: teams.find((team) => team.id === homeTeamId) ?? null,
      awayTeam: teams.find((team) => team.id === awayTeamId) ?? null,
      cellErrors: [],
    }),
  );

  return (
    <FormSheet
      title={t('schedule.preview.editRow', { rowNumber: row.rowNumber })}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <IssueList row={row} />
      <GameFields control={form.control} season={season} teams={teams} />
      <View className="flex-row gap-2">
        <Button
          variant="danger"
          label={t('schedule.preview.removeRow')}
          onPress={onRemove}
          className="flex-1"
        />
        <Button label={t('schedule.preview.applyRow')} onPress={submitForm} className="flex-1" />
      </View>
    </FormSheet>
  );
}
