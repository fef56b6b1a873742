import type * as en from '../en/game-detail';

export const gameDetail: typeof en.gameDetail = {};
