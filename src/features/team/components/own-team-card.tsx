import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, IdentityGradient, TeamLogo, Text, Touchable } from '@/components/ui';
import type { Membership } from '@domain/team/types';

import { JerseyLabel } from './jersey-label';

export function OwnTeamCard({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { team, role, jersey, position } = membership;
  const isPending = membership.status === 'pending';
  const statusLabel = isPending ? t('team.join.pending') : t(`common.roles.${role}`);

  return (
    <Touchable
      label={`${team.name}, ${statusLabel}`}
      onPress={() => navigation.navigate('Team', { teamId: team.id })}
    >
      <Card className="flex-row items-center gap-3 p-4">
        {!isPending && <IdentityGradient leftId={team.id} />}
        <TeamLogo team={team} size={56} />
        <View className="flex-1 gap-1.5">
          <Text variant="header" numberOfLines={2}>
            {team.name}
          </Text>
          <View className="flex-row flex-wrap gap-1">
            <Badge tone={isPending ? 'info' : 'accent'} label={statusLabel} />
            {!isPending && position && <Badge label={t(`common.positions.${position}`)} />}
          </View>
        </View>
        {isPending || jersey === null ? (
          <Icon name="chevron-forward" size={16} color="tertiary" />
        ) : (
          <JerseyLabel jersey={jersey} variant="prominent" />
        )}
      </Card>
    </Touchable>
  );
}
