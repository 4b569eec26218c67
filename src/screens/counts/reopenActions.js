// STUB
export const countReopenActions = {};
