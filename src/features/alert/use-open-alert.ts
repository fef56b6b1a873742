import { useNavigation } from '@react-navigation/native';

import type { AlertTarget, AlertTargetKind } from '@domain/alert/alert-target';

import { useMarkAlertRead } from './hooks';

/** Returns the function that opens an alert's target and, given `unreadAlertId`, marks that alert as read. */
export function useOpenAlert(): (target: AlertTarget, unreadAlertId: string | null) => void {
  const navigation = useNavigation();
  const markRead = useMarkAlertRead();

  const openersByKind: Record<AlertTargetKind, (targetId: string) => void> = {
    game: (gameId) => navigation.navigate('Game', { gameId }),
    schedule: (seasonId) => navigation.navigate('Season', { seasonId, tab: 'schedule' }),
    review: (gameId) => navigation.navigate('Review', { gameId }),
    team: (teamId) => navigation.navigate('Team', { teamId }),
    teamAdmin: (teamId) => navigation.navigate('TeamAdmin', { teamId }),
    post: (postId) => navigation.navigate('Post', { postId }),
    inquiry: (inquiryId) => navigation.navigate('Inquiry', { inquiryId }),
  };

  return ({ targetKind, targetId }, unreadAlertId) => {
    if (unreadAlertId !== null) markRead.mutate(unreadAlertId);
    openersByKind[targetKind](targetId);
  };
}
