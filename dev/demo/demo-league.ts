import type { Credentials } from '@domain/account/schemas';

import { TEST_PASSWORD } from '../emulator/accounts';

/** The player (김도윤), the goalie (문지호) and the head coach (박성호) belong to 아이스 아울스. */
export const DEMO_LOGINS = {
  player: { email: 'player@example.com', password: TEST_PASSWORD },
  goalie: { email: 'goalie@example.com', password: TEST_PASSWORD },
  headCoach: { email: 'coach@example.com', password: TEST_PASSWORD },
  operator: { email: 'operator@example.com', password: TEST_PASSWORD },
  newcomer: { email: 'newcomer@example.com', password: TEST_PASSWORD },
} satisfies Record<string, Credentials>;

export const DEMO_IDS = {
  league: 'seoul-club-league',
  seasons: {
    /** Division 2, in which 아이스 아울스 plays. */
    current: 'current-division-2',
    otherDivision: 'current-division-1',
    past: 'past-season',
    pastPlayoffs: 'past-season-playoffs',
  },
  // A team's colour is derived from its id. The founding years give each team a different one.
  teams: {
    iceOwls: 'ice-owls-2011',
    blizzard: 'blizzard-2000',
    tigers: 'tigers-2009',
    wolves: 'wolves-2013',
    sharks: 'sharks-2010',
    bears: 'bears-2018',
    penguins: 'penguins-2019',
    foxes: 'foxes-1996',
    eagles: 'eagles-2018',
    rockets: 'rockets-2020',
  },
  users: {
    player: 'demo-player',
    goalie: 'demo-goalie',
    headCoach: 'demo-head-coach',
    operator: 'demo-operator',
    newcomer: 'demo-newcomer',
  },
  /** Games of 아이스 아울스 in the current season. */
  games: {
    upcoming: 'game-upcoming',
    awaitingSheet: 'game-awaiting-sheet',
    awaitingReview: 'game-awaiting-review',
    photosOnly: 'game-photos-only',
    returned: 'game-returned',
    cancelled: 'game-cancelled',
    finalRegulation: 'game-final-regulation',
    finalOvertime: 'game-final-overtime',
    finalShootout: 'game-final-shootout',
    corrected: 'game-corrected',
    forfeit: 'game-forfeit',
  },
  inquiries: { open: 'inquiry-open', answered: 'inquiry-answered' },
} as const;
