import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, TeamLogo, Text, useIsNarrowLayout } from '@/components/ui';
import { buildTimeline, type TimelineContent } from '@domain/game/timeline';
import type { Game } from '@domain/game/types';
import type { TeamSummary } from '@domain/team/types';

import { formatPeriod } from '../format-period';

const CELL_CLASS = 'w-9 text-center';

type RowProps = { team: TeamSummary; columnLabels: string[]; goalCounts: number[] };

function TeamScoreRow({ team, columnLabels, goalCounts }: RowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const cells = [...goalCounts, goalCounts.reduce((total, count) => total + count)];
  const cellLabels = cells.map((count, index) => `${columnLabels[index]} ${count}`);
  return (
    <View accessible aria-label={[team.name, ...cellLabels].join(', ')} className="flex-row items-center">
      <TeamLogo team={team} size={22} />
      <Text variant="label" numberOfLines={1} className="ml-1.5 flex-1">
        {isNarrow ? team.shortName : team.name}
      </Text>
      {cells.map((count, index) => (
        <Text
          key={index}
          variant="numeral"
          color={index === goalCounts.length ? 'accent' : 'secondary'}
          className={CELL_CLASS}
        >
          {count}
        </Text>
      ))}
    </View>
  );
}

type Props = { game: Game; content: TimelineContent & { shootoutWinnerTeamId: string | null } };

/** Each team's goals by period, with the shootout goal and the total. */
export function PeriodScores({ game, content }: Props): ReactElement {
  const { t } = useTranslation();
  const columns = buildTimeline(content, game.homeTeamId).map(({ period, homeGoalCount, awayGoalCount }) => ({
    label: formatPeriod(period, 'short'),
    homeGoalCount,
    awayGoalCount,
  }));
  if (content.decidedIn === 'so') {
    columns.push({
      label: t('game.shortShootout'),
      homeGoalCount: Number(content.shootoutWinnerTeamId === game.homeTeamId),
      awayGoalCount: Number(content.shootoutWinnerTeamId === game.awayTeamId),
    });
  }
  const columnLabels = [...columns.map((column) => column.label), t('game.total')];

  return (
    <Card className="gap-1.5 py-3 pl-4 pr-3">
      <View aria-hidden className="flex-row justify-end">
        {columnLabels.map((label) => (
          <Text key={label} variant="micro" color="tertiary" numberOfLines={1} className={CELL_CLASS}>
            {label}
          </Text>
        ))}
      </View>
      <TeamScoreRow
        team={game.homeTeam}
        columnLabels={columnLabels}
        goalCounts={columns.map((column) => column.homeGoalCount)}
      />
      <TeamScoreRow
        team={game.awayTeam}
        columnLabels={columnLabels}
        goalCounts={columns.map((column) => column.awayGoalCount)}
      />
    </Card>
  );
}
