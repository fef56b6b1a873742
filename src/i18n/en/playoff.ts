export const playoff = {};
