import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IdentityGradient, QueryView, Screen } from '@/components/ui';
import { useProfile } from '@/features/auth';
import { useIsLoading } from '@/lib/query-state';
import type { Profile } from '@domain/account/types';

import { CareerContent } from '../components/career-content';
import { CareerSkeleton } from '../components/career-skeleton';
import { PlayerHero, PlayerHeroSkeleton } from '../components/player-hero';
import { ShareProfileButton } from '../components/share-profile-button';
import { useCareer } from '../use-career';

function PublicProfile({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const career = useCareer(profile.id);
  return (
    <Screen
      title=""
      action={<ShareProfileButton profile={profile} career={career} />}
      headerBackground={<IdentityGradient leftId={career.colorId} />}
      headerContent={<PlayerHero profile={profile} career={career} />}
    >
      <CareerContent
        career={career}
        emptyState={
          <EmptyState
            icon="stats-chart"
            title={t('player.empty.title')}
            message={t('player.empty.publicMessage')}
          />
        }
      />
    </Screen>
  );
}

type Props = StaticScreenProps<{ userId: string }>;

export function PlayerScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProfile(route.params.userId);
  const isLoading = useIsLoading(query);
  if (query.data) return <PublicProfile key={query.data.id} profile={query.data} />;

  return (
    <Screen
      title={isLoading ? '' : t('common.roles.player')}
      headerContent={isLoading && <PlayerHeroSkeleton />}
    >
      {query.data === null ? (
        <EmptyState
          icon="person"
          title={t('common.deletedUser')}
          message={t('player.deletedMessage')}
          action={{ label: t('common.goBack'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryView query={query} skeleton={<CareerSkeleton className="px-gutter pt-2" />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
