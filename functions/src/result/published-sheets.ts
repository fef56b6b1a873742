import type { Game } from '@domain/game/types';
import { assembleSheetContent } from '@domain/sheet/sheet-documents';
import type { GameEvent, SheetContent } from '@domain/sheet/types';
import type { Transaction } from 'firebase-admin/firestore';

import { collections } from '../lib/collections';
import { getCollectionGroup } from '../lib/firestore';
import { splitIntoChunks } from '../lib/split-into-chunks';

// Firestore allows 30 values in one `in` filter.
const GAME_COUNT_PER_QUERY = 30;

type GameWithSheet = Game & { sheetId: string };
type PublishedSheet = { game: Game; content: SheetContent };

function hasSheet(game: Game): game is GameWithSheet {
  return game.sheetId !== null;
}

async function readSheetBatch(transaction: Transaction, games: GameWithSheet[]): Promise<PublishedSheet[]> {
  const sheetIds = games.map((game) => game.sheetId);
  const [sheetSnapshots, eventSnapshots] = await Promise.all([
    transaction.getAll(...games.map((game) => collections.sheets(game.id).doc(game.sheetId))),
    transaction.get(getCollectionGroup<GameEvent>('events').where('sheetId', 'in', sheetIds)),
  ]);

  return games.map((game, index) => {
    const sheet = sheetSnapshots[index]?.data();
    if (!sheet) throw new Error(`Final game ${game.id} has no sheet ${game.sheetId}.`);
    // Clients choose sheet ids, so an id is unique only within its game.
    const events = eventSnapshots.docs
      .filter((event) => event.get('sheetId') === sheet.id && event.ref.parent.parent?.id === game.id)
      .map((event) => event.data());
    return { game, content: assembleSheetContent(sheet, events) };
  });
}

/** Reads the current revision of each of `finalGames`. A forfeit has none. */
export async function readPublishedSheets(
  transaction: Transaction,
  finalGames: Game[],
): Promise<PublishedSheet[]> {
  const batches = splitIntoChunks(finalGames.filter(hasSheet), GAME_COUNT_PER_QUERY);
  return (await Promise.all(batches.map((games) => readSheetBatch(transaction, games)))).flat();
}
