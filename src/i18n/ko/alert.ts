import type * as en from '../en/alert';

export const alert: typeof en.alert = {};
