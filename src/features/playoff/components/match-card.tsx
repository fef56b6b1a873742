import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { formatGameStatus } from '@/features/game';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import { useNow } from '@/lib/use-now';
import { SPACING } from '@/theme/tokens';
import { getGamePhase } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';
import type { BracketMatch, SeededTeam } from '@domain/playoff/types';

import { MatchTeamRow } from './match-team-row';

export const MATCH_CARD_HEIGHT = 3 * SPACING.touch;

type HeaderProps = {
  match: BracketMatch;
  /** Undefined until both teams are known. */
  game: Game | undefined;
};

function MatchHeader({ match, game }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const now = useNow();
  const timeText = formatTime(match.startsAtMs, 'dayAndTime');

  function getCaption(): string {
    if (!game) return match.rink;
    const phase = getGamePhase(game, now);
    return phase === 'upcoming' ? match.rink : formatGameStatus(game, phase);
  }

  return (
    <Touchable
      label={joinDetails(t(`playoff.rounds.${match.round}`), timeText, getCaption())}
      disabled={!game}
      onPress={() => navigation.navigate('Game', { gameId: match.gameId })}
      className="h-touch flex-row items-center bg-fillSubtle pl-3 pr-2"
    >
      <View className="flex-1 gap-px">
        <Text variant="microStrong" color="secondary" numberOfLines={1} adjustsFontSizeToFit>
          {timeText}
        </Text>
        <Text variant="micro" color="tertiary" numberOfLines={1}>
          {getCaption()}
        </Text>
      </View>
      {game && <Icon name="chevron-forward" size={14} color="tertiary" />}
    </Touchable>
  );
}

export function MatchCard({
  match,
  game,
  seededTeams,
}: HeaderProps & { seededTeams: SeededTeam[] }): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-control border bg-surfaceCard ${match.round === 'final' ? 'border-accent' : 'border-border'}`}
    >
      <MatchHeader match={match} game={game} />
      {match.teamIds.map((teamId, index) => (
        <MatchTeamRow
          key={index}
          team={seededTeams.find(({ id }) => id === teamId)}
          score={teamId === game?.homeTeamId ? game.homeScore : game?.awayScore}
          winnerTeamId={match.winnerTeamId}
        />
      ))}
    </View>
  );
}

export function ByeCard({ team }: { team: SeededTeam | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="rounded-control border border-dashed border-border pt-2.5">
      <Text variant="microStrong" color="info" className="px-3">
        {t('playoff.bye')}
      </Text>
      <MatchTeamRow team={team} />
    </View>
  );
}
