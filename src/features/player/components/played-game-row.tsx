import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, TeamLogo, Text } from '@/components/ui';
import { OutcomeBadge } from '@/features/game';
import { useFormatters } from '@/i18n/use-formatters';
import { joinDetails } from '@/lib/join-details';
import type { PlayedGame } from '@domain/career/played-games';

import { formatAppearance } from '../stat-text';

type Props = { game: PlayedGame };

export function PlayedGameRow({ game }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const details = joinDetails(formatTime(game.startsAt, 'monthDay'), formatAppearance(game.appearance));
  const score = `${game.teamScore} : ${game.opponentScore}`;

  return (
    <ListRow
      title={game.opponent.name}
      subtitle={details}
      accessibilityLabel={joinDetails(
        game.opponent.name,
        `${t(`game.outcomes.${game.outcome}`)} ${score}`,
        details,
      )}
      leading={<TeamLogo team={game.opponent} />}
      trailing={
        <View className="flex-row items-center gap-2">
          <OutcomeBadge outcome={game.outcome} />
          <Text variant="numeralMedium">{score}</Text>
        </View>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('Game', { gameId: game.gameId })}
    />
  );
}
