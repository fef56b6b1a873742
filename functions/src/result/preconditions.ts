import type { Game } from '@domain/game/types';
import { isPhotosOnly } from '@domain/sheet/score';
import type { SheetContext } from '@domain/sheet/sheet-issue';
import type { SheetContent } from '@domain/sheet/types';
import { validateSheet } from '@domain/sheet/validate-sheet';

import { RequestError } from '../lib/request-error';

export function requireUncancelledGame(game: Game): void {
  if (game.status === 'cancelled') {
    throw new RequestError('failed-precondition', `Game ${game.id} has status cancelled.`, {
      reason: 'game_cancelled',
    });
  }
}

export function requireSheetUnderReview(game: Game, sheetId: string): void {
  if (game.status !== 'awaiting_review' || game.sheetId !== sheetId) {
    throw new RequestError(
      'failed-precondition',
      `Game ${game.id} has status ${game.status} and sheetId ${game.sheetId}; expected awaiting_review and ${sheetId}.`,
      { reason: 'sheet_changed' },
    );
  }
}

/** Refuses with the sheet's first issue. */
export function requireValidSheet(content: SheetContent, context: SheetContext): void {
  const [issue] = validateSheet(content, context);
  if (issue) throw new RequestError('invalid-argument', `Invalid sheet: ${JSON.stringify(issue)}`, issue);
}

export function requirePublishableSheet(content: SheetContent, context: SheetContext): void {
  if (isPhotosOnly(content)) {
    throw new RequestError(
      'failed-precondition',
      'The sheet has no goals and isGoallessConfirmed is false.',
      { reason: 'sheet_photos_only' },
    );
  }
  requireValidSheet(content, context);
}
