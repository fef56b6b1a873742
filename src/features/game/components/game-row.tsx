import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TeamLogo, Text, TONES, Touchable } from '@/components/ui';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import { useNow } from '@/lib/use-now';
import { getGamePhase } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';
import type { TeamSummary } from '@domain/team/types';

import { TONE_BY_PHASE } from './game-status-badge';
import { formatGameStatus } from '../format-game';

type SideProps = { team: TeamSummary; isHome: boolean; hasLost: boolean };

function TeamSide({ team, isHome, hasLost }: SideProps): ReactElement {
  return (
    <View className={`flex-1 items-center gap-1.5 ${isHome ? 'flex-row-reverse' : 'flex-row'}`}>
      <TeamLogo team={team} size={28} />
      <Text
        variant={hasLost ? 'detail' : 'label'}
        color={hasLost ? 'secondary' : 'primary'}
        numberOfLines={2}
        className={`flex-1 ${isHome ? 'text-right' : ''}`}
      >
        {team.name}
      </Text>
    </View>
  );
}

type GameRowData = Pick<
  Game,
  | 'id'
  | 'homeTeam'
  | 'awayTeam'
  | 'startsAt'
  | 'status'
  | 'homeScore'
  | 'awayScore'
  | 'decidedIn'
  | 'forfeitedTeamIds'
>;

type Props = {
  game: GameRowData;
  /** A line under the teams, such as the date or the rink. */
  caption?: string;
  /** Replaces opening the game. */
  onPress?(): void;
};

/** A game in a list: the score once it is final, otherwise its start time. Opens the game. */
export function GameRow({ game, caption, onPress }: Props): ReactElement {
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const phase = getGamePhase(game, useNow());
  const isFinal = phase === 'final';
  const headline = isFinal ? `${game.homeScore} : ${game.awayScore}` : formatTime(game.startsAt, 'time');
  const statusText = formatGameStatus(game, phase);
  const statusColor = isFinal || phase === 'upcoming' ? 'tertiary' : TONES[TONE_BY_PHASE[phase]].color;
  const homeLead = (game.homeScore ?? 0) - (game.awayScore ?? 0);

  return (
    <Touchable
      label={`${game.homeTeam.name} ${headline} ${game.awayTeam.name}, ${joinDetails(statusText, caption)}`}
      onPress={onPress ?? (() => navigation.dispatch(StackActions.push('Game', { gameId: game.id })))}
      className="gap-1 px-3 py-2.5"
    >
      <View className="flex-row items-center">
        <TeamSide team={game.homeTeam} isHome hasLost={homeLead < 0} />
        <View className="min-w-[76px] items-center">
          <Text
            variant="numeralMedium"
            color={phase === 'cancelled' ? 'tertiary' : 'primary'}
            className={`px-1.5 ${phase === 'cancelled' ? 'line-through' : ''}`}
          >
            {headline}
          </Text>
          <Text variant="micro" color={statusColor} className="px-1">
            {statusText}
          </Text>
        </View>
        <TeamSide team={game.awayTeam} isHome={false} hasLost={homeLead > 0} />
      </View>
      {caption !== undefined && (
        <Text variant="caption" color="tertiary" numberOfLines={1} className="text-center">
          {caption}
        </Text>
      )}
    </Touchable>
  );
}
