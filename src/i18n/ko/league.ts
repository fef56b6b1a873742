import type * as en from '../en/league';

export const league: typeof en.league = {};
