import { isAcceptingSheets } from '@domain/game/game-phase';
import type { Game } from '@domain/game/types';
import { submitGameSheetCallable } from '@domain/sheet/callables';
import { sheetContentSchema } from '@domain/sheet/schemas';
import type { GameSheet, SheetContent } from '@domain/sheet/types';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { hasHistoryEntry, writeHistoryEntry } from './game-history';
import { requireUncancelledGame, requireValidSheet } from './preconditions';
import { queueSheetSubmittedAlert } from './result-alerts';
import { readAcceptedSheet, readRevision, readSheetContext } from './sheet-revisions';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { readOwnedMedia, transferMedia } from '../lib/media-ownership';
import { requireStaff } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { findStaffMembership } from '../lib/read-memberships';
import { RequestError } from '../lib/request-error';

/** Null when no team's staff submitted the accepted sheet: a forfeit, or an operator's own revision. */
async function readSubmittingTeamName(transaction: Transaction, game: Game): Promise<string | null> {
  const sheet = await readAcceptedSheet(transaction, game);
  if (!sheet) return null;
  const membership = await findStaffMembership(transaction, sheet.submittedBy, game.teamIds);
  return membership?.team.name ?? null;
}

async function requireGameAcceptingSheets(transaction: Transaction, game: Game): Promise<void> {
  if (isAcceptingSheets(game)) return;
  requireUncancelledGame(game);
  const teamName = await readSubmittingTeamName(transaction, game);
  throw new RequestError(
    'failed-precondition',
    `Game ${game.id} has status ${game.status}; expected scheduled or returned.`,
    teamName ? { reason: 'sheet_already_submitted', values: { teamName } } : { reason: 'game_not_editable' },
  );
}

function requireSheetAuthor(sheet: GameSheet, userId: string): void {
  if (sheet.submittedBy !== userId) {
    throw new RequestError('permission-denied', `User ${userId} did not write sheet ${sheet.id}.`, {
      reason: 'permission_denied',
    });
  }
}

/** Security rules cannot check the items of a list, so a stored revision may have any shape. */
function requireWellFormedContent(content: SheetContent): void {
  const { error } = sheetContentSchema.safeParse(content);
  if (error) {
    throw new RequestError('invalid-argument', `Malformed sheet:\n${z.prettifyError(error)}`, {
      reason: 'invalid_input',
    });
  }
}

export const submitGameSheet = implementCallable(submitGameSheetCallable, (revisionId, caller) =>
  firestore.runTransaction(async (transaction) => {
    const gameReference = collections.games.doc(revisionId.gameId);
    const game = await readRequiredDocument(transaction, gameReference);
    await requireStaff(transaction, caller, game.teamIds);
    if (await hasHistoryEntry(transaction, revisionId, ['submitted'])) return null;
    await requireGameAcceptingSheets(transaction, game);

    const { sheet, content } = await readRevision(transaction, revisionId);
    requireSheetAuthor(sheet, caller.uid);
    requireWellFormedContent(content);
    requireValidSheet(content, await readSheetContext(transaction, game, content));
    const photos = await readOwnedMedia(transaction, sheet.photoKeys, {
      ownerType: 'user',
      ownerId: caller.uid,
    });

    transaction.update(gameReference, {
      status: 'awaiting_review',
      sheetId: sheet.id,
      submittedAt: Timestamp.now(),
      reviewNote: null,
    });
    transferMedia(transaction, photos, { ownerType: 'game', ownerId: game.id });
    writeHistoryEntry(transaction, revisionId, { action: 'submitted', actorId: caller.uid, note: null });
    queueSheetSubmittedAlert(transaction, game);
    return null;
  }),
);
