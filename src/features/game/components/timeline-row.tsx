import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/lib/join-details';
import { formatClockTime } from '@domain/game/clock-time';
import type { GoalEntry, TimelineEntry } from '@domain/game/timeline';

import { formatInfraction } from '../format-infraction';
import { formatAssists, formatPlayerLabel, formatPlayerName, type GamePlayers } from '../game-players';

type Props = { entry: TimelineEntry; isHome: boolean; teamName: string; players: GamePlayers };

/** A goal or penalty on its team's side. It opens the player's page. */
export function TimelineRow({ entry, isHome, teamName, players }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function describeGoal({ assist1Id, assist2Id, isGameWinner }: GoalEntry): string {
    const names = [assist1Id, assist2Id]
      .filter((id) => id !== null)
      .map((id) => formatPlayerName(players[id]));
    return joinDetails(isGameWinner && t('game.gameWinner'), formatAssists(names));
  }

  const isGoal = entry.type === 'goal';
  const playerId = isGoal ? entry.scorerId : entry.playerId;
  const unnamedTitle = t(isGoal ? 'game.guestScorer' : 'game.benchPenalty');
  const title = playerId === null ? unnamedTitle : formatPlayerLabel(players[playerId]);
  const detail = isGoal ? describeGoal(entry) : formatInfraction(entry.infraction);
  const marker = isGoal
    ? `${entry.homeScore}:${entry.awayScore}`
    : t('game.penaltyMinutes', { minutes: entry.minutes });
  const clockTime = formatClockTime(entry.timeSec);
  const alignment = isHome ? '' : 'text-right';

  return (
    <Touchable
      label={[clockTime, teamName, marker, title, detail].join(', ')}
      disabled={playerId === null}
      onPress={() => playerId && navigation.navigate('Player', { userId: playerId })}
      className={`items-center gap-2.5 px-4 py-2 ${isHome ? 'flex-row' : 'flex-row-reverse'}`}
    >
      <Text variant="numeral" color="secondary">
        {clockTime}
      </Text>
      <View
        className={`min-h-[26px] min-w-touch items-center justify-center rounded-full px-1.5 ${isGoal ? 'bg-accent' : 'bg-dangerTint'}`}
      >
        <Text variant={isGoal ? 'numeral' : 'captionStrong'} color={isGoal ? 'inverse' : 'danger'}>
          {marker}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1} className={alignment}>
          {title}
        </Text>
        <Text variant="caption" color="tertiary" className={alignment}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}
