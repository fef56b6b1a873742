import { i18n } from '@/i18n';

type GamePlayer = { displayName: string | null; jersey: number | null };

/** The lineup's names and jerseys by player id. */
export type GamePlayers = Record<string, GamePlayer>;

export function formatPlayerName(player: GamePlayer | undefined): string {
  return player?.displayName ?? i18n.t('common.deletedUser');
}

/** The jersey and the name: "17 김도윤". */
export function formatPlayerLabel(player: GamePlayer | undefined): string {
  return `${player?.jersey ?? ''} ${formatPlayerName(player)}`.trim();
}

export function formatAssists(playerNames: string[]): string {
  if (playerNames.length === 0) return i18n.t('game.unassisted');
  return i18n.t('game.assistedBy', { count: playerNames.length, names: playerNames.join(', ') });
}
