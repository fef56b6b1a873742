import type { Draft } from '@/features/draft';
import type { Game } from '@domain/game/types';

/** What sending the draft does: staff submit for review, and an operator publishes or corrects a result. */
type EditorMode = 'submit' | 'publish' | 'correct';

export function getEditorMode(draft: Draft, game: Game): EditorMode {
  if (!draft.isOperatorEdit) return 'submit';
  // A publish whose reply was lost has made the game final with this very draft, and is only repeated.
  return game.status === 'final' && game.sheetId !== draft.sheetId ? 'correct' : 'publish';
}

/** Whether the game has accepted someone else's revision since the draft was started. */
export function isDraftStale(draft: Draft, game: Game): boolean {
  return game.sheetId !== draft.baseSheetId && game.sheetId !== draft.sheetId;
}
