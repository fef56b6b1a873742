import type { z } from 'zod';

import { findNextPairingIndex, listPairings } from './pairings';
import type { BracketSlot } from './types';

/** Adds an issue to each slot that does not start after a game that decides one of its teams. */
export function validateSlotOrder(slots: Pick<BracketSlot, 'startsAtMs'>[], context: z.RefinementCtx): void {
  const pairings = listPairings(slots.length + 1);
  for (const [index, slot] of slots.entries()) {
    const nextIndex = findNextPairingIndex(pairings, index);
    const nextSlot = slots[nextIndex];
    if (nextSlot && nextSlot.startsAtMs <= slot.startsAtMs) {
      context.addIssue({ code: 'custom', message: 'playoff_game_order_invalid', path: [nextIndex] });
    }
  }
}
