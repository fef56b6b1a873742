import type * as en from '../en/legal';

export const legal: typeof en.legal = {};
