import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, QueryView, RowGroup, Section, SectionSkeleton, Text } from '@/components/ui';
import {
  formatPlayerLabel,
  formatPlayerName,
  type GamePlayers,
  PeriodScores,
  Timeline,
  useLineupPlayers,
} from '@/features/game';
import { SheetWarnings } from '@/features/sheet';
import type { Game } from '@domain/game/types';
import { listTeamRows } from '@domain/lineup/lineup';
import { isPhotosOnly } from '@domain/sheet/score';
import type { SheetContent } from '@domain/sheet/types';
import { sortByJersey } from '@domain/team/roster';
import type { TeamSummary } from '@domain/team/types';

type TeamProps = { team: TeamSummary; content: SheetContent; players: GamePlayers };

function TeamLineup({ team, content, players }: TeamProps): ReactElement | null {
  const { t } = useTranslation();
  const lineup = sortByJersey(listTeamRows(content.lineup, team.id));
  if (lineup.length === 0) return null;
  return (
    <Section title={team.name} caption={t('review.dressedCount', { count: lineup.length })}>
      <RowGroup>
        <View className="flex-row flex-wrap gap-y-1.5 p-4">
          {lineup.map(({ playerId, jersey }) => (
            <View key={playerId} accessible className="w-1/3 flex-row items-center gap-1.5 pr-2">
              <Text variant="numeral" className="min-w-4 text-right">
                {jersey ?? '–'}
              </Text>
              <Text variant="detail" color="secondary" numberOfLines={1} className="shrink">
                {formatPlayerName(players[playerId])}
              </Text>
            </View>
          ))}
        </View>
        {listTeamRows(content.goalieLines, team.id).map(({ playerId, shotsAgainst, goalsAgainst }) => (
          <ListRow
            key={playerId}
            icon="hand-left-outline"
            title={formatPlayerLabel(players[playerId])}
            subtitle={t('review.goalieLine', { shotsAgainst: shotsAgainst ?? '—', goalsAgainst })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Everything that staff entered on a sheet, read-only. */
export function SheetRecord({ game, content }: { game: Game; content: SheetContent }): ReactElement {
  const playersQuery = useLineupPlayers(content.lineup);
  const hasResult = !isPhotosOnly(content);
  return (
    <QueryView query={playersQuery} skeleton={<SectionSkeleton rowCount={4} />}>
      {(players) => (
        <>
          <View className="gap-3">
            {hasResult && <PeriodScores game={game} content={content} />}
            {game.status !== 'final' && <SheetWarnings game={game} content={content} />}
            {hasResult && <Timeline game={game} content={content} players={players} />}
          </View>
          <TeamLineup team={game.homeTeam} content={content} players={players} />
          <TeamLineup team={game.awayTeam} content={content} players={players} />
        </>
      )}
    </QueryView>
  );
}
