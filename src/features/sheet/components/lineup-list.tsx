import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardRow, List, Section, Text } from '@/components/ui';
import type { DraftPlayer } from '@/features/draft';
import { TeamSwitch } from '@/features/game';
import { listTeamRows } from '@domain/lineup/lineup';
import { sortByJersey } from '@domain/team/roster';

import { IssueList } from './issue-list';
import { LineupPlayerSheet } from './lineup-player-sheet';
import { LineupRow } from './lineup-row';
import { putLineupPlayer, removeLineupPlayer } from '../content-edits';
import { useEditor } from '../editor-context';
import { buildDraftPlayer } from '../initial-draft';

/** One item for each of the team's players. A later item of `players` replaces an earlier one. */
function listDistinctPlayers(players: DraftPlayer[], teamId: string): DraftPlayer[] {
  const playersById = new Map(listTeamRows(players, teamId).map((player) => [player.playerId, player]));
  return sortByJersey([...playersById.values()]);
}

export function LineupList(): ReactElement {
  const { t } = useTranslation();
  const { game, draft, members, defaultTeamId, actions } = useEditor();
  const { lineup } = draft.content;
  const [teamId, setTeamId] = useState(defaultTeamId);
  const [editedPlayer, setEditedPlayer] = useState<DraftPlayer | null>(null);
  // An unticked player keeps their row, with this game's jersey and position, even when they are on no roster.
  const [previousPlayers, setPreviousPlayers] = useState(lineup);
  const players = listDistinctPlayers(
    [...members.map(buildDraftPlayer), ...previousPlayers, ...lineup],
    teamId,
  );

  function addPlayer(player: DraftPlayer): void {
    actions.editContent((content) => putLineupPlayer(content, player));
  }

  function removePlayer(player: DraftPlayer): void {
    setPreviousPlayers([...previousPlayers, player]);
    actions.editContent((content) => removeLineupPlayer(content, player.playerId));
  }

  return (
    <View className="flex-1">
      <List
        data={players}
        keyExtractor={(player) => player.playerId}
        ListHeaderComponent={
          <View className="gap-4 pb-3 pt-1">
            <TeamSwitch game={game} teamId={teamId} onChange={setTeamId} />
            <View className="gap-1">
              <Section title={t('sheet.lineup.dressed', { count: listTeamRows(lineup, teamId).length })} />
              <Text variant="caption" color="tertiary">
                {t('sheet.lineup.hint')}
              </Text>
              <IssueList list="lineup" />
            </View>
          </View>
        }
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === players.length - 1}>
            <LineupRow
              player={item}
              onAdd={() => addPlayer(item)}
              onRemove={() => removePlayer(item)}
              onEdit={() => setEditedPlayer(item)}
            />
          </CardRow>
        )}
      />
      {editedPlayer && <LineupPlayerSheet player={editedPlayer} onClose={() => setEditedPlayer(null)} />}
    </View>
  );
}
