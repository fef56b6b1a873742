import type * as en from '../en/board';

export const board: typeof en.board = {};
