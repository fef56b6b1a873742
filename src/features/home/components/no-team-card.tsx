import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, RinkDrawing, Text } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useUserMemberships } from '@/features/membership';

/** Home for a user with no team, with any join requests that are still pending. */
export function NoTeamCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: requests = [] } = useUserMemberships(useSession().userId, 'pending');
  return (
    <View className="gap-3">
      {requests.map(({ id, team }) => (
        <Banner
          key={id}
          tone="info"
          icon="hourglass"
          title={t('home.pendingRequest')}
          message={team.name}
          onPress={() => navigation.navigate('Team', { teamId: team.id })}
        />
      ))}
      <Card className="gap-5 p-5 pt-6">
        <View className="items-center gap-1.5">
          <RinkDrawing />
          <Text role="heading" variant="title" className="pt-3 text-center">
            {t('home.noTeam.title')}
          </Text>
          <Text color="secondary" className="max-w-64 text-center">
            {t('home.noTeam.message')}
          </Text>
        </View>
        <View className="gap-2">
          <Button
            label={t('home.noTeam.find')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Teams' })}
          />
          <Button
            variant="secondary"
            label={t('home.noTeam.create')}
            onPress={() => navigation.navigate('CreateTeam')}
          />
        </View>
      </Card>
    </View>
  );
}
