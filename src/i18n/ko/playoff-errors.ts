import type { PlayoffErrorReason } from '@domain/playoff/error-reasons';

export const playoffErrors: Record<PlayoffErrorReason, string> = {
  next_playoff_game_final: '다음 플레이오프 경기가 이미 끝나서 승자를 바꿀 수 없어요.',
};
