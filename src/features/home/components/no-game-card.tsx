import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, RinkDrawing, RowGroup, TeamLogo, Text } from '@/components/ui';
import type { Membership } from '@domain/team/types';

/** Home's hero while none of the user's teams has an upcoming game. */
export function NoGameCard({ memberships }: { memberships: Membership[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <View className="items-center gap-1 p-5">
        <RinkDrawing width={180} icon="calendar" />
        <Text role="heading" variant="header" className="pt-2 text-center">
          {t('home.noGame.title')}
        </Text>
        <Text variant="detail" color="secondary" className="text-center">
          {t('home.noGame.message')}
        </Text>
      </View>
      {memberships.map(({ team }) => (
        <ListRow
          key={team.id}
          leading={<TeamLogo team={team} />}
          title={team.name}
          subtitle={t('home.noGame.teamPage')}
          onPress={() => navigation.navigate('Team', { teamId: team.id })}
        />
      ))}
    </RowGroup>
  );
}
