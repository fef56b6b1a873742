import type { SheetErrorReason } from '@domain/sheet/error-reasons';

export const sheetErrors: Record<SheetErrorReason, string> = {
  game_not_editable: '기록지를 제출할 수 없는 경기예요.',
};
