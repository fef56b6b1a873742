import type * as en from '../en/draft';

export const draft: typeof en.draft = {};
