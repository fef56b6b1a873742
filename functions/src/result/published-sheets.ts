import type { Game } from '@domain/game/types';
import type { SheetContent } from '@domain/sheet/types';
import type { Transaction } from 'firebase-admin/firestore';

import { readRevision } from './sheet-revisions';
import { splitIntoChunks } from '../lib/split-into-chunks';

const SIMULTANEOUS_GAME_COUNT = 50;

/** By `{gameId}/{sheetId}`. A revision is immutable, so its content stays valid in later transactions. */
export type RevisionCache = Map<string, SheetContent>;

export type PublishedSheet = { game: Game; content: SheetContent };

type GameWithSheet = Game & { sheetId: string };

function hasSheet(game: Game): game is GameWithSheet {
  return game.sheetId !== null;
}

/** Reads the current revision of each of `finalGames`. A forfeit has none. */
export async function readPublishedSheets(
  transaction: Transaction,
  finalGames: Game[],
  cache: RevisionCache,
): Promise<PublishedSheet[]> {
  async function readSheet(game: GameWithSheet): Promise<PublishedSheet> {
    const { id: gameId, sheetId } = game;
    const key = `${gameId}/${sheetId}`;
    const content = cache.get(key) ?? (await readRevision(transaction, { gameId, sheetId })).content;
    cache.set(key, content);
    return { game, content };
  }

  const sheets: PublishedSheet[] = [];
  for (const games of splitIntoChunks(finalGames.filter(hasSheet), SIMULTANEOUS_GAME_COUNT))
    sheets.push(...(await Promise.all(games.map(readSheet))));
  return sheets;
}
