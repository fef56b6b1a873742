import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, CardRow, Text, Touchable } from '@/components/ui';
import type { RankedPlayer, Ranking } from '@domain/leaders/rank-players';

import { useLeaderText } from '../use-leader-text';

type Props = { player: RankedPlayer; ranking: Ranking; isOwn: boolean; isFirst: boolean; isLast: boolean };

export const LeaderRow = memo(function LeaderRow({
  player,
  ranking,
  isOwn,
  isFirst,
  isLast,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { name, jersey, value, details, accessibilityLabel } = useLeaderText(player, ranking);
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        label={accessibilityLabel}
        onPress={() => navigation.navigate('Player', { userId: player.playerId })}
        className={`min-h-16 flex-row items-center py-2 pl-1 pr-4 ${isOwn ? 'bg-accentTint' : ''}`}
      >
        <Text variant="numeral" color="secondary" className="min-w-[34px] text-center">
          {player.rank}
        </Text>
        <Avatar user={player} colorId={player.team?.id ?? player.playerId} />
        <View className="flex-1 px-2.5">
          <View className="flex-row items-center gap-1.5">
            <Text variant="bodyStrong" numberOfLines={1} className="shrink">
              {name}
            </Text>
            <Text variant="caption" color="tertiary">
              {jersey}
            </Text>
          </View>
          <Text variant="caption" color="tertiary" numberOfLines={2}>
            {details}
          </Text>
        </View>
        <Text variant="numeralLarge">{value}</Text>
      </Touchable>
    </CardRow>
  );
});
