export type SheetErrorReason = 'game_not_editable';
