// STUB
export const stockProjections = {};
