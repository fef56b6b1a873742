import { formatMatchup, formatMatchupScore } from './matchup-text';
import type { AlertText, AlertTextSource, ScheduledMatchup } from './types';
import type { Role } from '../team/types';
import { formatSeoulTime } from '../time/seoul-time';

const ROLE_PHRASES: Record<Role, string> = {
  head_coach: 'the head coach of',
  coach: 'a coach of',
  manager: 'a manager of',
  captain: 'a captain of',
  player: 'a player on',
};

function formatGame(game: ScheduledMatchup): string {
  return `${formatMatchup(game)}\n${formatSeoulTime(game.startsAtMs, 'dayAndTime', 'en')}`;
}

export function buildEnglishAlertText({ type, details, actorName }: AlertTextSource): AlertText {
  const actor = actorName ?? 'A deleted user';
  switch (type) {
    case 'new_game':
      return details.gameCount > 1
        ? { title: `${details.gameCount} new games`, body: `First game: ${formatGame(details)}` }
        : { title: 'New game', body: formatGame(details) };
    case 'game_changed':
      return details.isCancelled
        ? { title: 'Game cancelled', body: formatGame(details) }
        : { title: 'Game changed', body: `${formatGame(details)} · ${details.rink}` };
    case 'game_result':
      return {
        title: details.isCorrection ? 'Result corrected' : 'Final score',
        body: formatMatchupScore(details),
      };
    case 'sheet_returned':
      return { title: 'Sheet returned', body: `${formatMatchup(details)} · ${details.note}` };
    case 'sheet_submitted':
      return { title: 'Sheet to review', body: formatMatchup(details) };
    case 'join_request':
      return { title: 'Join request', body: `${actor} asked to join ${details.teamName}.` };
    case 'join_decision':
      return details.isApproved
        ? { title: 'Join request approved', body: `You are now on the roster of ${details.teamName}.` }
        : { title: 'Join request rejected', body: `${details.teamName} did not accept your request.` };
    case 'role_change':
      return {
        title: 'Role changed',
        body: `You are now ${ROLE_PHRASES[details.role]} ${details.teamName}.`,
      };
    case 'new_comment':
      return { title: 'New comment', body: `${actor} commented on “${details.postTitle}”.` };
    case 'inquiry_reply':
      return { title: 'Inquiry answered', body: 'A league operator replied to your inquiry.' };
  }
}
