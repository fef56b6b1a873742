import type { DraftPlayer, EventEntry } from '@/features/draft';
import {
  formatAssists,
  formatInfraction,
  formatPeriod,
  formatPlayerLabel,
  formatPlayerName,
} from '@/features/game';
import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/join-details';
import { type GameClock, getReadingRange } from '@domain/clock/game-clock';
import { formatClockTime } from '@domain/game/clock-time';
import { LIMITS } from '@domain/limits';
import type { GoalieLine } from '@domain/sheet/types';

import { type EventRow, isGoalRow } from './content-edits';
import { type EntryError, getEntryClock, getEntryPeriod } from './event-entry';

type RowText = { title: string; subtitle: string };

function formatLineupPlayer(playerId: string, lineup: DraftPlayer[], format = formatPlayerLabel): string {
  const player = lineup.find((other) => other.playerId === playerId);
  return player ? format(player) : i18n.t('sheet.lineup.absent');
}

export function formatEventRow(row: EventRow, lineup: DraftPlayer[]): RowText {
  if (!isGoalRow(row)) {
    return {
      title: row.playerId === null ? i18n.t('game.benchPenalty') : formatLineupPlayer(row.playerId, lineup),
      subtitle: joinDetails(
        formatInfraction(row.infraction),
        i18n.t('game.penaltyMinutes', { minutes: row.minutes }),
      ),
    };
  }
  const assistIds = [row.assist1Id, row.assist2Id].filter((id) => id !== null);
  const names = assistIds.map((id) => formatLineupPlayer(id, lineup, formatPlayerName));
  return {
    title: row.scorerId === null ? i18n.t('game.guestScorer') : formatLineupPlayer(row.scorerId, lineup),
    subtitle: formatAssists(names),
  };
}

export function formatGoalieLine(
  { playerId, shotsAgainst, goalsAgainst }: GoalieLine,
  lineup: DraftPlayer[],
): RowText {
  return {
    title: formatLineupPlayer(playerId, lineup),
    subtitle: i18n.t('sheet.goalies.totals', { shotsAgainst: shotsAgainst ?? '—', goalsAgainst }),
  };
}

export function formatEntryError(error: EntryError, entry: EventEntry, clock: GameClock): string {
  const period = getEntryPeriod(entry, clock);
  const { minSec, maxSec } = getReadingRange(period, getEntryClock(entry, clock));
  return i18n.t(`sheet.entry.errors.${error}`, {
    period: formatPeriod(period, 'long'),
    minTime: formatClockTime(minSec),
    maxTime: formatClockTime(maxSec),
    limit: LIMITS.sheet.infractionLength,
  });
}
