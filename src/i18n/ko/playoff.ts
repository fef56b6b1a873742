import type * as en from '../en/playoff';

export const playoff: typeof en.playoff = {};
