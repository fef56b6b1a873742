import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, IconButton, ListRow, RowGroup, TeamLogo, Text } from '@/components/ui';
import { hasBye } from '@domain/playoff/pairings';
import { listSeedCandidates } from '@domain/playoff/seeding';
import type { TableRow } from '@domain/standings/table-rows';

type RowProps = { row: TableRow; seed: number; teamCount: number; onMoveUp?(): void };

function SeedRow({ row: { team, rank, points }, seed, teamCount, onMoveUp }: RowProps): ReactElement {
  const { t } = useTranslation();
  const isSeeded = seed <= teamCount;
  return (
    <ListRow
      title={team.name}
      subtitle={t('playoff.start.standing', { rank, points })}
      leading={
        <>
          <Text
            variant="numeralMedium"
            color={isSeeded ? 'accent' : 'tertiary'}
            className="min-w-3 text-center"
          >
            {isSeeded ? seed : '–'}
          </Text>
          <TeamLogo team={team} />
        </>
      }
      trailing={
        <>
          {hasBye(seed, teamCount) && <Badge tone="info" label={t('playoff.bye')} />}
          {!isSeeded && <Badge label={t('playoff.start.notSeeded')} />}
          {onMoveUp && (
            <View className="-my-1 -mr-1">
              <IconButton
                icon="arrow-up"
                label={t('playoff.start.moveUp', { name: team.name })}
                onPress={onMoveUp}
              />
            </View>
          )}
        </>
      }
    />
  );
}

type Props = { rows: TableRow[]; teamCount: number; onReorder(teamIds: string[]): void };

export function SeedList({ rows, teamCount, onReorder }: Props): ReactElement {
  const { t } = useTranslation();
  const candidates = listSeedCandidates(rows, teamCount);
  const movableRows = candidates.filter((row, index) => row.rank === rows[index - 1]?.rank);

  function moveTeamUp(teamId: string, index: number): void {
    const teamIds = rows.map((row) => row.teamId).filter((id) => id !== teamId);
    teamIds.splice(index - 1, 0, teamId);
    onReorder(teamIds);
  }

  return (
    <>
      <RowGroup>
        {candidates.map((row, index) => (
          <SeedRow
            key={row.teamId}
            row={row}
            seed={index + 1}
            teamCount={teamCount}
            onMoveUp={movableRows.includes(row) ? () => moveTeamUp(row.teamId, index) : undefined}
          />
        ))}
      </RowGroup>
      {movableRows.length > 0 && (
        <Text variant="caption" color="tertiary">
          {t('playoff.start.sharedRankHint')}
        </Text>
      )}
    </>
  );
}
