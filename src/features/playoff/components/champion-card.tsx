import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, IdentityGradient, Stripes, TeamLogo, Text, Touchable } from '@/components/ui';
import { findChampion } from '@domain/playoff/champion';
import type { Season } from '@domain/season/types';
import type { Standings } from '@domain/standings/types';

type Props = { season: Season; standings: Standings };

export function ChampionCard({ season, standings }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = findChampion(season, standings);
  if (!team) return null;

  return (
    <Touchable
      label={`${t('playoff.champion')}, ${team.name}`}
      onPress={() => navigation.navigate('Team', { teamId: team.id })}
    >
      <Card className="flex-row items-center gap-3 p-4">
        <IdentityGradient leftId={team.id} />
        <Stripes />
        <TeamLogo team={team} size={60} />
        <View className="flex-1 gap-1">
          <Badge tone="accent" label={t('playoff.champion')} className="self-start" />
          <Text variant="title" numberOfLines={2}>
            {team.name}
          </Text>
        </View>
        <Icon name="trophy" size={40} color="accent" />
      </Card>
    </Touchable>
  );
}
