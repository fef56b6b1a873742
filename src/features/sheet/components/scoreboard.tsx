import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TeamLogo, Text } from '@/components/ui';
import { formatGameScore } from '@/features/game';
import type { Game } from '@domain/game/types';
import { calculateScore } from '@domain/sheet/score';
import type { SheetContent } from '@domain/sheet/types';
import type { TeamSummary } from '@domain/team/types';

type Props = { game: Game; content: SheetContent };

function formatScore({ game, content }: Props): string {
  const { homeScore, awayScore } = calculateScore(content, game);
  return `${homeScore} : ${awayScore}`;
}

function formatScoreLabel({ game, content }: Props): string {
  return formatGameScore({ ...game, ...calculateScore(content, game) });
}

function ScoreboardTeam({ team, isHome }: { team: TeamSummary; isHome: boolean }): ReactElement {
  return (
    <View className={`flex-1 items-center gap-1.5 ${isHome ? 'flex-row-reverse' : 'flex-row'}`}>
      <TeamLogo team={team} size={36} />
      <Text variant="label" numberOfLines={2} className={`flex-1 ${isHome ? 'text-right' : ''}`}>
        {team.name}
      </Text>
    </View>
  );
}

/** The score that the sheet's rows add up to. */
export function Scoreboard(props: Props): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={formatScoreLabel(props)}
      className="flex-row items-center gap-2.5"
    >
      <ScoreboardTeam team={props.game.homeTeam} isHome />
      <Text variant="numeralDisplay" color="accent">
        {formatScore(props)}
      </Text>
      <ScoreboardTeam team={props.game.awayTeam} isHome={false} />
    </View>
  );
}

/** The same score on one line, with the teams' short names. */
export function InlineScore(props: Props): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={formatScoreLabel(props)}
      className="shrink flex-row items-baseline gap-1.5"
    >
      <Text variant="bodyStrong" numberOfLines={1} className="shrink">
        {props.game.homeTeam.shortName}
      </Text>
      <Text variant="numeralMedium" color="accent" className="shrink-0">
        {formatScore(props)}
      </Text>
      <Text variant="bodyStrong" numberOfLines={1} className="shrink">
        {props.game.awayTeam.shortName}
      </Text>
    </View>
  );
}
