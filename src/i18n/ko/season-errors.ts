import type { SeasonErrorReason } from '@domain/season/error-reasons';

export const seasonErrors: Record<SeasonErrorReason, string> = {
  team_not_in_season: '이 시즌에 참가하지 않는 팀이에요.',
  season_dates_reversed: '종료일은 시작일보다 빠를 수 없어요.',
  season_team_archived: '{{name}} 팀은 활동을 마쳐서 시즌에 참가할 수 없어요.',
  season_team_has_games: '{{name}} 팀은 이 시즌에 경기가 있어서 뺄 수 없어요.',
  season_teams_locked: '플레이오프가 시작된 뒤에는 참가 팀을 바꿀 수 없어요.',
  season_game_limit_exceeded:
    '한 시즌에는 {{limit, number}}경기까지 등록할 수 있어요. {{remainingCount, number}}경기 더 등록할 수 있어요.',
  league_season_required: '플레이오프가 아닌 정규 시즌에서만 할 수 있어요.',
  adjustment_limit_exceeded: '승점 조정은 한 시즌에 {{limit, number}}건까지 할 수 있어요.',
  game_teams_identical: '홈 팀과 원정 팀은 서로 달라야 해요.',
  game_already_saved: '이미 다른 내용으로 저장된 경기예요. 시즌의 경기 목록에서 수정해 주세요.',
  game_not_movable: '취소된 경기는 옮길 수 없어요. 새 경기를 등록해 주세요.',
  game_not_cancellable: '기록지나 결과가 있는 경기는 취소할 수 없어요.',
  playoff_game_not_cancellable: '플레이오프 경기는 취소할 수 없어요. 일정을 옮겨 주세요.',
  ice_time_required: '대관 시간을 하나 이상 추가해 주세요.',
  clipboard_empty: '클립보드가 비어 있어요. 먼저 시트에서 일정을 복사해 주세요.',
  paste_without_games:
    '경기를 찾지 못했어요. 한 행에 날짜, 시간, 홈, 원정, 링크장을 탭이나 쉼표, 세미콜론으로 나눠 적어 주세요.',
  paste_limit_exceeded: '내용이 너무 많아요. 한 번에 {{limit, number}}행까지 붙여넣을 수 있어요.',
  paste_column_missing: '{{rowNumber}}행의 머리글에 ‘$t(schedule.columns.{{column}})’ 열이 없어요.',
  paste_quote_unclosed: '{{rowNumber}}행에 짝이 맞지 않는 따옴표(")가 있어요.',
};
