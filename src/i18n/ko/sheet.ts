import type * as en from '../en/sheet';

export const sheet: typeof en.sheet = {};
