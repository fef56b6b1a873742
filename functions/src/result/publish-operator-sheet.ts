import { isDeepStrictEqual } from 'node:util';

import type { Game } from '@domain/game/types';
import { publishOperatorSheetCallable } from '@domain/sheet/callables';
import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { buildSheetResult, finalizeGame } from './finalize-game';
import { hasHistoryEntry, writeHistoryEntry } from './game-history';
import { requirePublishableSheet, requireUncancelledGame } from './preconditions';
import { readRevision, readSheetContext, writeRevision } from './sheet-revisions';
import { collections } from '../lib/collections';
import { firestore } from '../lib/firestore';
import { implementCallable } from '../lib/implement-callable';
import { readOwnedMedia, transferMedia } from '../lib/media-ownership';
import { requireOperator } from '../lib/permissions';
import { readRequiredDocument } from '../lib/read-document';
import { RequestError } from '../lib/request-error';

type Input = z.output<typeof publishOperatorSheetCallable.inputSchema>;

/** Whether an earlier call published this content under `sheetId`. Any other use of that id is refused. */
async function isAlreadyPublished(transaction: Transaction, input: Input): Promise<boolean> {
  const { gameId, sheetId } = input;
  if (!(await transaction.get(collections.sheets(gameId).doc(sheetId))).exists) return false;

  const { content } = await readRevision(transaction, input);
  const isPublished = await hasHistoryEntry(transaction, input, ['published', 'corrected']);
  if (isPublished && isDeepStrictEqual(content, input.content)) return true;
  throw new RequestError('already-exists', `Game ${gameId} has another revision with sheetId ${sheetId}.`, {
    reason: 'sheet_changed',
  });
}

function requireReplaceableResult(game: Game, { baseSheetId, reason }: Input): void {
  requireUncancelledGame(game);
  if (game.sheetId !== baseSheetId) {
    throw new RequestError(
      'failed-precondition',
      `Game ${game.id} has sheetId ${game.sheetId}; received baseSheetId ${baseSheetId}.`,
      { reason: 'sheet_changed' },
    );
  }
  if (game.status === 'final' && reason === null) {
    throw new RequestError('invalid-argument', `Game ${game.id} has status final; reason is required.`, {
      reason: 'correction_reason_required',
    });
  }
}

function writeOperatorHistory(transaction: Transaction, game: Game, input: Input, actorId: string): void {
  const action = game.status === 'final' ? 'corrected' : 'published';
  if (action === 'published' && game.sheetId !== null) {
    writeHistoryEntry(transaction, input, { action: 'edited', actorId, note: null });
  }
  writeHistoryEntry(transaction, input, { action, actorId, note: input.reason });
}

export const publishOperatorSheet = implementCallable(publishOperatorSheetCallable, (input, caller) =>
  firestore.runTransaction(async (transaction) => {
    const { gameId, sheetId, content, photoKeys } = input;
    await requireOperator(transaction, caller);
    const game = await readRequiredDocument(transaction, collections.games.doc(gameId));
    if (await isAlreadyPublished(transaction, input)) return null;
    requireReplaceableResult(game, input);

    const context = await readSheetContext(transaction, game, content);
    requirePublishableSheet(content, context);
    const photos = await readOwnedMedia(transaction, photoKeys, { ownerType: 'user', ownerId: caller.uid });

    const changes = { ...buildSheetResult(content, game), sheetId, submittedAt: Date.now() };
    await finalizeGame(transaction, { game, season: context.season, content, changes });
    writeRevision(transaction, gameId, content, { sheetId, photoKeys, submittedBy: caller.uid });
    transferMedia(transaction, photos, { ownerType: 'game', ownerId: gameId });
    writeOperatorHistory(transaction, game, input, caller.uid);
    return null;
  }),
);
