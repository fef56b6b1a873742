import { josa } from 'es-hangul';

import { formatMatchup, formatMatchupScore } from './matchup-text';
import type { AlertText, AlertTextSource, ScheduledMatchup } from './types';
import type { Role } from '../team/types';
import { formatSeoulTime } from '../time/seoul-time';

const ROLE_NAMES: Record<Role, string> = {
  head_coach: '감독',
  coach: '코치',
  manager: '매니저',
  captain: '주장',
  player: '선수',
};

function formatGame(game: ScheduledMatchup): string {
  return `${formatMatchup(game)}\n${formatSeoulTime(game.startsAtMs, 'dayAndTime', 'ko')}`;
}

// A name can end in a Latin letter or a digit, so it takes 님 or a particle that has only one form.
export function buildKoreanAlertText({ type, details, actorName }: AlertTextSource): AlertText {
  const actor = josa(actorName === null ? '탈퇴한 사용자' : `${actorName}님`, '이/가');
  switch (type) {
    case 'new_game':
      return details.gameCount > 1
        ? { title: `새 경기 ${details.gameCount}개가 잡혔어요`, body: `첫 경기: ${formatGame(details)}` }
        : { title: '새 경기가 잡혔어요', body: formatGame(details) };
    case 'game_changed':
      return details.isCancelled
        ? { title: '경기가 취소됐어요', body: formatGame(details) }
        : { title: '경기 일정이 바뀌었어요', body: `${formatGame(details)} · ${details.rink}` };
    case 'game_result':
      return {
        title: details.isCorrection ? '경기 기록이 정정됐어요' : '경기 결과가 나왔어요',
        body: formatMatchupScore(details),
      };
    case 'sheet_returned':
      return { title: '기록지가 반려됐어요', body: `${formatMatchup(details)} · ${details.note}` };
    case 'sheet_submitted':
      return { title: '검토할 기록지가 있어요', body: formatMatchup(details) };
    case 'join_request':
      return { title: '가입 신청이 왔어요', body: `${actor} ${details.teamName}에 가입을 신청했어요.` };
    case 'join_decision':
      return details.isApproved
        ? { title: '가입이 승인됐어요', body: `이제 ${details.teamName}의 팀원이에요.` }
        : { title: '가입이 거절됐어요', body: `${details.teamName}에서 가입 신청을 받지 않았어요.` };
    case 'role_change':
      return {
        title: '역할이 바뀌었어요',
        body: `이제 ${details.teamName}에서 ${josa(ROLE_NAMES[details.role], '으로/로')} 활동해요.`,
      };
    case 'new_comment':
      return { title: '새 댓글이 달렸어요', body: `${actor} ‘${details.postTitle}’에 댓글을 남겼어요.` };
    case 'inquiry_reply':
      return { title: '문의에 답변이 왔어요', body: '리그 운영자가 보낸 답변을 확인해 보세요.' };
  }
}
