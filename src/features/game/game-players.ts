import { i18n } from '@/i18n';

/** The lineup's names and jerseys by player id. */
export type GamePlayers = Record<string, { displayName: string | null; jersey: number | null }>;

export function getGamePlayerName(players: GamePlayers, playerId: string): string {
  return players[playerId]?.displayName ?? i18n.t('common.deletedUser');
}

/** The jersey and the name: "17 김도윤". */
export function formatGamePlayer(players: GamePlayers, playerId: string): string {
  return `${players[playerId]?.jersey ?? ''} ${getGamePlayerName(players, playerId)}`.trim();
}
