import type { IceTime, SlotFormValues } from '@domain/schedule/form-schemas';
import type { Season } from '@domain/season/types';
import { getSeoulDate, parseSeoulTime } from '@domain/time/seoul-time';

const DEFAULT_START_TIME = '22:00';
const SATURDAY = 6;

export const DEFAULT_ICE_TIME: IceTime = { weekday: SATURDAY, time: DEFAULT_START_TIME, rink: '' };

/** Today, or the season's first day when that is later. */
export function buildDefaultSlot({ startsOn }: Pick<Season, 'startsOn'>): SlotFormValues {
  return {
    date: getSeoulDate(Math.max(Date.now(), parseSeoulTime(startsOn))),
    time: DEFAULT_START_TIME,
    rink: '',
  };
}
