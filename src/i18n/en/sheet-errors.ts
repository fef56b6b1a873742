import type { SheetErrorReason } from '@domain/sheet/error-reasons';

export const sheetErrors: Record<SheetErrorReason, string> = {
  game_not_editable: 'This game no longer accepts a sheet.',
};
