import { z } from 'zod';

import { findNextPairingIndex, listPairings } from './pairings';
import type { BracketSlot } from './types';
import { slotFormSchema } from '../schedule/form-schemas';
import { rinkSchema } from '../schedule/schemas';
import { epochMsSchema } from '../schemas';
import { parseSeoulTime } from '../time/seoul-time';

/** Adds an issue to each slot that does not start after a game that decides one of its teams. */
function validateSlotOrder(
  slots: Pick<BracketSlot, 'startsAtMs'>[],
  context: z.RefinementCtx,
  fieldName: string,
): void {
  const pairings = listPairings(slots.length + 1);
  for (const [index, slot] of slots.entries()) {
    const nextIndex = findNextPairingIndex(pairings, index);
    const nextSlot = slots[nextIndex];
    if (nextSlot && nextSlot.startsAtMs <= slot.startsAtMs) {
      context.addIssue({
        code: 'custom',
        message: 'playoff_game_order_invalid',
        path: [nextIndex, fieldName],
      });
    }
  }
}

/** In the order of listPairings. */
export const playoffSlotsSchema = z
  .array(z.object({ startsAtMs: epochMsSchema, rink: rinkSchema }))
  .superRefine((slots, context) => validateSlotOrder(slots, context, 'startsAtMs'));

export const playoffFormSchema = z.object({
  slots: z
    .array(
      slotFormSchema.transform(({ date, time, rink }) => ({ startsAtMs: parseSeoulTime(date, time), rink })),
    )
    .superRefine((slots, context) => validateSlotOrder(slots, context, 'date')),
});
export type PlayoffFormValues = z.input<typeof playoffFormSchema>;
export type PlayoffFormOutput = z.output<typeof playoffFormSchema>;
