import type * as en from '../en/attendance';

export const attendance: typeof en.attendance = {};
