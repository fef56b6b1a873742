import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/ui';
import { getGameTeam } from '@/features/game';

import { GoalieLineSheet, type GoalieLineTarget } from './goalie-line-sheet';
import { IssueList } from './issue-list';
import { AddRow, SheetRow } from './sheet-row';
import { putGoalieLine, removeGoalieLine } from '../content-edits';
import { useEditor } from '../editor-context';
import { formatGoalieLine } from '../format-rows';

export function GoalieSection(): ReactElement {
  const { t } = useTranslation();
  const { game, draft, actions } = useEditor();
  const [target, setTarget] = useState<GoalieLineTarget | null>(null);

  return (
    <Section title={t('sheet.goalies.title')} caption={t('common.optional')}>
      <RowGroup>
        {draft.content.goalieLines.map((line, rowIndex) => (
          <SheetRow
            key={line.playerId}
            {...formatGoalieLine(line, draft.content.lineup)}
            list="goalieLines"
            rowIndex={rowIndex}
            team={getGameTeam(game, line.teamId)}
            onEdit={() => setTarget({ teamId: line.teamId, line })}
            onRemove={() => actions.editContent((content) => removeGoalieLine(content, line.playerId))}
            onRestore={() => actions.editContent((content) => putGoalieLine(content, line))}
          />
        ))}
        {[game.homeTeam, game.awayTeam].map((team) => (
          <AddRow
            key={team.id}
            label={t('sheet.goalies.add', { teamName: team.name })}
            onPress={() => setTarget({ teamId: team.id })}
          />
        ))}
      </RowGroup>
      <IssueList list="goalieLines" />
      {target && <GoalieLineSheet {...target} onClose={() => setTarget(null)} />}
    </Section>
  );
}
