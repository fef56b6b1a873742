import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import { isStaffMembership } from '@domain/team/membership';
import type { Membership, Team } from '@domain/team/types';

import { InvitationSheet } from './invitation-sheet';
import { LeaveTeamSheet } from './leave-team-sheet';

type Props = { team: Team; membership: Membership };

/** The header menu of the user's own team. */
export function TeamMenu({ team, membership }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'invitation' | 'leave' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const adminAction: SheetAction = {
    label: t('team.admin.title'),
    icon: 'settings-outline',
    onPress: () => navigation.navigate('TeamAdmin', { teamId: team.id }),
  };
  const actions: SheetAction[] = [
    ...(isStaffMembership(membership) ? [adminAction] : []),
    { label: t('team.invitation.title'), icon: 'qr-code-outline', onPress: () => setOpenSheet('invitation') },
    {
      label: t('team.leave.action'),
      icon: 'exit-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('leave'),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <ActionSheet title={team.name} actions={actions} onClose={closeSheet} />}
      {openSheet === 'invitation' && <InvitationSheet team={team} onClose={closeSheet} />}
      {openSheet === 'leave' && (
        <LeaveTeamSheet
          membership={membership}
          hasTeammates={team.memberCount > 1}
          onInvite={() => setOpenSheet('invitation')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
