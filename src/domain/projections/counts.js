// STUB
export const countProjections = {};
