export const gameDetail = {};
