import type { EpochMs } from '../document';
import type { Role } from '../team/types';

export const ALERT_TYPES = [
  'new_game',
  'game_changed',
  'game_result',
  'join_request',
  'join_decision',
  'role_change',
  'sheet_returned',
  'sheet_submitted',
  'new_comment',
  'inquiry_reply',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export type Matchup = { homeTeamName: string; awayTeamName: string };
export type ScheduledMatchup = Matchup & { startsAtMs: EpochMs };

/** What an alert's text is built from. The comment on each type names its `targetId`. */
export type AlertContent =
  // The game, or the season when `gameCount` exceeds 1; the details describe the earliest game.
  | { type: 'new_game'; details: ScheduledMatchup & { gameCount: number } }
  // The game.
  | { type: 'game_changed'; details: ScheduledMatchup & { rink: string; isCancelled: boolean } }
  | {
      type: 'game_result';
      details: Matchup & { homeScore: number; awayScore: number; isCorrection: boolean };
    }
  | { type: 'sheet_returned'; details: Matchup & { note: string } }
  | { type: 'sheet_submitted'; details: Matchup }
  // The team.
  | { type: 'join_request'; details: { teamName: string } }
  | { type: 'join_decision'; details: { teamName: string; isApproved: boolean } }
  | { type: 'role_change'; details: { teamName: string; role: Role } }
  // The post.
  | { type: 'new_comment'; details: { postTitle: string } }
  // The inquiry.
  | { type: 'inquiry_reply'; details: null };

export type AlertAudience =
  | { kind: 'users'; userIds: string[] }
  | { kind: 'teamMembers' | 'teamStaff'; teamIds: string[] }
  | { kind: 'operators' };

export type AlertRequest = AlertContent & {
  targetId: string;
  audience: AlertAudience;
  /** The user whom the text names: the requester of `join_request` or the author of `new_comment`. */
  actorId?: string;
};

/** `alerts/{alertId}`. `actorName` is null without an actor and after the actor's account is deleted. */
export type Alert = AlertContent & {
  id: string;
  userId: string;
  targetId: string;
  actorId: string | null;
  actorName: string | null;
  read: boolean;
  createdAt: EpochMs;
};

export type AlertTextSource = AlertContent & Pick<Alert, 'actorName'>;
export type AlertText = { title: string; body: string };

/** `alertPrefs/{userId}`: whether each type is pushed. An absent type is enabled. */
export type AlertPrefs = { id: string } & Partial<Record<AlertType, boolean>>;

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushDevice = { token: string; platform: (typeof PUSH_PLATFORMS)[number] };

/** `deviceTokens/{hash of token}` */
export type DeviceToken = PushDevice & { id: string; userId: string; updatedAt: EpochMs };
