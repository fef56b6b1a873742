import type * as en from '../en/inquiry';

export const inquiry: typeof en.inquiry = {};
