import { type NavigationAction, useNavigation } from '@react-navigation/native';

import type { AlertTarget, AlertTargetKind } from '@domain/alert/alert-target';

import { useMarkAlertRead } from './hooks';

type RouteParams = ReactNavigation.RootParamList;

/** CommonActions.navigate or StackActions.push. */
type ActionBuilder = <Name extends keyof RouteParams>(
  name: Name,
  params: RouteParams[Name],
) => NavigationAction;

/** Returns the function that opens an alert's target and, given `unreadAlertId`, marks that alert as read. */
export function useOpenAlert(
  buildAction: ActionBuilder,
): (target: AlertTarget, unreadAlertId: string | null) => void {
  const navigation = useNavigation();
  const markRead = useMarkAlertRead();

  const actionBuildersByKind: Record<AlertTargetKind, (targetId: string) => NavigationAction> = {
    game: (gameId) => buildAction('Game', { gameId }),
    schedule: (seasonId) => buildAction('Season', { seasonId, tab: 'schedule' }),
    review: (gameId) => buildAction('Review', { gameId }),
    team: (teamId) => buildAction('Team', { teamId }),
    teamAdmin: (teamId) => buildAction('TeamAdmin', { teamId }),
    post: (postId) => buildAction('Post', { postId }),
    inquiry: (inquiryId) => buildAction('Inquiry', { inquiryId }),
  };

  return ({ targetKind, targetId }, unreadAlertId) => {
    if (unreadAlertId !== null) markRead.mutate(unreadAlertId);
    navigation.dispatch(actionBuildersByKind[targetKind](targetId));
  };
}
