import type { Game } from '@domain/game/types';
import type { Season } from '@domain/season/types';
import { assembleSheetContent, buildSheetDocuments, type SheetRevision } from '@domain/sheet/sheet-documents';
import type { SheetContext } from '@domain/sheet/sheet-issue';
import type { GameSheet, SheetContent } from '@domain/sheet/types';
import type { Transaction } from 'firebase-admin/firestore';

import type { RevisionId } from './game-history';
import { collections } from '../lib/collections';
import { readDocuments, readRequiredDocument } from '../lib/read-document';
import { readMemberships } from '../lib/read-memberships';
import { RequestError } from '../lib/request-error';

export async function readRevision(
  transaction: Transaction,
  { gameId, sheetId }: RevisionId,
): Promise<{ sheet: GameSheet; content: SheetContent }> {
  const [snapshot, events] = await Promise.all([
    transaction.get(collections.sheets(gameId).doc(sheetId)),
    readDocuments(transaction, collections.events(gameId).where('sheetId', '==', sheetId)),
  ]);
  const sheet = snapshot.data();
  if (!sheet) {
    throw new RequestError('not-found', `Game ${gameId} has no sheet ${sheetId}.`, {
      reason: 'sheet_not_stored',
    });
  }
  return { sheet, content: assembleSheetContent(sheet, events) };
}

export async function readAcceptedSheet(transaction: Transaction, game: Game): Promise<GameSheet | null> {
  if (game.sheetId === null) return null;
  return readRequiredDocument(transaction, collections.sheets(game.id).doc(game.sheetId));
}

/** Reads what is needed to validate `content` as a new revision for `game`. */
export async function readSheetContext(
  transaction: Transaction,
  game: Game,
  content: SheetContent,
): Promise<SheetContext & { season: Season }> {
  const membershipKeys = content.lineup.map(({ teamId, playerId }) => ({ teamId, userId: playerId }));
  const [season, memberships, acceptedSheet] = await Promise.all([
    readRequiredDocument(transaction, collections.seasons.doc(game.seasonId)),
    readMemberships(transaction, membershipKeys),
    readAcceptedSheet(transaction, game),
  ]);
  return { game, season, memberships, acceptedLineup: acceptedSheet?.lineup ?? [] };
}

export function writeRevision(
  transaction: Transaction,
  gameId: string,
  content: SheetContent,
  revision: SheetRevision,
): void {
  const { sheetFields, events } = buildSheetDocuments(content, revision);
  const sheet = { ...sheetFields, id: revision.sheetId, submittedAt: Date.now() };
  transaction.create(collections.sheets(gameId).doc(sheet.id), sheet);
  for (const { id, fields } of events) transaction.set(collections.events(gameId).doc(id), { ...fields, id });
}
