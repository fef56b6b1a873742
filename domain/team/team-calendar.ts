import { createEvents, type EventAttributes } from 'ics';

import type { Game } from '../game/types';

// A game has no stored end time. This is a usual ice slot.
const GAME_DURATION = { hours: 1, minutes: 30 };

function buildGameEvent(game: Game): EventAttributes {
  return {
    // With a stable uid, importing a newer file does not duplicate the event.
    uid: `${game.id}@bingpan`,
    title: `${game.homeTeam.name} vs ${game.awayTeam.name}`,
    location: game.rink,
    start: game.startsAt,
    startOutputType: 'utc',
    duration: GAME_DURATION,
    status: game.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
  };
}

/** The content of an iCalendar file with one event for each of `games`. */
export function buildTeamCalendar(teamName: string, games: Game[]): string {
  const { error, value } = createEvents(games.map(buildGameEvent), {
    calName: teamName,
    productId: 'Bingpan',
  });
  if (value === null) throw error;
  return value;
}
