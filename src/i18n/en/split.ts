export const split = {};
