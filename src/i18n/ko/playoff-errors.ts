import type * as en from '../en/playoff-errors';

export const playoffErrors: typeof en.playoffErrors = {
  next_playoff_game_final:
    '다음 플레이오프 경기가 이미 끝나서 승자를 바꿀 수 없어요. 승자가 같으면 기록은 정정할 수 있어요.',
  next_playoff_game_has_sheet:
    '다음 플레이오프 경기의 기록지가 검토 중이에요. 그 기록지를 먼저 반려한 뒤 승자를 바꿔 주세요.',
  playoff_game_order_invalid: '앞 라운드 경기보다 늦은 시간으로 정해 주세요.',
  playoff_seeds_outdated: '시드가 현재 순위와 맞지 않아요. 확인하고 다시 시도해 주세요.',
  playoff_winner_required: '플레이오프 경기는 승자가 있어야 해요. 무승부나 양 팀 몰수패로 끝낼 수 없어요.',
  playoffs_already_started: '이 시즌의 플레이오프는 이미 시작됐어요.',
};
