import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section, TeamLogo } from '@/components/ui';
import { GameRow, RecentForm } from '@/features/game';
import { useStandings } from '@/features/season';
import { useFormatters } from '@/i18n/use-formatters';
import { getOutcome, getRecentForm, isTeamResult, type Outcome } from '@domain/game/outcome';
import type { Game } from '@domain/game/types';
import { listFinalGames } from '@domain/standings/final-games';

const MAX_MEETING_COUNT = 5;

type Props = {
  game: Game;
  /** The game's season or, for a playoff game, the season that seeded it. */
  seasonId: string;
};

/** Both teams' recent form and their meetings this season. */
export function MatchupHistory({ game, seasonId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { data: standings } = useStandings(seasonId);
  const finalGames = standings ? listFinalGames(standings) : [];
  if (finalGames.length === 0) return null;

  const meetings = finalGames.filter((result) =>
    game.teamIds.every((teamId) => isTeamResult(result, teamId)),
  );

  function countHomeOutcomes(outcome: Outcome): number {
    return meetings.filter((meeting) => getOutcome(meeting, game.homeTeamId) === outcome).length;
  }

  const record = t('gameDetail.headToHeadRecord', {
    teamName: game.homeTeam.shortName,
    wins: countHomeOutcomes('win'),
    losses: countHomeOutcomes('loss'),
    ties: countHomeOutcomes('tie'),
  });
  return (
    <>
      <Section title={t('game.recentForm')}>
        <RowGroup>
          {[game.homeTeam, game.awayTeam].map((team) => (
            <ListRow
              key={team.id}
              leading={<TeamLogo team={team} size={28} />}
              title={team.name}
              trailing={<RecentForm outcomes={getRecentForm(finalGames, team.id)} />}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('gameDetail.headToHead')} caption={meetings.length > 0 ? record : undefined}>
        <RowGroup>
          {meetings.slice(0, MAX_MEETING_COUNT).map((meeting) => (
            <GameRow key={meeting.id} game={meeting} caption={formatTime(meeting.startsAt, 'day')} />
          ))}
          {meetings.length === 0 && <ListRow icon="sparkles-outline" title={t('gameDetail.firstMeeting')} />}
        </RowGroup>
      </Section>
    </>
  );
}
