import type { Alert, AlertContent, AlertType } from './types';

export const ALERT_TARGET_KINDS = [
  'game',
  'schedule',
  'review',
  'team',
  'teamAdmin',
  'post',
  'inquiry',
] as const;
export type AlertTargetKind = (typeof ALERT_TARGET_KINDS)[number];

export type AlertTarget = { targetKind: AlertTargetKind; targetId: string };

const TARGET_KIND_BY_TYPE: Record<AlertType, AlertTargetKind> = {
  new_game: 'game',
  game_changed: 'game',
  game_result: 'game',
  join_request: 'teamAdmin',
  join_decision: 'team',
  role_change: 'team',
  sheet_returned: 'game',
  sheet_submitted: 'review',
  new_comment: 'post',
  inquiry_reply: 'inquiry',
};

/** What a tap on the alert or on its push opens. */
export function getAlertTarget(alert: AlertContent & Pick<Alert, 'targetId'>): AlertTarget {
  const hasSeveralGames = alert.type === 'new_game' && alert.details.gameCount > 1;
  return {
    targetKind: hasSeveralGames ? 'schedule' : TARGET_KIND_BY_TYPE[alert.type],
    targetId: alert.targetId,
  };
}
