import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, IconButton, IdentityGradient, TabScreen } from '@/components/ui';
import { useSession } from '@/features/auth';
import { OperatorConsoleCard } from '@/features/operator';

import { CareerContent } from '../components/career-content';
import { MeasurementsCard } from '../components/measurements-card';
import { PlayerHero } from '../components/player-hero';
import { ShareProfileButton } from '../components/share-profile-button';
import { useCareer } from '../use-career';

function OwnEmptyState({ teamId }: { teamId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextStep = teamId
    ? {
        message: t('player.empty.memberMessage'),
        action: {
          label: t('player.empty.seeGames'),
          onPress: () => navigation.navigate('Team', { teamId, tab: 'games' }),
        },
      }
    : {
        message: t('player.empty.noTeamMessage'),
        action: {
          label: t('player.empty.findTeam'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Teams' }),
        },
      };
  return <EmptyState icon="stats-chart" title={t('player.empty.title')} {...nextStep} />;
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, profile } = useSession();
  const career = useCareer(userId);

  return (
    <TabScreen
      title={t('common.tabs.profile')}
      actions={
        <>
          <ShareProfileButton profile={profile} career={career} />
          <IconButton
            icon="settings-outline"
            label={t('player.own.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      headerBackground={<IdentityGradient leftId={career.colorId} />}
      headerContent={<PlayerHero profile={profile} career={career} />}
    >
      <CareerContent
        career={career}
        header={
          <View className="gap-3">
            <MeasurementsCard />
            <OperatorConsoleCard />
          </View>
        }
        emptyState={<OwnEmptyState teamId={career.mainMembership?.teamId} />}
      />
    </TabScreen>
  );
}
