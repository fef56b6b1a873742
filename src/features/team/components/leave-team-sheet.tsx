import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { isHeadCoachMembership } from '@domain/team/membership';
import type { Membership } from '@domain/team/types';

import { useEndMembership } from '../membership-hooks';

type Props = { membership: Membership; hasTeammates: boolean; onInvite(): void; onClose(): void };

export function LeaveTeamSheet({ membership, hasTeammates, onInvite, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: teamId, name } = membership.team;
  const leaveTeam = useEndMembership(membership, t('team.leave.left', { name }));

  function openTeamAdmin(): void {
    onClose();
    navigation.navigate('TeamAdmin', { teamId });
  }

  if (isHeadCoachMembership(membership)) {
    return (
      <ConfirmSheet
        title={t('team.leave.handoverTitle')}
        message={t(hasTeammates ? 'errors.handover_required' : 'team.leave.noSuccessor')}
        confirmLabel={t(hasTeammates ? 'team.leave.chooseSuccessor' : 'team.invitation.title')}
        onConfirm={hasTeammates ? openTeamAdmin : onInvite}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      isDestructive
      title={t('team.leave.title', { name })}
      message={t('team.leave.message')}
      confirmLabel={t('team.leave.confirm')}
      isLoading={leaveTeam.isPending}
      onConfirm={leaveTeam.mutate}
      onClose={onClose}
    />
  );
}
