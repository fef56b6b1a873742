import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { buildTimeline, type TimelineContent } from '@domain/game/timeline';
import type { Game } from '@domain/game/types';

import { TimelineRow } from './timeline-row';
import { formatPeriod } from '../format-period';
import type { GamePlayers } from '../game-players';

type Props = { game: Game; content: TimelineContent; players: GamePlayers };

/** Goals and penalties by period: the home team's at the left and the away team's at the right. */
export function Timeline({ game, content, players }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {buildTimeline(content, game.homeTeamId).map(({ period, homeGoalCount, awayGoalCount, entries }) => (
        <View key={period}>
          <View className="flex-row items-center justify-between bg-fillSubtle px-4 py-1.5">
            <Text role="heading" variant="captionStrong" color="secondary">
              {formatPeriod(period, 'long')}
            </Text>
            <Text variant="numeral" color="tertiary">{`${homeGoalCount} : ${awayGoalCount}`}</Text>
          </View>
          {entries.map((entry, index) => {
            const isHome = entry.teamId === game.homeTeamId;
            return (
              <TimelineRow
                key={index}
                entry={entry}
                isHome={isHome}
                teamName={(isHome ? game.homeTeam : game.awayTeam).name}
                players={players}
              />
            );
          })}
          {entries.length === 0 && (
            <Text variant="caption" color="tertiary" className="px-4 py-3.5 text-center">
              {t('game.emptyPeriod')}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}
