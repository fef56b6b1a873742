import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Skeleton, SkeletonBlock, TeamLogo, Text, Touchable } from '@/components/ui';
import type { Profile } from '@domain/account/types';
import { isStaffMembership } from '@domain/team/membership';
import type { TeamSummary } from '@domain/team/types';

import type { Career } from '../use-career';

const JERSEY_STYLE = { fontSize: 150, lineHeight: 180, opacity: 0.11 };
const MAX_LARGE_NAME_LENGTH = 14;

function JerseyNumber({ jersey }: { jersey: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pointer-events-none absolute -bottom-8 right-gutter h-[180px]">
      <Text aria-label={t('player.jersey', { jersey })} variant="numeralHero" style={JERSEY_STYLE}>
        {jersey}
      </Text>
    </View>
  );
}

function TeamLink({ team }: { team: TeamSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      label={team.name}
      onPress={() => navigation.navigate('Team', { teamId: team.id })}
      className="z-10 -my-3 min-h-touch max-w-full flex-row items-center gap-1.5 self-start"
    >
      <TeamLogo team={team} size={20} />
      <Text variant="label" numberOfLines={1} className="shrink">
        {team.name}
      </Text>
    </Touchable>
  );
}

type Props = { profile: Profile; career: Career };

export function PlayerHero({
  profile,
  career: { mainMembership: membership, colorId },
}: Props): ReactElement {
  const { t } = useTranslation();
  const jersey = profile.jersey ?? membership?.jersey ?? null;
  const position = profile.position ?? membership?.position;

  return (
    <View className="flex-row items-center gap-4 px-gutter pb-5 pt-1">
      {jersey !== null && <JerseyNumber jersey={jersey} />}
      <Avatar user={profile} colorId={colorId} size={84} />
      <View className="flex-1 gap-1">
        <Text
          role="heading"
          variant={profile.displayName.length > MAX_LARGE_NAME_LENGTH ? 'header' : 'pageTitle'}
          numberOfLines={2}
        >
          {profile.displayName}
        </Text>
        {membership && <TeamLink team={membership.team} />}
        <View className="flex-row flex-wrap gap-1 pt-1">
          {membership && isStaffMembership(membership) && (
            <Badge tone="accent" label={t(`common.roles.${membership.role}`)} />
          )}
          {position && <Badge label={t(`common.positions.${position}`)} />}
          {profile.hand && <Badge label={t(`player.hands.${profile.hand}`)} />}
        </View>
      </View>
    </View>
  );
}

export function PlayerHeroSkeleton(): ReactElement {
  return (
    <Skeleton className="flex-row items-center gap-4 px-gutter pb-5 pt-1">
      <SkeletonBlock className="h-[84px] w-[84px] rounded-full" />
      <View className="flex-1 gap-3">
        <SkeletonBlock className="h-6 w-2/5 rounded-full" />
        <SkeletonBlock className="h-4 w-3/5 rounded-full" />
      </View>
    </Skeleton>
  );
}
