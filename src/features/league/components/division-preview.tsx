import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, TeamLogo, Text, useIsNarrowLayout } from '@/components/ui';
import { RecentForm } from '@/features/game';
import { getRecentForm } from '@domain/game/outcome';
import { findChampion } from '@domain/playoff/champion';
import type { Season } from '@domain/season/types';
import { listTableRows } from '@domain/standings/table-rows';
import type { Standings } from '@domain/standings/types';
import type { TeamSummary } from '@domain/team/types';

const PREVIEW_ROW_COUNTS = { active: 3, ended: 1 };

type RowProps = { team: TeamSummary; isOwn?: boolean; leading: ReactNode; children: ReactNode };

function PreviewRow({ team, isOwn = false, leading, children }: RowProps): ReactElement {
  return (
    <View
      className={`min-h-touch flex-row items-center gap-2 border-t border-border px-4 ${isOwn ? 'bg-accentTint' : ''}`}
    >
      <View className="min-w-4 items-center">{leading}</View>
      <TeamLogo team={team} size={26} />
      <Text variant="label" numberOfLines={1} className="flex-1">
        {team.name}
      </Text>
      {children}
    </View>
  );
}

type Props = { season: Season; standings: Standings; ownTeamIds: string[] };

/** The champion once there is one; until then, the top of the table and the user's teams. */
export function DivisionPreview({ season, standings, ownTeamIds }: Props): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const champion = findChampion(season, standings);
  if (champion) {
    return (
      <PreviewRow team={champion} leading={<Icon name="trophy" size={16} color="accent" />}>
        <Text variant="label" color="accent">
          {t('playoff.champion')}
        </Text>
      </PreviewRow>
    );
  }

  const results = Object.values(standings.results);
  if (results.length === 0) return null;
  const rowCount = PREVIEW_ROW_COUNTS[season.active ? 'active' : 'ended'];
  return listTableRows(standings, season)
    .filter((row, index) => index < rowCount || ownTeamIds.includes(row.teamId))
    .map(({ team, rank, points }) => (
      <PreviewRow
        key={team.id}
        team={team}
        isOwn={ownTeamIds.includes(team.id)}
        leading={
          <Text variant="numeral" color="secondary">
            {rank}
          </Text>
        }
      >
        {!isNarrow && <RecentForm outcomes={getRecentForm(results, team.id)} />}
        <Text variant="numeralMedium" color="accent" className="min-w-7 text-right">
          {points}
        </Text>
      </PreviewRow>
    ));
}
