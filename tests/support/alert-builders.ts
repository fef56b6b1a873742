import { randomUUID } from 'node:crypto';

import type { Alert, AlertContent } from '@domain/alert/types';
import type { Inquiry } from '@domain/inquiry/types';

export const NEW_GAME_CONTENT = {
  type: 'new_game',
  details: {
    homeTeamName: 'Ice Owls',
    awayTeamName: 'Blizzard',
    startsAtMs: Date.parse('2027-03-06T21:00Z'),
    gameCount: 1,
  },
} satisfies AlertContent;

export type AlertOverrides = Partial<Omit<Alert, keyof AlertContent>>;

export function buildAlert(content: AlertContent = NEW_GAME_CONTENT, overrides: AlertOverrides = {}): Alert {
  return {
    ...content,
    id: randomUUID(),
    userId: randomUUID(),
    targetId: randomUUID(),
    actorId: null,
    actorName: null,
    read: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** With a `reply`, the inquiry is answered. */
export function buildInquiry({ reply = null, ...overrides }: Partial<Inquiry> = {}): Inquiry {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    category: 'bug',
    body: 'My assist is missing.',
    reply,
    status: reply === null ? 'open' : 'answered',
    createdAt: Date.now(),
    answeredAt: reply === null ? null : Date.now(),
    ...overrides,
  };
}
