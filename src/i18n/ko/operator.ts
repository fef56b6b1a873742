import type * as en from '../en/operator';

export const operator: typeof en.operator = {};
