import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Card, IdentityGradient, Text, Touchable } from '@/components/ui';
import type { RankedPlayer, Ranking } from '@domain/leaders/rank-players';

import { useLeaderText } from '../use-leader-text';

const MAX_HERO_VALUE_LENGTH = 2;

type Props = { player: RankedPlayer; ranking: Ranking; isRankShared: boolean };

export function LeaderHero({ player, ranking, isRankShared }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, jersey, value, details, accessibilityLabel } = useLeaderText(player, ranking);
  const colorId = player.team?.id ?? player.playerId;
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => navigation.navigate('Player', { userId: player.playerId })}
      className="mb-3"
    >
      <Card className="flex-row items-center gap-2.5 p-4">
        <IdentityGradient leftId={colorId} />
        <Avatar user={player} colorId={colorId} size={64} />
        <View className="flex-1 gap-0.5">
          <Badge
            tone="accent"
            label={t(isRankShared ? 'league.leaders.sharedTopPlayer' : 'league.leaders.topPlayer', {
              ranking: t(`league.leaders.rankings.${ranking}`),
            })}
            className="max-w-full self-start"
          />
          <View className="flex-row items-center gap-1.5">
            <Text variant="title" numberOfLines={2} className="shrink">
              {name}
            </Text>
            <Text variant="caption" color="secondary">
              {jersey}
            </Text>
          </View>
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {details}
          </Text>
        </View>
        <Text
          variant={value.length > MAX_HERO_VALUE_LENGTH ? 'numeralDisplay' : 'numeralHero'}
          color="accent"
        >
          {value}
        </Text>
      </Card>
    </Touchable>
  );
}
