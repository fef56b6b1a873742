import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import { useDisclosure } from '@/lib/use-disclosure';
import { isStaffMembership } from '@domain/team/membership';
import type { Membership } from '@domain/team/types';

import { InvitationSheet } from './invitation-sheet';
import { LeaveTeamSheet } from './leave-team-sheet';

/** The header menu of the user's own team. */
export function TeamMenu({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const invitationSheet = useDisclosure();
  const leaveSheet = useDisclosure();

  const adminAction: SheetAction = {
    label: t('team.admin.title'),
    icon: 'settings-outline',
    onPress: () => navigation.navigate('TeamAdmin', { teamId: membership.teamId }),
  };
  const actions: SheetAction[] = [
    ...(isStaffMembership(membership) ? [adminAction] : []),
    { label: t('team.invitation.title'), icon: 'qr-code-outline', onPress: invitationSheet.open },
    { label: t('team.leave.action'), icon: 'exit-outline', isDestructive: true, onPress: leaveSheet.open },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={menu.open} />
      {menu.isOpen && <ActionSheet title={membership.team.name} actions={actions} onClose={menu.close} />}
      {invitationSheet.isOpen && <InvitationSheet team={membership.team} onClose={invitationSheet.close} />}
      {leaveSheet.isOpen && <LeaveTeamSheet membership={membership} onClose={leaveSheet.close} />}
    </>
  );
}
