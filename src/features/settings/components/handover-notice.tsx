import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ListRow, RowGroup, ScrollContent, TeamLogo } from '@/components/ui';
import type { Team } from '@domain/team/types';

export function HandoverNotice({ teams }: { teams: Team[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <View>
        <EmptyState
          icon="swap-horizontal"
          title={t('settings.deletion.handover.title')}
          message={t('settings.deletion.handover.message')}
        />
        <RowGroup>
          {teams.map((team) => (
            <ListRow
              key={team.id}
              leading={<TeamLogo team={team} size={40} />}
              title={team.name}
              subtitle={t('settings.deletion.handover.action')}
              onPress={() => navigation.navigate('TeamAdmin', { teamId: team.id })}
            />
          ))}
        </RowGroup>
      </View>
    </ScrollContent>
  );
}
