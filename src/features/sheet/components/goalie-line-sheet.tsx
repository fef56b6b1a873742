import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, FormSheet, SelectField, TextField } from '@/components/ui';
import type { DraftContent, DraftPlayer } from '@/features/draft';
import { formatPlayerLabel, getGameTeam } from '@/features/game';
import { useSchemaForm } from '@/lib/use-schema-form';
import { listTeamRows } from '@domain/lineup/lineup';
import { buildOptionalIntegerTextSchema, idSchema } from '@domain/schemas';
import { shotCountSchema } from '@domain/sheet/schemas';
import { countOpponentGoals } from '@domain/sheet/score';
import type { GoalieLine } from '@domain/sheet/types';
import { sortByJersey } from '@domain/team/roster';

import { putGoalieLine } from '../content-edits';
import { useEditor } from '../editor-context';

const formSchema = z.object({
  playerId: idSchema,
  shotsAgainst: buildOptionalIntegerTextSchema(shotCountSchema),
  goalsAgainst: buildOptionalIntegerTextSchema(shotCountSchema).pipe(z.number()),
});

/** Without `line`, a new line for the team. */
export type GoalieLineTarget = { teamId: string; line?: GoalieLine };

/** The team's players who have no other line, goalies first. A skater can stand in for a missing goalie. */
function listCandidates(
  { lineup, goalieLines }: DraftContent,
  { teamId, line }: GoalieLineTarget,
): DraftPlayer[] {
  const players = sortByJersey(listTeamRows(lineup, teamId)).filter(
    ({ playerId }) =>
      playerId === line?.playerId || !goalieLines.some((other) => other.playerId === playerId),
  );
  return [
    ...players.filter(({ position }) => position === 'G'),
    ...players.filter(({ position }) => position !== 'G'),
  ];
}

function countUnassignedGoals({ goals, goalieLines }: DraftContent, teamId: string): number {
  const assignedCount = listTeamRows(goalieLines, teamId).reduce((sum, line) => sum + line.goalsAgainst, 0);
  return Math.max(0, countOpponentGoals(goals, teamId) - assignedCount);
}

type Props = GoalieLineTarget & { onClose(): void };

export function GoalieLineSheet({ teamId, line, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { game, draft, actions } = useEditor();
  const candidates = listCandidates(draft.content, { teamId, line });
  const form = useSchemaForm(formSchema, {
    playerId: (line ?? candidates.find(({ position }) => position === 'G'))?.playerId ?? '',
    shotsAgainst: String(line?.shotsAgainst ?? ''),
    goalsAgainst: String(line?.goalsAgainst ?? countUnassignedGoals(draft.content, teamId)),
  });
  const submitForm = form.handleSubmit((values) => {
    actions.editContent((content) => putGoalieLine(content, { teamId, ...values }, line?.playerId));
    onClose();
  });

  return (
    <FormSheet
      title={t('sheet.goalies.formTitle', { teamName: getGameTeam(game, teamId).name })}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="playerId"
        label={t('common.positions.G')}
        hint={t('sheet.goalies.playerHint')}
        options={candidates.map((player) => ({ value: player.playerId, label: formatPlayerLabel(player) }))}
      />
      <View className="flex-row gap-3">
        <TextField
          control={form.control}
          name="shotsAgainst"
          label={t('sheet.goalies.shotsAgainst')}
          hint={t('sheet.goalies.shotsHint')}
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
        <TextField
          control={form.control}
          name="goalsAgainst"
          label={t('sheet.goalies.goalsAgainst')}
          hint={t('sheet.goalies.goalsHint')}
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
      </View>
      <Button label={t('common.save')} onPress={submitForm} />
    </FormSheet>
  );
}
