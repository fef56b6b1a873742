import { z } from 'zod';

import { DAYS_PER_WEEK } from './calendar';
import { MEETING_COUNTS } from './round-robin';
import { type GameSlot, matchupSchema, rinkSchema } from './schemas';
import { parseSeoulTime } from '../time/seoul-time';

const clockTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const slotFormSchema = z.object({ date: z.iso.date(), time: clockTimeSchema, rink: rinkSchema });
export type SlotFormValues = z.output<typeof slotFormSchema>;

export function buildGameSlot({ date, time, rink }: SlotFormValues): GameSlot {
  return { startsAt: parseSeoulTime(date, time), rink };
}

export const gameFormSchema = matchupSchema.safeExtend(slotFormSchema.shape);
export type GameFormValues = z.output<typeof gameFormSchema>;

/** A rink booking that repeats every week. `weekday` 0 is Sunday. */
export const iceTimeSchema = z.object({
  weekday: z.int().min(0).lt(DAYS_PER_WEEK),
  time: clockTimeSchema,
  rink: rinkSchema,
});
export type IceTime = z.output<typeof iceTimeSchema>;

export const scheduleSettingsSchema = z.object({
  meetingCount: z.literal(MEETING_COUNTS),
  firstDate: z.iso.date(),
  iceTimes: z.array(iceTimeSchema).min(1, { error: 'ice_time_required' }),
});
export type ScheduleSettings = z.output<typeof scheduleSettingsSchema>;
