import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';
import type { Team } from '@domain/team/types';

import { InvitationSheet } from './invitation-sheet';
import { useJoinRequests } from '../membership-hooks';

export function StaffActions({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitationSheet = useDisclosure();
  const requestCount = useJoinRequests(team.id).data?.length ?? 0;

  function openTeamAdmin(): void {
    navigation.navigate('TeamAdmin', { teamId: team.id });
  }

  return (
    <View className="gap-3">
      {requestCount > 0 && (
        <Banner
          icon="mail-unread"
          title={t('team.admin.requestCount', { count: requestCount })}
          onPress={openTeamAdmin}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="compact"
          icon="settings-outline"
          label={t('team.admin.title')}
          onPress={openTeamAdmin}
          className="flex-1"
        />
        <Button
          variant="secondary"
          size="compact"
          icon="qr-code-outline"
          label={t('team.invitation.title')}
          onPress={invitationSheet.open}
          className="flex-1"
        />
      </View>
      {invitationSheet.isOpen && <InvitationSheet team={team} onClose={invitationSheet.close} />}
    </View>
  );
}
